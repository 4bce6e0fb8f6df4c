import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In, MoreThan } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { LeagueAccessService } from '../leagues/league-access.service.js';
import { Membership } from '../memberships/membership.entity.js';
import { type MembershipTotals, rankStandings } from './rank-standings.js';
import { Standing } from './standing.entity.js';
import type { StandingResponse } from './standing.schemas.js';

type SummedRow = Omit<MembershipTotals, 'membership' | 'net'> & { net: string };

type StandingsBySeasonId = Record<string, StandingResponse[]>;

function rankBySeasonId(
  standings: Standing[],
  seasonIds: string[],
): StandingsBySeasonId {
  return Object.fromEntries(
    seasonIds.map(seasonId => [
      seasonId,
      rankStandings(standings.filter(row => row.seasonId === seasonId)),
    ]),
  );
}

@Injectable()
export class StandingsQueryService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly leagueAccess: LeagueAccessService,
  ) {}

  async listCurrentStandings(
    userId: string,
    leagueId: string,
  ): Promise<StandingResponse[]> {
    const { manager } = this.dataSource;
    await this.leagueAccess.assertActiveMember(manager, userId, leagueId);

    const standings = await manager.find(Standing, {
      where: {
        // `endsAt` excludes a season that has ended and awaits the rollover job.
        season: {
          leagueId,
          status: 'active',
          endsAt: MoreThan(this.clock.now()),
        },
      },
      relations: { membership: { user: true } },
    });
    return rankStandings(standings);
  }

  async listAllTimeStandings(
    userId: string,
    leagueId: string,
  ): Promise<StandingResponse[]> {
    const { manager } = this.dataSource;
    await this.leagueAccess.assertActiveMember(manager, userId, leagueId);

    const { entities: memberships, raw: summedRows } = await manager
      .createQueryBuilder(Membership, 'membership')
      .leftJoinAndSelect('membership.user', 'user')
      .innerJoin(Standing, 'standing', 'standing.membershipId = membership.id')
      .addSelect('sum(standing.net)', 'net')
      .addSelect('sum(standing.sessionCount)::integer', 'sessionCount')
      .addSelect('sum(standing.winCount)::integer', 'winCount')
      .addSelect('sum(standing.dinnerCount)::integer', 'dinnerCount')
      .addSelect('sum(standing.hoursTenths)::integer', 'hoursTenths')
      .where({ leagueId })
      .groupBy('membership.id')
      .addGroupBy('user.id')
      .getRawAndEntities<SummedRow>();

    return rankStandings(
      summedRows.map((row, index) => ({
        ...row,
        net: Number(row.net),
        membership: memberships[index],
      })),
    );
  }

  /** The ranked standings of each of `seasonIds`, in one query. Checks no access. */
  async getStandingsBySeasonId(
    manager: EntityManager,
    seasonIds: string[],
  ): Promise<StandingsBySeasonId> {
    const standings = await manager.find(Standing, {
      where: { seasonId: In(seasonIds) },
      relations: { membership: { user: true } },
    });
    return rankBySeasonId(standings, seasonIds);
  }

  /** Everyone tied for the highest net in each of `seasonIds`. Checks no access. */
  async getChampionsBySeasonId(
    manager: EntityManager,
    seasonIds: string[],
  ): Promise<StandingsBySeasonId> {
    const standings = await manager
      .createQueryBuilder(Standing, 'standing')
      .innerJoinAndSelect('standing.membership', 'membership')
      .leftJoinAndSelect('membership.user', 'user')
      .where({ seasonId: In(seasonIds) })
      .andWhere(
        `standing.net = (SELECT max(other.net) FROM standing AS other
                         WHERE other."seasonId" = standing.seasonId)`,
      )
      .getMany();
    return rankBySeasonId(standings, seasonIds);
  }
}
