import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { lockLeague } from '../leagues/lock-league.js';
import { Standing } from './standing.entity.js';

/** Keeps the stored totals equal to the results. Call it in the transaction that writes results. */
@Injectable()
export class StandingsService {
  recomputeSeason(
    manager: EntityManager,
    leagueId: string,
    seasonId: string,
  ): Promise<void> {
    return this.rewriteStandings(manager, { leagueId, seasonId });
  }

  recomputeLeague(manager: EntityManager, leagueId: string): Promise<void> {
    return this.rewriteStandings(manager, { leagueId });
  }

  private async rewriteStandings(
    manager: EntityManager,
    scope: { leagueId: string; seasonId?: string },
  ): Promise<void> {
    // A second writer waits here, and then sums the first one's results too.
    await lockLeague(manager, scope.leagueId);
    await manager.delete(Standing, scope);
    await manager.query(
      `INSERT INTO standing ("leagueId", "seasonId", "membershipId", net, "sessionCount",
                             "winCount", "dinnerCount", "bestNetInBuyIns", "hoursTenths")
       SELECT session."leagueId", session."seasonId", result."membershipId",
              sum(result.net),
              count(*),
              count(*) FILTER (WHERE result.net > 0),
              count(*) FILTER (WHERE result."isDinner"),
              greatest(max(result.net / session."buyIn"), 0),
              sum(result."hoursTenths")
       FROM result
       JOIN session ON session.id = result."sessionId"
       WHERE session."leagueId" = $1 AND ($2::uuid IS NULL OR session."seasonId" = $2)
       GROUP BY session."leagueId", session."seasonId", result."membershipId"`,
      [scope.leagueId, scope.seasonId ?? null],
    );
  }
}
