import {
  addCalendarDays,
  createSeasonPeriod,
  listFollowingSeasons,
  type SeasonPeriod,
} from '@homefelt/domain';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  DataSource,
  type EntityManager,
  type FindOptionsWhere,
  In,
  LessThanOrEqual,
} from 'typeorm';
import { BadgesService } from '../badges/badges.service.js';
import { JobRunner } from '../jobs/job-runner.js';
import { LeagueEventsService } from '../leagues/league-events.service.js';
import { getLocalDate, getStartOfDate } from '../leagues/league-time.js';
import type { League } from '../leagues/league.entity.js';
import { lockLeague } from '../leagues/lock-league.js';
import { StandingsQueryService } from '../standings/standings-query.service.js';
import { Season } from './season.entity.js';

/** Keeps each transaction, and each turn of the event loop, short. */
const ROLLOVER_BATCH_SIZE = 100;

type SeasonRow = Omit<Season, 'id' | 'league'>;
type LeagueZone = Pick<League, 'id' | 'timeZone'>;

function getSeasonEnd({ endDate }: SeasonPeriod, timeZone: string): Date {
  return getStartOfDate(addCalendarDays(endDate, 1), timeZone);
}

function createSeasonRow(
  league: LeagueZone,
  period: SeasonPeriod,
  now: Date,
): SeasonRow {
  const endsAt = getSeasonEnd(period, league.timeZone);
  const status = endsAt > now ? 'active' : 'archived';
  return { ...period, leagueId: league.id, endsAt, status };
}

function createFollowingSeasonRows(season: Season, now: Date): SeasonRow[] {
  const today = getLocalDate(now, season.league.timeZone);
  return listFollowingSeasons(season, today).map(period =>
    createSeasonRow(season.league, period, now),
  );
}

@Injectable()
export class SeasonsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly badges: BadgesService,
    private readonly jobRunner: JobRunner,
    private readonly leagueEvents: LeagueEventsService,
    private readonly standingsQuery: StandingsQueryService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerJob('rollOverSeasons', now =>
      this.rollOverSeasons(now),
    );
  }

  async createFirstSeason(
    manager: EntityManager,
    league: LeagueZone,
    now: Date,
  ): Promise<void> {
    const period = createSeasonPeriod(1, getLocalDate(now, league.timeZone));
    await manager.insert(Season, createSeasonRow(league, period, now));
  }

  /** Does not wait for the job: a season that is due rolls over first. Call in a transaction. */
  async getCurrentSeason(
    manager: EntityManager,
    leagueId: string,
    now: Date,
  ): Promise<Season> {
    await this.rollOverBatch(manager, now, { leagueId });
    return manager.findOneByOrFail(Season, { leagueId, status: 'active' });
  }

  /** Moves the end of the active season to midnight in `league.timeZone`. */
  async rescheduleSeasonEnd(
    manager: EntityManager,
    league: LeagueZone,
  ): Promise<void> {
    const season = await manager.findOneByOrFail(Season, {
      leagueId: league.id,
      status: 'active',
    });
    await manager.update(Season, season.id, {
      endsAt: getSeasonEnd(season, league.timeZone),
    });
  }

  /**
   * Call after a change that can give an archived season a champion: the end of its last
   * session, or a rewrite of its standings. Without `seasonId`, it covers the whole archive.
   */
  async awardArchivedChampions(
    manager: EntityManager,
    leagueId: string,
    seasonId: string | null = null,
  ): Promise<void> {
    // The rollover takes the same lock, so it either sees the change or has archived the season.
    await lockLeague(manager, leagueId);
    const seasons = await manager.findBy(Season, {
      leagueId,
      status: 'archived',
      ...(seasonId && { id: seasonId }),
    });
    if (seasons.length > 0) {
      await this.awardChampions(
        manager,
        seasons.map(season => season.id),
      );
    }
  }

  async rollOverSeasons(now: Date): Promise<void> {
    let leagueCount: number;
    do {
      leagueCount = await this.dataSource.transaction(manager =>
        this.rollOverBatch(manager, now),
      );
    } while (leagueCount > 0);
  }

  /** Returns the number of leagues that were rolled over. */
  private async rollOverBatch(
    manager: EntityManager,
    now: Date,
    filter: FindOptionsWhere<Season> = {},
  ): Promise<number> {
    const endedSeasons = await manager
      .createQueryBuilder(Season, 'season')
      .innerJoinAndSelect('season.league', 'league')
      .where({ ...filter, status: 'active', endsAt: LessThanOrEqual(now) })
      // The Fish job locks leagues in the same order, so the two cannot deadlock.
      .orderBy('season.leagueId')
      .limit(ROLLOVER_BATCH_SIZE)
      // The league's lock keeps its time zone from changing meanwhile.
      .setLock('for_no_key_update', undefined, ['league', 'season'])
      .getMany();
    if (endedSeasons.length === 0) {
      return 0;
    }

    const seasonIds = endedSeasons.map(season => season.id);
    await manager.update(Season, { id: In(seasonIds) }, { status: 'archived' });
    await manager.insert(
      Season,
      endedSeasons.flatMap(season => createFollowingSeasonRows(season, now)),
    );
    await this.awardChampions(manager, seasonIds);
    await this.leagueEvents.publishLeagueUpdated(
      manager,
      ...endedSeasons.map(season => season.leagueId),
    );
    return endedSeasons.length;
  }

  private async awardChampions(
    manager: EntityManager,
    seasonIds: string[],
  ): Promise<void> {
    const championsBySeasonId =
      await this.standingsQuery.getChampionsBySeasonId(manager, seasonIds);
    const userIds = Object.values(championsBySeasonId)
      .flat()
      .flatMap(champion => champion.userId ?? []);
    await this.badges.awardDueBadges(manager, [...new Set(userIds)]);
  }
}
