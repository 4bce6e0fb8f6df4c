import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In, LessThan } from 'typeorm';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
} from '../common/paging.js';
import { LeagueAccessService } from '../leagues/league-access.service.js';
import {
  comparePlayerNames,
  toLeaguePlayer,
} from '../memberships/league-player.schemas.js';
import { Membership } from '../memberships/membership.entity.js';
import { FishOutcome } from './fish-outcome.entity.js';
import { type FishOfTheMonth, monthSchema } from './fish.schemas.js';

@Injectable()
export class FishHistoryService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly leagueAccess: LeagueAccessService,
  ) {}

  async listFishHistory(
    userId: string,
    leagueId: string,
    query: PageQuery,
  ): Promise<Page<FishOfTheMonth>> {
    const { manager } = this.dataSource;
    await this.leagueAccess.assertActiveMember(manager, userId, leagueId);
    return this.loadPage(manager, leagueId, query);
  }

  /** Null until the league's first month has ended. Checks no access. */
  async findLatestFish(
    manager: EntityManager,
    leagueId: string,
  ): Promise<FishOfTheMonth | null> {
    const { items } = await this.loadPage(manager, leagueId, { limit: 1 });
    return items.at(0) ?? null;
  }

  private async loadPage(
    manager: EntityManager,
    leagueId: string,
    { cursor, limit }: PageQuery,
  ): Promise<Page<FishOfTheMonth>> {
    const outcomes = await manager.find(FishOutcome, {
      where: {
        leagueId,
        ...(cursor && { month: LessThan(decodeCursor(cursor, monthSchema)) }),
      },
      order: { month: 'DESC' },
      take: limit + 1,
    });
    const page = createPage(outcomes, limit, outcome => outcome.month);

    const memberships = await manager.find(Membership, {
      where: { id: In(page.items.flatMap(outcome => outcome.membershipIds)) },
      relations: { user: true },
    });
    const players = memberships.map(toLeaguePlayer).sort(comparePlayerNames);

    const items = page.items.map(({ month, net, membershipIds }) => ({
      month,
      net,
      players: players.filter(player =>
        membershipIds.includes(player.membershipId),
      ),
    }));
    return { ...page, items };
  }
}
