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

/** The streets that were dealt, those of an all-in run-out included. */
export function listStreetReviews(hand: HandView): StreetReview[] {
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
