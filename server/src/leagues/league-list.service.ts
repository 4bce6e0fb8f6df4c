import { getSeasonProgress } from '@homefelt/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, In, Not } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { toLeaguePlayer } from '../memberships/league-player.schemas.js';
import { Membership } from '../memberships/membership.entity.js';
import { Season } from '../seasons/season.entity.js';
import { Session } from '../sessions/session.entity.js';
import { ViewerStandingsService } from '../standings/viewer-standings.service.js';
import { toLeagueProfile } from './league-profile.schemas.js';
import { getLocalDate } from './league-time.js';
import type { League } from './league.entity.js';
import type { LeagueSummary } from './league.schemas.js';

const MAX_OTHER_MEMBER_COUNT = 3;

function summarizeMembers(
  userId: string,
  league: League,
  allMemberships: Membership[],
): Pick<
  LeagueSummary,
  'isCommissioner' | 'pendingRequestCount' | 'otherMembers'
> {
  const otherMemberships = allMemberships.filter(
    membership =>
      membership.leagueId === league.id && membership.userId !== userId,
  );
  const requests = otherMemberships.filter(
    ({ status }) => status === 'pending',
  );
  const members = otherMemberships.filter(({ status }) => status === 'active');
  const isCommissioner = league.commissionerId === userId;
  return {
    isCommissioner,
    pendingRequestCount: isCommissioner ? requests.length : 0,
    otherMembers: members.slice(0, MAX_OTHER_MEMBER_COUNT).map(toLeaguePlayer),
  };
}

@Injectable()
export class LeagueListService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly viewerStandings: ViewerStandingsService,
  ) {}

  /** Leagues with an open session come first, then the rest in the order joined. */
  async listLeagues(userId: string): Promise<LeagueSummary[]> {
    const { manager } = this.dataSource;
    const now = this.clock.now();
    const seasons = await this.findActiveSeasons(userId);
    const leagueId = In(seasons.map(season => season.leagueId));
    // A season that has ended and awaits the rollover job has no current standings.
    const runningSeasonIds = seasons
      .filter(season => season.endsAt > now)
      .map(season => season.id);

    const [memberships, openSessions, standingsBySeasonId] = await Promise.all([
      manager.find(Membership, {
        where: { leagueId, kind: 'member', status: Not('removed') },
        relations: { user: true },
        order: { joinedAt: 'ASC', id: 'ASC' },
      }),
      manager.findBy(Session, { leagueId, status: 'open' }),
      this.viewerStandings.getStandingsBySeasonId(
        manager,
        userId,
        runningSeasonIds,
      ),
    ]);

    return seasons
      .map(({ league, ...season }) => ({
        ...toLeagueProfile(league),
        ...summarizeMembers(userId, league, memberships),
        isLive: openSessions.some(session => session.leagueId === league.id),
        season: getSeasonProgress(season, getLocalDate(now, league.timeZone)),
        viewerStanding: standingsBySeasonId[season.id] ?? null,
      }))
      .sort((first, second) => Number(second.isLive) - Number(first.isLive));
  }

  /** One season for each of the user's leagues, with `league.city` loaded. */
  private findActiveSeasons(userId: string): Promise<Season[]> {
    return this.dataSource
      .createQueryBuilder(Season, 'season')
      .innerJoinAndSelect('season.league', 'league')
      .innerJoinAndSelect('league.city', 'city')
      .innerJoin(Membership, 'membership', 'membership.leagueId = league.id')
      .where({ status: 'active' })
      .andWhere('membership.userId = :userId', { userId })
      .andWhere("membership.status = 'active'")
      .orderBy('membership.joinedAt')
      .addOrderBy('league.id')
      .getMany();
  }
}
