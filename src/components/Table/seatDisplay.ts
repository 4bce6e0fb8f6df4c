import { findBestHand, type Card, type HandView } from '@homefelt/domain';
import { formatInteger } from '../../utils/formatCount';
import type { HandFrame } from './handFrames';
import { formatActionLabel } from './tableText';

export interface SeatDisplay {
  isViewer: boolean;
  hasButton: boolean;
  stack: number;
  bet: number;
  /** The seat's last action on this street, or its blind. */
  actionLabel: string | null;
  /** Null while they are face down. */
  holeCards: Card[] | null;
  handName: string | null;
  isFolded: boolean;
  /** Null until the frame shows the winner. Both seats win a split pot. */
  outcome: 'won' | 'lost' | null;
}

function getActionLabel(
  hand: HandView,
  frame: HandFrame,
  seatIndex: number,
): string | null {
  const lastAction = frame.streetActions
    .filter(action => action.seatIndex === seatIndex)
    .at(-1);
  const bet = frame.bets[seatIndex];
  if (lastAction) {
    // A call records only the chips that it adds, but the felt shows the seat's whole bet.
    const amount = lastAction.type === 'call' ? bet : lastAction.amount;
    return formatActionLabel({ ...lastAction, amount });
  }
  const blindName =
    seatIndex === hand.buttonSeatIndex ? 'Small blind' : 'Big blind';
  return bet > 0 ? `${blindName} ${formatInteger(bet)}` : null;
}

function getVisibleHoleCards(
  hand: HandView,
  frame: HandFrame,
  seatIndex: number,
): Card[] | null {
  if (seatIndex === hand.seatIndex) {
    return hand.holeCards;
  }
  return frame.phase === 'betting' ? null : hand.opponentHoleCards;
}

function getOutcome(
  { result }: HandView,
  frame: HandFrame,
  seatIndex: number,
): SeatDisplay['outcome'] {
  if (result === null || frame.phase !== 'decided') {
    return null;
  }
  const isSplit = result.winnerSeatIndex === null;
  return isSplit || result.winnerSeatIndex === seatIndex ? 'won' : 'lost';
}

/** What `frame` shows at `seatIndex`. It reveals nothing from later frames. */
export function getSeatDisplay(
  hand: HandView,
  frame: HandFrame,
  seatIndex: number,
): SeatDisplay {
  const shownActions =
    frame.phase === 'betting' ? frame.streetActions : hand.actions;
  const isFolded = shownActions.some(
    action => action.seatIndex === seatIndex && action.type === 'fold',
  );
  const holeCards = getVisibleHoleCards(hand, frame, seatIndex);
  const boardCards = hand.boardCards.slice(0, frame.boardCardCount);

  return {
    isViewer: seatIndex === hand.seatIndex,
    hasButton: seatIndex === hand.buttonSeatIndex,
    stack: frame.stacks[seatIndex],
    bet: frame.bets[seatIndex],
    actionLabel: isFolded ? null : getActionLabel(hand, frame, seatIndex),
    holeCards,
    handName:
      holeCards && !isFolded
        ? findBestHand([...holeCards, ...boardCards]).name
        : null,
    isFolded,
    outcome: getOutcome(hand, frame, seatIndex),
  };
}
