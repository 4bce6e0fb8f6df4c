import {
  applyMatchAction,
  chooseMirrorAction,
  createDecision,
  createMatch,
  type Decision,
  dealNextHand,
  forfeitMatch,
  getBotView,
  getCheckOrFold,
  getLegalActions,
  getNextHandDelayMs,
  getOpponentSeatIndex,
  getSeatView,
  MATCH_END_REASONS,
  type MatchState,
  type MirrorProfileData,
  type PlayerAction,
  type RandomSource,
  TURN_TIMEOUT_MS,
} from '@homefelt/domain';

export const MIRROR_SEAT_INDEX = 1;

const MIRROR_DELAY_MS = 1000;

export const OUTCOME_REASONS = [...MATCH_END_REASONS, 'left', 'void'] as const;
export type OutcomeReason = (typeof OUTCOME_REASONS)[number];

export interface MatchOutcome {
  /** Null if the match is void. */
  winnerSeatIndex: number | null;
  reason: OutcomeReason;
}

/** The engine's state, and what the server needs to run it. Arrays are indexed by seat. */
export interface TableState {
  engineState: MatchState;
  hasMirror: boolean;
  /** When the current step ends: a player's turn, the mirror's delay or the pause between hands. */
  stepEndsAtMs: number;
  /** Null for a seat whose player is connected. */
  forfeitTimesMs: (number | null)[];
  /** They train the players' mirrors when the match ends. */
  decisions: Decision[][];
  outcome: MatchOutcome | null;
}

function getStepDurationMs({ hand }: MatchState, hasMirror: boolean): number {
  if (hand.result) {
    return getNextHandDelayMs(hand.result);
  }
  return hasMirror && hand.actingSeatIndex === MIRROR_SEAT_INDEX
    ? MIRROR_DELAY_MS
    : TURN_TIMEOUT_MS;
}

function startNextStep(
  table: TableState,
  engineState: MatchState,
  nowMs: number,
): TableState {
  return {
    ...table,
    engineState,
    stepEndsAtMs: nowMs + getStepDurationMs(engineState, table.hasMirror),
    outcome: engineState.result,
  };
}

export function createTableState(
  hasMirror: boolean,
  nowMs: number,
  random: RandomSource,
): TableState {
  const engineState = createMatch(nowMs, random);
  return {
    engineState,
    hasMirror,
    stepEndsAtMs: nowMs + getStepDurationMs(engineState, hasMirror),
    forfeitTimesMs: [null, null],
    decisions: [[], []],
    outcome: null,
  };
}

/** Applies a player's own choice. Throws `IllegalActionError`. */
export function applyDecision(
  table: TableState,
  seatIndex: number,
  action: PlayerAction,
  nowMs: number,
): TableState {
  const engineState = applyMatchAction(table.engineState, seatIndex, action);
  const decision = createDecision(
    getSeatView(table.engineState, seatIndex),
    action,
  );
  const decisions = table.decisions.with(seatIndex, [
    ...table.decisions[seatIndex],
    decision,
  ]);
  return startNextStep({ ...table, decisions }, engineState, nowMs);
}

export function isMirrorTurn({ hasMirror, engineState }: TableState): boolean {
  return hasMirror && engineState.hand.actingSeatIndex === MIRROR_SEAT_INDEX;
}

export function isActingPlayerDisconnected({
  engineState,
  forfeitTimesMs,
}: TableState): boolean {
  const { actingSeatIndex } = engineState.hand;
  return actingSeatIndex !== null && forfeitTimesMs[actingSeatIndex] !== null;
}

/** A disconnected player's turn does not time out: they either return or forfeit. */
export function isStepOver(table: TableState, nowMs: number): boolean {
  return (
    table.outcome === null &&
    nowMs > table.stepEndsAtMs &&
    !isActingPlayerDisconnected(table)
  );
}

export function playMirrorTurn(
  table: TableState,
  profile: MirrorProfileData,
  nowMs: number,
  random: RandomSource,
): TableState {
  const action = chooseMirrorAction(
    profile,
    getBotView(table.engineState, MIRROR_SEAT_INDEX),
    random,
  );
  return startNextStep(
    table,
    applyMatchAction(table.engineState, MIRROR_SEAT_INDEX, action),
    nowMs,
  );
}

/** Checks or folds for a player whose turn has timed out, or deals after a finished hand. */
export function finishStep(
  table: TableState,
  nowMs: number,
  random: RandomSource,
): TableState {
  const legalActions = getLegalActions(table.engineState.hand);
  const engineState = legalActions
    ? applyMatchAction(
        table.engineState,
        legalActions.seatIndex,
        getCheckOrFold(legalActions),
      )
    : dealNextHand(table.engineState, nowMs, random);
  return startNextStep(table, engineState, nowMs);
}

export function forfeitSeat(
  table: TableState,
  seatIndex: number,
  reason: 'forfeit' | 'left',
): TableState {
  return {
    ...table,
    engineState: forfeitMatch(table.engineState, seatIndex),
    outcome: { winnerSeatIndex: getOpponentSeatIndex(seatIndex), reason },
  };
}

export function voidTable(table: TableState): TableState {
  const hand = { ...table.engineState.hand, actingSeatIndex: null };
  return {
    ...table,
    engineState: { ...table.engineState, hand },
    outcome: { winnerSeatIndex: null, reason: 'void' },
  };
}
