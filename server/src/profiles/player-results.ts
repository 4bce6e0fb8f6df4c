import type { EntityManager } from 'typeorm';
import type { LifetimeTotalsRow } from './lifetime-totals.entity.js';

export interface PlayerResult {
  userId: string;
  leagueId: string;
  currencyCode: string;
  startedAt: Date;
  /** The session's date in its league's time zone. */
  date: string;
  net: number;
  /** 0 for an imported session of unknown length. */
  hoursTenths: number;
  isDinner: boolean;
}

// OFFSET 0 fixes the join order. The planner would otherwise start from all of a membership's results.
const SELECT_LATER_RESULTS = `
  SELECT player."userId", membership."leagueId", league."currencyCode", session."startedAt",
    session."localDate"::text AS date, result.net::double precision,
    coalesce(result."hoursTenths", 0) AS "hoursTenths", result."isDinner"
  FROM unnest($1::uuid[], $2::timestamptz[]) AS player ("userId", "lastStartedAt")
  JOIN membership ON membership."userId" = player."userId"
  JOIN league ON league.id = membership."leagueId"
  CROSS JOIN LATERAL (
    SELECT * FROM session
    WHERE "leagueId" = league.id AND "startedAt" > coalesce(player."lastStartedAt", '-infinity')
    OFFSET 0
  ) AS session
  CROSS JOIN LATERAL (
    SELECT * FROM result WHERE "sessionId" = session.id AND "membershipId" = membership.id
    OFFSET 0
  ) AS result
  ORDER BY session."startedAt", session.id`;

/** Lists each player's results in the sessions that started after their `lastStartedAt`, oldest first. */
export function listLaterResults(
  manager: EntityManager,
  players: Pick<LifetimeTotalsRow, 'userId' | 'lastStartedAt'>[],
): Promise<PlayerResult[]> {
  return manager.query(SELECT_LATER_RESULTS, [
    players.map(player => player.userId),
    players.map(player => player.lastStartedAt),
  ]);
}
