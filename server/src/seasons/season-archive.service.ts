import { HttpStatus, Injectable } from '@nestjs/common';
import { DataSource, In, LessThan } from 'typeorm';
import { z } from 'zod';
import { ApiException } from '../common/api.exception.js';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
} from '../common/paging.js';
import { toCurrency } from '../leagues/currency.schemas.js';
import { LeagueAccessService } from '../leagues/league-access.service.js';
import type { League } from '../leagues/league.entity.js';
import { Session } from '../sessions/session.entity.js';
import { StandingsQueryService } from '../standings/standings-query.service.js';
import { Season } from './season.entity.js';
import type {
  ArchivedSeason,
  ArchivedSeasonSummary,
} from './season.schemas.js';

interface SessionCounts {
  seasonId: string;
  lockedCount: number;
  hasOpenSession: boolean;
}

@Injectable()
export class SeasonArchiveService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly leagueAccess: LeagueAccessService,
    private readonly standingsQuery: StandingsQueryService,
  ) {}

  async listArchivedSeasons(
    userId: string,
    leagueId: string,
    { cursor, limit }: PageQuery,
  ): Promise<Page<ArchivedSeasonSummary>> {
    const { manager } = this.dataSource;
    const { league } = await this.leagueAccess.assertActiveMember(
      manager,
      userId,
      leagueId,
    );

    const seasons = await manager.find(Season, {
      where: {
        leagueId,
        status: 'archived',
        ...(cursor && { number: LessThan(decodeCursor(cursor, z.int32())) }),
      },
      order: { number: 'DESC' },
      take: limit + 1,
    });
    const page = createPage(seasons, limit, season => season.number);
    return { ...page, items: await this.summarizeSeasons(league, page.items) };
  }

  async getArchivedSeason(
    userId: string,
    leagueId: string,
    seasonId: string,
  ): Promise<ArchivedSeason> {
    const { manager } = this.dataSource;
    const { league } = await this.leagueAccess.assertActiveMember(
      manager,
      userId,
      leagueId,
    );

    const season = await manager.findOneBy(Season, {
      id: seasonId,
      leagueId,
      status: 'archived',
    });
    if (!season) {
      throw new ApiException(
        HttpStatus.NOT_FOUND,
        'SEASON_NOT_FOUND',
        'That season isn’t in the archive.',
      );
    }
    const [[summary], standingsBySeasonId] = await Promise.all([
      this.summarizeSeasons(league, [season]),
      this.standingsQuery.getStandingsBySeasonId(manager, [seasonId]),
    ]);
    return { ...summary, standings: standingsBySeasonId[seasonId] };
  }

  private async summarizeSeasons(
    league: League,
    seasons: Season[],
  ): Promise<ArchivedSeasonSummary[]> {
    const { manager } = this.dataSource;
    const seasonIds = seasons.map(season => season.id);
    const [championsBySeasonId, sessionCounts] = await Promise.all([
      this.standingsQuery.getChampionsBySeasonId(manager, seasonIds),
      this.countSessions(seasonIds),
    ]);

    return seasons.map(({ id, number, startDate, endDate }) => {
      const counts = sessionCounts.find(({ seasonId }) => seasonId === id);
      return {
        id,
        number,
        startDate,
        endDate,
        currency: toCurrency(league),
        sessionCount: counts?.lockedCount ?? 0,
        isProvisional: counts?.hasOpenSession ?? false,
        champions: championsBySeasonId[id],
      };
    });
  }

  private countSessions(seasonIds: string[]): Promise<SessionCounts[]> {
    return this.dataSource
      .createQueryBuilder(Session, 'session')
      .select('session.seasonId', 'seasonId')
      .addSelect(
        "count(*) FILTER (WHERE session.status = 'locked')::integer",
        'lockedCount',
      )
      .addSelect("bool_or(session.status = 'open')", 'hasOpenSession')
      .where({ seasonId: In(seasonIds) })
      .groupBy('session.seasonId')
      .getRawMany<SessionCounts>();
  }
}
