import {
  type CalendarMonth,
  FISH_MIN_SESSION_COUNT,
  getFirstDateOfMonth,
  getNextMonth,
} from '@homefelt/domain';
import type { EntityManager } from 'typeorm';

/** Writes, or replaces, the outcome of `month` for each of `leagueIds`. */
export async function saveFishOutcomes(
  manager: EntityManager,
  leagueIds: string[],
  month: CalendarMonth,
): Promise<void> {
  await manager.query(
    `INSERT INTO fish_outcome ("leagueId", month, "membershipIds", net)
     SELECT league.id, $2, coalesce(fish."membershipIds", '{}'), fish.net
     FROM unnest($1::uuid[]) AS league (id)
     LEFT JOIN LATERAL (
       SELECT array_agg(candidate."membershipId") AS "membershipIds", candidate.net
       FROM (
         SELECT result."membershipId", sum(result.net) AS net
         FROM session
         JOIN result ON result."sessionId" = session.id
         JOIN membership ON membership.id = result."membershipId"
         WHERE session."leagueId" = league.id
           AND session."localDate" >= $3 AND session."localDate" < $4
           AND session."seasonId" IS NOT NULL
           AND membership.kind = 'member' AND membership.status = 'active'
         GROUP BY result."membershipId"
         HAVING count(*) >= $5
       ) AS candidate
       GROUP BY candidate.net
       ORDER BY candidate.net
       LIMIT 1
     ) AS fish ON true
     ON CONFLICT ("leagueId", month)
     DO UPDATE SET "membershipIds" = excluded."membershipIds", net = excluded.net`,
    [
      leagueIds,
      month,
      getFirstDateOfMonth(month),
      getFirstDateOfMonth(getNextMonth(month)),
      FISH_MIN_SESSION_COUNT,
    ],
  );
}
