import type { EntityManager } from 'typeorm';
import {
  type BadgeCode,
  type BadgeMetrics,
  MATCH_BADGE_CODES,
  WIN_STREAK_BADGE_CODES,
} from './badge-definitions.js';
import { type BadgeKey, includesBadge } from './badge.entity.js';

type MetricsRow = { userId: string } & Partial<BadgeMetrics>;

export const EMPTY_METRICS: BadgeMetrics = {
  hourCount: 0,
  sessionCount: 0,
  dinnerCount: 0,
  leagueCount: 0,
  bestNetInBuyIns: 0,
  longestWinStreak: 0,
  seasonWinCount: 0,
  matchWinCount: 0,
  overtimeWinCount: 0,
  handsTrained: 0,
};

// Each query takes an array of user ids and returns a `MetricsRow` per user who has data.

// A season with an open session is provisional and has no champion yet.
const STANDINGS_SQL = `
  SELECT membership."userId",
    (coalesce(sum(standing."hoursTenths"), 0) / 10)::integer AS "hourCount",
    sum(standing."sessionCount")::integer AS "sessionCount",
    sum(standing."dinnerCount")::integer AS "dinnerCount",
    count(DISTINCT standing."leagueId")::integer AS "leagueCount",
    max(standing."bestNetInBuyIns")::double precision AS "bestNetInBuyIns",
    count(*) FILTER (
      WHERE season.status = 'archived'
        AND NOT EXISTS (
          SELECT FROM standing rival
          WHERE rival."seasonId" = season.id AND rival.net > standing.net)
        AND NOT EXISTS (
          SELECT FROM session
          WHERE session."leagueId" = season."leagueId"
            AND session.status = 'open' AND session."seasonId" = season.id)
    )::integer AS "seasonWinCount"
  FROM membership
  JOIN standing ON standing."membershipId" = membership.id
  LEFT JOIN season ON season.id = standing."seasonId"
  WHERE membership."userId" = ANY($1)
  GROUP BY membership."userId"`;

// Consecutive wins share the number of earlier nights without a win, which identifies their streak.
const WIN_STREAKS_SQL = `
  WITH night AS (
    SELECT membership."userId", result.net,
      count(*) FILTER (WHERE result.net <= 0) OVER (
        PARTITION BY membership."userId" ORDER BY session."startedAt", session.id
      ) AS "streakIndex"
    FROM membership
    JOIN result ON result."membershipId" = membership.id
    JOIN session ON session.id = result."sessionId"
    WHERE membership."userId" = ANY($1)
  ), streak AS (
    SELECT "userId", count(*) AS "winCount"
    FROM night
    WHERE net > 0
    GROUP BY "userId", "streakIndex"
  )
  SELECT "userId", max("winCount")::integer AS "longestWinStreak"
  FROM streak
  GROUP BY "userId"`;

// A mirror's win carries its owner's id, but the owner did not play it.
const MATCHES_SQL = `
  SELECT "winnerId" AS "userId",
    count(*)::integer AS "matchWinCount",
    count(*) FILTER (WHERE "endReason" = 'overtime')::integer AS "overtimeWinCount"
  FROM match
  WHERE "winnerId" = ANY($1) AND (kind <> 'mirror' OR "winnerId" = "player1Id")
  GROUP BY "winnerId"`;

const MIRRORS_SQL = `
  SELECT "userId", "handsTrained" FROM mirror_profile WHERE "userId" = ANY($1)`;

/**
 * Omits a user who has played nothing. Two queries read a user's whole history, so each skips the
 * users whose `earnedBadges` include every badge that it decides. Those metrics are then zero.
 */
export async function findBadgeMetrics(
  manager: EntityManager,
  userIds: string[],
  earnedBadges: BadgeKey[],
): Promise<Map<string, BadgeMetrics>> {
  function listUserIdsLacking(codes: BadgeCode[]): string[] {
    return userIds.filter(userId =>
      codes.some(code => !includesBadge(earnedBadges, { userId, code })),
    );
  }

  const queries: [sql: string, userIds: string[]][] = [
    [STANDINGS_SQL, userIds],
    [MIRRORS_SQL, userIds],
    [WIN_STREAKS_SQL, listUserIdsLacking(WIN_STREAK_BADGE_CODES)],
    [MATCHES_SQL, listUserIdsLacking(MATCH_BADGE_CODES)],
  ];
  const metricsByUserId = new Map<string, BadgeMetrics>();
  for (const [sql, queriedUserIds] of queries) {
    const rows = await manager.query<MetricsRow[]>(sql, [queriedUserIds]);
    for (const { userId, ...metrics } of rows) {
      metricsByUserId.set(userId, {
        ...(metricsByUserId.get(userId) ?? EMPTY_METRICS),
        ...metrics,
      });
    }
  }
  return metricsByUserId;
}
