import {
  getOpponentSeatIndex,
  type HandState,
  type LegalActions,
  type PlayerAction,
} from './handState.ts';

export class IllegalActionError extends Error {
  override name = 'IllegalActionError';
}

/** The single source of legality. Returns null for a finished hand. */
export function getLegalActions(hand: HandState): LegalActions | null {
  const seatIndex = hand.actingSeatIndex;
  if (seatIndex === null) {
    return null;
  }
  // A big blind that is all-in for less still sets the full price to call.
  const minimumBet = hand.street === 'preflop' ? hand.bigBlind : 0;
  const currentBet = Math.max(minimumBet, ...hand.bets);
  const allInTotal = hand.bets[seatIndex] + hand.stacks[seatIndex];
  const callAmount = Math.min(currentBet, allInTotal) - hand.bets[seatIndex];

  const isOpponentAllIn = hand.stacks[getOpponentSeatIndex(seatIndex)] === 0;
  if (isOpponentAllIn || allInTotal <= currentBet) {
    return { seatIndex, callAmount, minRaiseTo: null, maxRaiseTo: null };
  }
  return {
    seatIndex,
    callAmount,
    minRaiseTo: Math.min(currentBet + hand.minRaiseIncrement, allInTotal),
    maxRaiseTo: allInTotal,
  };
}

/** The action that adds no chips. It also applies when a turn times out. */
export function getCheckOrFold({ callAmount }: LegalActions): PlayerAction {
  return { type: callAmount === 0 ? 'check' : 'fold' };
}

export function getCheckOrCall({ callAmount }: LegalActions): PlayerAction {
  return { type: callAmount === 0 ? 'check' : 'call' };
}

function assertLegalRaise(legalActions: LegalActions, raiseTo: number): void {
  const { seatIndex, minRaiseTo, maxRaiseTo } = legalActions;
  if (minRaiseTo === null || maxRaiseTo === null) {
    throw new IllegalActionError(
      `raiseTo ${raiseTo} is illegal: seatIndex ${seatIndex} cannot raise`,
    );
  }
  if (!Number.isInteger(raiseTo)) {
    throw new IllegalActionError(`raiseTo ${raiseTo} is not an integer`);
  }
  if (raiseTo < minRaiseTo) {
    throw new IllegalActionError(
      `raiseTo ${raiseTo} is below minRaiseTo ${minRaiseTo}`,
    );
  }
  if (raiseTo > maxRaiseTo) {
    throw new IllegalActionError(
      `raiseTo ${raiseTo} is above maxRaiseTo ${maxRaiseTo}`,
    );
  }
}

export function assertLegalAction(
  legalActions: LegalActions,
  action: PlayerAction,
): void {
  if (action.type === 'raise') {
    assertLegalRaise(legalActions, action.raiseTo);
    return;
  }
  const { callAmount } = legalActions;
  const legalTypes = callAmount === 0 ? ['check'] : ['call', 'fold'];
  if (!legalTypes.includes(action.type)) {
    throw new IllegalActionError(
      `action type "${action.type}" is illegal when callAmount is ${callAmount}`,
    );
  }
}
