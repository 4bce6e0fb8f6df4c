import { assertDistinctCards, createDeck, drawCards } from './cards.ts';
import { evaluateCards } from './evaluator.ts';
import {
  BOARD_CARD_COUNTS,
  getOpponentSeatIndex,
  getTotalPot,
  HOLE_CARD_COUNT,
  SEAT_INDEXES,
  STREETS,
  type ActionRecord,
  type HandSetup,
  type HandState,
  type PlayerAction,
} from './handState.ts';
import {
  assertLegalAction,
  getLegalActions,
  IllegalActionError,
} from './legalActions.ts';
import type { RandomSource } from './random.ts';

export type Deal = Pick<HandSetup, 'holeCards' | 'boardCards'>;

export function dealCards(random: RandomSource): Deal {
  const cardCount = 2 * HOLE_CARD_COUNT + BOARD_CARD_COUNTS.river;
  const cards = drawCards(createDeck(), cardCount, random);
  const holeCards = SEAT_INDEXES.map(() => cards.splice(0, HOLE_CARD_COUNT));
  return { holeCards, boardCards: cards };
}

/** Posts the blinds. If they leave no decision, the hand is already finished. */
export function createHand(setup: HandSetup): HandState {
  assertValidSetup(setup);
  const { buttonSeatIndex, smallBlind, bigBlind, stacks } = setup;
  const bets = stacks.map((stack, seatIndex) =>
    Math.min(stack, seatIndex === buttonSeatIndex ? smallBlind : bigBlind),
  );
  const hand: HandState = {
    ...setup,
    startingStacks: stacks,
    stacks: stacks.map((stack, seatIndex) => stack - bets[seatIndex]),
    street: 'preflop',
    bets,
    pot: 0,
    minRaiseIncrement: bigBlind,
    actingSeatIndex: buttonSeatIndex,
    actions: [],
    result: null,
  };
  return Math.min(...stacks) <= smallBlind ? settleShowdown(hand) : hand;
}

export function applyAction(hand: HandState, action: PlayerAction): HandState {
  const legalActions = getLegalActions(hand);
  if (legalActions === null) {
    throw new IllegalActionError(
      `action type "${action.type}" is illegal in a finished hand`,
    );
  }
  assertLegalAction(legalActions, action);

  const { seatIndex, callAmount } = legalActions;
  const opponentSeatIndex = getOpponentSeatIndex(seatIndex);
  const nextHand = recordAction(hand, seatIndex, action, callAmount);
  if (action.type === 'fold') {
    return settleHand(nextHand, opponentSeatIndex, false);
  }
  if (action.type === 'raise') {
    const increment = action.raiseTo - hand.bets[opponentSeatIndex];
    return {
      ...nextHand,
      minRaiseIncrement: Math.max(hand.minRaiseIncrement, increment),
      actingSeatIndex: opponentSeatIndex,
    };
  }
  if (nextHand.stacks.includes(0)) {
    return settleShowdown(nextHand);
  }
  const hasOpponentActed = hand.actions.some(
    record => record.street === hand.street,
  );
  if (!hasOpponentActed) {
    return { ...nextHand, actingSeatIndex: opponentSeatIndex };
  }
  return hand.street === 'river'
    ? settleShowdown(nextHand)
    : startNextStreet(nextHand);
}

function assertValidSetup(setup: HandSetup): void {
  const { buttonSeatIndex, smallBlind, bigBlind, stacks } = setup;
  if (buttonSeatIndex !== 0 && buttonSeatIndex !== 1) {
    throw new RangeError(`buttonSeatIndex ${buttonSeatIndex} is not 0 or 1`);
  }
  const amounts = {
    smallBlind,
    bigBlind,
    'stacks[0]': stacks[0],
    'stacks[1]': stacks[1],
  };
  for (const [name, amount] of Object.entries(amounts)) {
    if (!Number.isInteger(amount) || amount <= 0) {
      throw new RangeError(`${name} ${amount} is not a positive integer`);
    }
  }
  const cardGroups = [...setup.holeCards, setup.boardCards];
  const cardCounts = cardGroups.map(cards => cards.length).join(', ');
  if (cardCounts !== '2, 2, 5') {
    throw new RangeError(
      `holeCards and boardCards have ${cardCounts} cards, expected 2, 2, 5`,
    );
  }
  assertDistinctCards(cardGroups.flat());
}

/** Moves the action's chips from the stack to the bet, and logs the action. */
function recordAction(
  hand: HandState,
  seatIndex: number,
  action: PlayerAction,
  callAmount: number,
): HandState {
  const bets = [...hand.bets];
  if (action.type === 'raise') {
    bets[seatIndex] = action.raiseTo;
  } else if (action.type === 'call') {
    bets[seatIndex] += callAmount;
  }
  const addedChips = bets[seatIndex] - hand.bets[seatIndex];
  const stacks = [...hand.stacks];
  stacks[seatIndex] -= addedChips;

  const isOpeningBet = action.type === 'raise' && Math.max(...hand.bets) === 0;
  const record: ActionRecord = {
    seatIndex,
    street: hand.street,
    type: isOpeningBet ? 'bet' : action.type,
    amount: action.type === 'raise' ? action.raiseTo : addedChips,
    isAllIn: stacks[seatIndex] === 0,
  };
  return { ...hand, bets, stacks, actions: [...hand.actions, record] };
}

function startNextStreet(hand: HandState): HandState {
  return {
    ...hand,
    street: STREETS[STREETS.indexOf(hand.street) + 1],
    bets: [0, 0],
    pot: getTotalPot(hand),
    minRaiseIncrement: hand.bigBlind,
    actingSeatIndex: getOpponentSeatIndex(hand.buttonSeatIndex),
  };
}

function settleShowdown(hand: HandState): HandState {
  const scores = hand.holeCards.map(cards =>
    evaluateCards([...cards, ...hand.boardCards]),
  );
  const winnerSeatIndex =
    scores[0] === scores[1] ? null : scores.indexOf(Math.max(...scores));
  return settleHand(hand, winnerSeatIndex, true);
}

function settleHand(
  hand: HandState,
  winnerSeatIndex: number | null,
  isShowdown: boolean,
): HandState {
  // Only matched chips change owner, which also returns an uncalled bet.
  const matchedChips = Math.min(
    ...hand.startingStacks.map((stack, index) => stack - hand.stacks[index]),
  );
  const stacks = [...hand.startingStacks];
  if (winnerSeatIndex !== null) {
    stacks[winnerSeatIndex] += matchedChips;
    stacks[getOpponentSeatIndex(winnerSeatIndex)] -= matchedChips;
  }
  const undealtCardCount =
    BOARD_CARD_COUNTS.river - BOARD_CARD_COUNTS[hand.street];
  return {
    ...hand,
    stacks,
    bets: [0, 0],
    pot: 0,
    actingSeatIndex: null,
    result: {
      winnerSeatIndex,
      pot: 2 * matchedChips,
      isShowdown,
      runOutCardCount: isShowdown ? undealtCardCount : 0,
    },
  };
}
