import { randomUUID } from 'node:crypto';
import type { JoinRequest } from '../../src/store/api/generated/joinRequests';
import type {
  CreateLeagueRequest,
  League,
  LeagueSummary,
} from '../../src/store/api/generated/leagues';
import { findCityId, type TestPlayer } from './TestServer';

export interface TestMember extends TestPlayer {
  membershipId: string;
}

export interface TestLeague extends League {
  commissioner: TestMember;
}

export async function createLeague(
  commissioner: TestPlayer,
  fields: Partial<CreateLeagueRequest> = {},
): Promise<TestLeague> {
  const league = await commissioner.api.post<League>('/leagues', {
    id: randomUUID(),
    name: 'Thursday Game',
    buyIn: 2000,
    currency: 'USD',
    isPublic: false,
    cityId: await findCityId(commissioner.api, 'Austin'),
    ...fields,
  });
  const { membershipId } = league;
  return { ...league, commissioner: { ...commissioner, membershipId } };
}

export async function requestSeat(
  { inviteCode }: TestLeague,
  player: TestPlayer,
): Promise<TestMember> {
  const { membershipId } = await player.api.post<JoinRequest>(
    '/join-requests',
    { inviteCode },
  );
  return { ...player, membershipId };
}

export async function addMember(
  league: TestLeague,
  player: TestPlayer,
): Promise<TestMember> {
  const member = await requestSeat(league, player);
  await league.commissioner.api.post(
    `/memberships/${member.membershipId}/approve`,
  );
  return member;
}

/** Returns the league of `player` that is called `name`, by default the main demo league. */
export async function findLeague(
  player: TestPlayer,
  name = 'Thursday Game',
): Promise<League> {
  const leagues = await player.api.get<LeagueSummary[]>('/leagues');
  const league = leagues.find(candidate => candidate.name === name);
  if (league === undefined) {
    throw new Error(`${player.displayName} has no league with name ${name}`);
  }
  return player.api.get<League>(`/leagues/${league.id}`);
}
