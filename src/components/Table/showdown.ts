import {
  findBestHand,
  getOpponentSeatIndex,
  type Card,
  type HandView,
} from '@homefelt/domain';

export type CardEmphasis = 'normal' | 'highlighted' | 'dimmed';

/** The winner's five cards, both players' in a split pot, or null without a showdown. */
export function findWinningCards(hand: HandView): Card[] | null {
  const { result, opponentHoleCards } = hand;
  if (result === null || opponentHoleCards === null) {
    return null;
  }
  const seats = [
    { seatIndex: hand.seatIndex, holeCards: hand.holeCards },
    {
      seatIndex: getOpponentSeatIndex(hand.seatIndex),
      holeCards: opponentHoleCards,
    },
  ];
  return seats
    .filter(
      ({ seatIndex }) =>
        result.winnerSeatIndex === null || result.winnerSeatIndex === seatIndex,
    )
    .flatMap(
      ({ holeCards }) => findBestHand([...holeCards, ...hand.boardCards]).cards,
    );
}

export function getCardEmphasis(
  card: Card,
  winningCards: readonly Card[] | null,
): CardEmphasis {
  if (winningCards === null) {
    return 'normal';
  }
  return winningCards.includes(card) ? 'highlighted' : 'dimmed';
}
