import {
  comparePlayerNames,
  toLeaguePlayer,
} from '../memberships/league-player.schemas.js';
import { convertTenthsToHours } from '../sessions/hours.js';
import type { Standing } from './standing.entity.js';
import type { StandingResponse } from './standing.schemas.js';

export type MembershipTotals = Pick<
  Standing,
  | 'membership'
  | 'net'
  | 'sessionCount'
  | 'winCount'
  | 'dinnerCount'
  | 'hoursTenths'
>;

/** Orders by net, then by name. Requires each `membership.user` to be loaded. */
export function rankStandings(rows: MembershipTotals[]): StandingResponse[] {
  return rows
    .map(row => ({
      ...toLeaguePlayer(row.membership),
      net: row.net,
      winRate: row.winCount / row.sessionCount,
      hours: convertTenthsToHours(row.hoursTenths),
      dinnerCount: row.dinnerCount,
      sessionCount: row.sessionCount,
    }))
    .sort(
      (first, second) =>
        second.net - first.net || comparePlayerNames(first, second),
    )
    .map((standing, index) => ({ ...standing, rank: index + 1 }));
}
