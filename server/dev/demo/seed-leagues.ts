import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/clock/durations.js';
import { LeagueDetailsService } from '../../src/leagues/league-details.service.js';
import { LeaguesService } from '../../src/leagues/leagues.service.js';
import { JoinRequestsService } from '../../src/memberships/join-requests.service.js';
import { MembersService } from '../../src/memberships/members.service.js';
import type { DemoContext } from './demo-context.js';
import { DEMO_LEAGUES, type DemoLeague } from './demo-leagues.js';

const PENDING_REQUEST_AGE_MS = 3 * HOUR_MS;

async function seedLeague(
  { app, clock, now, userIds }: DemoContext,
  league: DemoLeague,
): Promise<void> {
  const commissionerId = userIds[league.commissioner];
  const joinRequests = app.get(JoinRequestsService);

  clock.setTime(addMilliseconds(now, -league.ageDays * DAY_MS));
  await app
    .get(LeaguesService)
    .createLeague(commissionerId, { ...league, currency: 'USD' });
  const { inviteCode } = await app
    .get(LeagueDetailsService)
    .getLeague(commissionerId, league.id);
  for (const name of league.otherMembers) {
    const { membershipId } = await joinRequests.createJoinRequest(
      userIds[name],
      { inviteCode },
    );
    await app
      .get(MembersService)
      .approveMembership(commissionerId, membershipId);
  }

  clock.setTime(addMilliseconds(now, -PENDING_REQUEST_AGE_MS));
  for (const name of league.pendingPlayers) {
    await joinRequests.createJoinRequest(userIds[name], { inviteCode });
  }
}

/** Leaves every league in season 1: later seeds write history forward from there. */
export async function seedLeagues(context: DemoContext): Promise<void> {
  for (const league of DEMO_LEAGUES) {
    await seedLeague(context, league);
  }
}
