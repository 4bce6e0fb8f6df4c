import type { EntityManager } from 'typeorm';
import type { BadgeMetrics } from './badge-definitions.js';

type MetricsRow = { userId: string } & Partial<BadgeMetrics>;

const EMPTY_METRICS: BadgeMetrics = {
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
    (coalesce(sum(standing."hoursTenths"), 0) / 10)::double precision AS "hourCount",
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

const WIN_STREAKS_SQL = `
  SELECT "userId", "longestWinStreak" FROM lifetime_totals WHERE "userId" = ANY($1)`;

// A mirror's win carries its owner's id, but the owner did not play it.
const WON_MATCHES_SQL = `
  SELECT FROM match WHERE "winnerId" = player.id AND (kind <> 'mirror' OR "winnerId" = "player1Id")`;

const MATCHES_SQL = `
  SELECT player.id AS "userId",
    EXISTS (${WON_MATCHES_SQL})::integer AS "matchWinCount",
    EXISTS (${WON_MATCHES_SQL} AND "endReason" = 'overtime')::integer AS "overtimeWinCount"
  FROM unnest($1::uuid[]) AS player (id)`;

const MIRRORS_SQL = `
  SELECT "userId", "handsTrained" FROM mirror_profile WHERE "userId" = ANY($1)`;

/** Has an item for each of `userIds`. */
export async function getMetricsByUserId(
  manager: EntityManager,
  userIds: string[],
): Promise<Record<string, BadgeMetrics>> {
  const metricsByUserId = Object.fromEntries(
    userIds.map(userId => [userId, EMPTY_METRICS]),
  );
  for (const sql of [
    STANDINGS_SQL,
    WIN_STREAKS_SQL,
    MATCHES_SQL,
    MIRRORS_SQL,
  ]) {
    const rows = await manager.query<MetricsRow[]>(sql, [userIds]);
    for (const { userId, ...metrics } of rows) {
      metricsByUserId[userId] = { ...metricsByUserId[userId], ...metrics };
    }
  }
  return metricsByUserId;
}
