import {
  findParticipant,
  type LiveSession,
} from '../../store/ledger/liveSession';

export interface NextBuyIn {
  type: 'buyin' | 'rebuy';
  actionLabel: string;
}

/** After a cash-out it is a buy-in, which marks the player as back in. */
export function getNextBuyIn(
  session: LiveSession,
  membershipId: string,
): NextBuyIn {
  const participant = findParticipant(session, membershipId);
  return !participant || participant.status === 'cashedOut'
    ? { type: 'buyin', actionLabel: 'Buy in' }
    : { type: 'rebuy', actionLabel: 'Rebuy' };
}
