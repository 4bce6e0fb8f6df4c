import type { Currency } from '@homefelt/domain';
import { toCurrency } from '../leagues/currency.schemas.js';
import type { Membership } from '../memberships/membership.entity.js';

export interface PlayedLeague {
  id: string;
  name: string;
  currency: Currency;
  /** Whether the player is an active member. Results remain after they leave. */
  isCurrent: boolean;
  /** Whether the viewer may learn the league's name. */
  isVisible: boolean;
}

/** `memberships` are those of both `playerId` and `viewerId`, with `league` loaded. */
export function toPlayedLeagues(
  memberships: Membership[],
  playerId: string,
  viewerId: string,
): PlayedLeague[] {
  const viewerLeagueIds = memberships
    .filter(({ userId, status }) => userId === viewerId && status === 'active')
    .map(({ leagueId }) => leagueId);

  return memberships
    .filter(({ userId }) => userId === playerId)
    .map(({ league, status }) => ({
      id: league.id,
      name: league.name,
      currency: toCurrency(league),
      isCurrent: status === 'active',
      isVisible: viewerId === playerId || viewerLeagueIds.includes(league.id),
    }));
}
