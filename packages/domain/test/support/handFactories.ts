import {
  applyAction,
  createHand,
  createMatch,
  createSeededRandom,
  getHandView,
  parseCard,
  type BotView,
  type Card,
  type HandState,
  type MatchState,
  type PlayerAction,
} from '../../src/index.ts';

export const FOLD: PlayerAction = { type: 'fold' };
export const CHECK: PlayerAction = { type: 'check' };
export const CALL: PlayerAction = { type: 'call' };

export const ACTIONS_TO_FLOP = [CALL, CHECK];
export const ACTIONS_TO_RIVER = [
  ...ACTIONS_TO_FLOP,
  CHECK,
  CHECK,
  CHECK,
  CHECK,
];
export const ACTIONS_TO_SHOWDOWN = [...ACTIONS_TO_RIVER, CHECK, CHECK];

export const SPLIT_BOARD = 'As Ks Qs Js Ts';

export interface TestHandOptions {
  stacks?: number[];
  holeCards?: string[];
  board?: string;
  actions?: PlayerAction[];
}

export function createRaise(raiseTo: number): PlayerAction {
  return { type: 'raise', raiseTo };
}

export function parseCards(codes: string): Card[] {
  return codes.split(' ').filter(Boolean).map(parseCard);
}

/** Blinds are 10/20. Seat 0 has the button and, by default, the best hand. */
export function createTestHand({
  stacks = [1000, 1000],
  holeCards = ['Ah Ad', '7c 2d'],
  board = 'Kc 9s 4h Jd 5s',
  actions = [],
}: TestHandOptions = {}): HandState {
  const hand = createHand({
    buttonSeatIndex: 0,
    smallBlind: 10,
    bigBlind: 20,
    stacks,
    holeCards: holeCards.map(parseCards),
    boardCards: parseCards(board),
  });
  return actions.reduce(applyAction, hand);
}

/** The view of the seat that acts next. */
export function createTestView(options: TestHandOptions = {}): BotView {
  const hand = createTestHand(options);
  return {
    hand: getHandView(hand, hand.actingSeatIndex ?? 0),
    isOvertimeHand: false,
    recentHands: [],
  };
}

/** A match that started at time 0 and is in its first hand. */
export function createTestMatch(options: TestHandOptions = {}): MatchState {
  return {
    ...createMatch(0, createSeededRandom(1)),
    hand: createTestHand(options),
  };
}
