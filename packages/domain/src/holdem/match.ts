import { applyAction, createHand, dealCards } from './hand.ts';
import {
  getOpponentSeatIndex,
  type HandResult,
  type HandState,
  type PlayerAction,
} from './handState.ts';
import { IllegalActionError } from './legalActions.ts';
import {
  getClockStatus,
  pauseClock,
  resumeClock,
  type MatchClock,
} from './matchClock.ts';
import { drawIndex, type RandomSource } from './random.ts';

export const STARTING_STACK = 1000;

const FOLD_DISPLAY_MS = 1800;
const SHOWDOWN_DISPLAY_MS = 4500;
export const RUN_OUT_CARD_DELAY_MS = 700;

export const MATCH_END_REASONS = ['bust', 'overtime', 'forfeit'] as const;

export interface MatchResult {
  winnerSeatIndex: number;
  reason: (typeof MATCH_END_REASONS)[number];
}

/** Holds hidden cards. Players and bots receive `getSeatView(match, seat)`. */
export interface MatchState {
  clock: MatchClock;
  /** A finished hand stays here until `dealNextHand`. */
  hand: HandState;
  /** Whether `hand` was dealt after the clock ran out. */
  isOvertimeHand: boolean;
  previousHands: HandState[];
  result: MatchResult | null;
}

/** Starts the clock, draws for the button and deals the first hand. */
export function createMatch(nowMs: number, random: RandomSource): MatchState {
  const clock = { startedAtMs: nowMs, pausedAtMs: null };
  const hand = createHand({
    buttonSeatIndex: drawIndex(2, random),
    stacks: [STARTING_STACK, STARTING_STACK],
    ...getClockStatus(clock, nowMs).blinds,
    ...dealCards(random),
  });
  return {
    clock,
    hand,
    isOvertimeHand: false,
    previousHands: [],
    result: null,
  };
}

/** Starts at 1. */
export function getHandNumber(match: MatchState): number {
  return match.previousHands.length + 1;
}

export function getCompletedHands(match: MatchState): HandState[] {
  return match.hand.result
    ? [...match.previousHands, match.hand]
    : match.previousHands;
}

export function applyMatchAction(
  match: MatchState,
  seatIndex: number,
  action: PlayerAction,
): MatchState {
  assertInProgress(match);
  const { actingSeatIndex } = match.hand;
  if (seatIndex !== actingSeatIndex) {
    throw new IllegalActionError(
      `seatIndex ${seatIndex} is not actingSeatIndex ${actingSeatIndex}`,
    );
  }
  return updateResult({ ...match, hand: applyAction(match.hand, action) });
}

/** How long a finished hand stays on the table before `dealNextHand`. */
export function getNextHandDelayMs(result: HandResult): number {
  return result.isShowdown
    ? SHOWDOWN_DISPLAY_MS + result.runOutCardCount * RUN_OUT_CARD_DELAY_MS
    : FOLD_DISPLAY_MS;
}

/** A blind can put a seat all-in, so the new hand may already be finished. */
export function dealNextHand(
  match: MatchState,
  nowMs: number,
  random: RandomSource,
): MatchState {
  assertInProgress(match);
  if (match.hand.result === null) {
    throw new IllegalActionError(
      `handNumber ${getHandNumber(match)} is not finished`,
    );
  }
  const { blinds, isOvertime } = getClockStatus(match.clock, nowMs);
  const hand = createHand({
    buttonSeatIndex: getOpponentSeatIndex(match.hand.buttonSeatIndex),
    stacks: match.hand.stacks,
    ...blinds,
    ...dealCards(random),
  });
  return updateResult({
    ...match,
    hand,
    isOvertimeHand: isOvertime,
    previousHands: getCompletedHands(match),
  });
}

export function forfeitMatch(match: MatchState, seatIndex: number): MatchState {
  assertInProgress(match);
  const winnerSeatIndex = getOpponentSeatIndex(seatIndex);
  return {
    ...match,
    hand: { ...match.hand, actingSeatIndex: null },
    result: { winnerSeatIndex, reason: 'forfeit' },
  };
}

export function pauseMatch(match: MatchState, nowMs: number): MatchState {
  return { ...match, clock: pauseClock(match.clock, nowMs) };
}

export function resumeMatch(match: MatchState, nowMs: number): MatchState {
  return { ...match, clock: resumeClock(match.clock, nowMs) };
}

function assertInProgress({ result }: MatchState): void {
  if (result !== null) {
    throw new IllegalActionError(
      `match has already ended with reason "${result.reason}"`,
    );
  }
}

function updateResult(match: MatchState): MatchState {
  const winnerSeatIndex = match.hand.result?.winnerSeatIndex ?? null;
  if (winnerSeatIndex === null) {
    return match;
  }
  if (match.isOvertimeHand) {
    return { ...match, result: { winnerSeatIndex, reason: 'overtime' } };
  }
  if (match.hand.stacks.includes(0)) {
    return { ...match, result: { winnerSeatIndex, reason: 'bust' } };
  }
  return match;
}
