import { toCurrency } from '../leagues/currency.schemas.js';
import type { LeagueAccess } from '../leagues/league-access.service.js';
import {
  comparePlayerNames,
  toLeaguePlayer,
} from '../memberships/league-player.schemas.js';
import { convertTenthsToHours } from './hours.js';
import type { Result } from './result.entity.js';
import type { SessionAccess } from './session-access.service.js';
import type { SessionRow } from './session.entity.js';
import type {
  SessionDetail,
  SessionFields,
  SessionRecap,
  SessionResult,
  SessionSummary,
} from './session.schemas.js';

/** Null if any `buyInTotal` is unknown. */
function sumBuyIns(results: SessionResult[]): number | null {
  let sum = 0;
  for (const { buyInTotal } of results) {
    if (buyInTotal === null) {
      return null;
    }
    sum += buyInTotal;
  }
  return sum;
}

function toSessionFields(
  session: SessionRow,
  league: SessionAccess['league'],
): SessionFields {
  return {
    id: session.id,
    currency: toCurrency(league),
    localDate: session.localDate,
    startedAt: session.startedAt.toISOString(),
    endedAt: session.endedAt?.toISOString() ?? null,
    isImported: session.isImported,
    imbalance: session.imbalance,
  };
}

export function toSessionDetail(access: SessionAccess): SessionDetail {
  const { session, league, viewerMembershipId, isCommissioner } = access;
  return {
    ...toSessionFields(session, league),
    leagueId: league.id,
    leagueName: league.name,
    buyIn: session.buyIn,
    viewerMembershipId,
    isCommissioner,
  };
}

/** Requires `result.membership.user` to be loaded. */
export function toSessionResult(result: Result): SessionResult {
  return {
    ...toLeaguePlayer(result.membership),
    net: result.net,
    buyInTotal: result.buyInTotal,
    cashOut: result.cashOut,
    hours: convertTenthsToHours(result.hoursTenths),
    isDinner: result.isDinner,
  };
}

export function toSessionRecap(
  access: SessionAccess,
  results: SessionResult[],
): SessionRecap {
  return {
    ...toSessionDetail(access),
    buyInTotal: sumBuyIns(results),
    results,
  };
}

/** Requires each result's `membership.user` to be loaded. */
export function toSessionSummary(
  session: SessionRow,
  results: Result[],
  { league, viewerMembershipId }: LeagueAccess,
): SessionSummary {
  const viewerResult = results.find(
    result => result.membershipId === viewerMembershipId,
  );
  return {
    ...toSessionFields(session, league),
    playerCount: results.length,
    winners: results
      .filter(result => result.isDinner)
      .map(result => toLeaguePlayer(result.membership))
      .sort(comparePlayerNames),
    viewerNet: viewerResult?.net ?? null,
  };
}
