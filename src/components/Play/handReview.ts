import {
  BOARD_CARD_COUNTS,
  STREETS,
  type ActionRecord,
  type Card,
  type HandView,
} from '@homefelt/domain';
import { STREET_LABELS } from '../Table/tableText';

export interface StreetReview {
  name: string;
  /** The board cards that this street added. */
  cards: Card[];
  actions: ActionRecord[];
}

function listDealtStreets(hand: HandView): StreetReview[] {
  const dealtStreets = STREETS.filter(
    street => BOARD_CARD_COUNTS[street] <= hand.boardCards.length,
  );
  return dealtStreets.map((street, index) => {
    const previousCardCount =
      index === 0 ? 0 : BOARD_CARD_COUNTS[STREETS[index - 1]];
    return {
      name: STREET_LABELS[street],
      cards: hand.boardCards.slice(
        previousCardCount,
        BOARD_CARD_COUNTS[street],
      ),
      actions: hand.actions.filter(action => action.street === street),
    };
  });
}

/** The streets with betting, and then the cards dealt after an all-in as one run-out. */
export function listStreetReviews(hand: HandView): StreetReview[] {
  const streets = listDealtStreets(hand);
  const bettingStreets = streets.filter(street => street.actions.length > 0);
  const runOutCards = streets
    .slice(bettingStreets.length)
    .flatMap(street => street.cards);
  if (runOutCards.length === 0) {
    return bettingStreets;
  }
  return [
    ...bettingStreets,
    { name: 'Run-out', cards: runOutCards, actions: [] },
  ];
}
