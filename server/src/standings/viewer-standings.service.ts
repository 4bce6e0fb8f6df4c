import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { StandingResponse, ViewerStanding } from './standing.schemas.js';
import { StandingsQueryService } from './standings-query.service.js';

const TREND_SESSION_COUNT = 10;

interface RecentResult {
  seasonId: string;
  net: string;
}

/** Works back from the season's total, because `recentResults` (newest first) may not reach its start. */
function calculateNetTrend(
  seasonNet: number,
  recentResults: RecentResult[],
): number[] {
  const netTrend = [seasonNet];
  for (const result of recentResults) {
    netTrend.unshift(netTrend[0] - Number(result.net));
  }
  return netTrend;
}

function toViewerStanding(
  userId: string,
  standings: StandingResponse[],
  recentResults: RecentResult[],
): ViewerStanding | null {
  const standing = standings.find(row => row.userId === userId);
  if (!standing) {
    return null;
  }
  return {
    rank: standing.rank,
    playerCount: standings.length,
    net: standing.net,
    netTrend: calculateNetTrend(standing.net, recentResults),
  };
}

@Injectable()
export class ViewerStandingsService {
  constructor(private readonly standingsQuery: StandingsQueryService) {}

  /** Where `userId` stands in each of `seasonIds`; null where they have no result. */
  async getStandingsBySeasonId(
    manager: EntityManager,
    userId: string,
    seasonIds: string[],
  ): Promise<Record<string, ViewerStanding | null>> {
    const [standingsBySeasonId, recentResults] = await Promise.all([
      this.standingsQuery.getStandingsBySeasonId(manager, seasonIds),
      this.findRecentResults(manager, userId, seasonIds),
    ]);
    return Object.fromEntries(
      seasonIds.map(seasonId => [
        seasonId,
        toViewerStanding(
          userId,
          standingsBySeasonId[seasonId],
          recentResults.filter(result => result.seasonId === seasonId),
        ),
      ]),
    );
  }

  private findRecentResults(
    manager: EntityManager,
    userId: string,
    seasonIds: string[],
  ): Promise<RecentResult[]> {
    return manager.query(
      `SELECT standing."seasonId", recent.net
       FROM standing
       JOIN membership ON membership.id = standing."membershipId"
       CROSS JOIN LATERAL (
         SELECT result.net, session."startedAt", session.id
         FROM session
         JOIN result ON result."sessionId" = session.id
         WHERE session."seasonId" = standing."seasonId"
           AND result."membershipId" = membership.id
         ORDER BY session."startedAt" DESC, session.id DESC
         LIMIT $3
       ) AS recent
       WHERE standing."seasonId" = ANY ($1) AND membership."userId" = $2
       ORDER BY recent."startedAt" DESC, recent.id DESC`,
      [seasonIds, userId, TREND_SESSION_COUNT],
    );
  }
}
