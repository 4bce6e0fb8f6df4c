import { Injectable } from '@nestjs/common';
import { DataSource, In, Not } from 'typeorm';
import { findPageByTime, type Page } from '../common/paging.js';
import { Membership } from '../memberships/membership.entity.js';
import { toLeagueProfile } from './league-profile.schemas.js';
import { League } from './league.entity.js';
import type { PublicLeague, PublicLeagueQuery } from './league.schemas.js';

interface MembershipSummary {
  leagueId: string;
  memberCount: number;
  viewerStatus: 'pending' | 'active' | null;
}

@Injectable()
export class PublicLeaguesService {
  constructor(private readonly dataSource: DataSource) {}

  /** The public leagues of one city, newest first. */
  async listPublicLeagues(
    userId: string,
    query: PublicLeagueQuery,
  ): Promise<Page<PublicLeague>> {
    const page = await findPageByTime(
      this.dataSource
        .createQueryBuilder(League, 'league')
        .innerJoinAndSelect('league.city', 'city')
        .where({ cityId: query.cityId, isPublic: true }),
      query,
      { timeColumn: 'createdAt', direction: 'DESC' },
    );
    const summaries = await this.summarizeMemberships(userId, page.items);

    const items = page.items.map((league): PublicLeague => {
      const summary = summaries.find(({ leagueId }) => leagueId === league.id);
      return {
        ...toLeagueProfile(league),
        memberCount: summary?.memberCount ?? 0,
        requestStatus: summary?.viewerStatus ?? 'none',
      };
    });
    return { ...page, items };
  }

  private summarizeMemberships(
    userId: string,
    leagues: League[],
  ): Promise<MembershipSummary[]> {
    return this.dataSource
      .createQueryBuilder(Membership, 'membership')
      .select('membership.leagueId', 'leagueId')
      .addSelect(
        "count(*) FILTER (WHERE membership.status = 'active')::integer",
        'memberCount',
      )
      .addSelect(
        // The filter leaves at most one row.
        'min(membership.status) FILTER (WHERE membership.userId = :userId)',
        'viewerStatus',
      )
      .where({
        leagueId: In(leagues.map(league => league.id)),
        kind: 'member',
        status: Not('removed'),
      })
      .setParameters({ userId })
      .groupBy('membership.leagueId')
      .getRawMany<MembershipSummary>();
  }
}
