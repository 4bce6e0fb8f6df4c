import {
  applyMatchAction,
  createDecision,
  createMatch,
  dealNextHand,
  getBotView,
  getCompletedHands,
  getNextHandDelayMs,
  getSeatView,
  type AntiMirrorChoice,
  type BotView,
  type Decision,
  type Habit,
  type MatchState,
  type PlayerAction,
  type RandomSource,
} from '@homefelt/domain';
import type { TrainingMatch } from '../../store/api/generated/training';

export const VIEWER_SEAT_INDEX = 0;
const BOT_SEAT_INDEX = 1;

const BOT_DELAY_MS = 900;
/** The table first has to deal the street's cards. */
const BOT_OPENING_DELAY_MS = 1500;

export type BotPolicy = (
  view: BotView,
  random: RandomSource,
) => AntiMirrorChoice;

export interface TrainingState {
  id: string;
  /** Unlike the match clock's start, a pause does not move it. */
  startedAtMs: number;
  match: MatchState;
  decisions: Decision[];
  attackedHabits: Habit[];
}

export function createTrainingState(
  id: string,
  nowMs: number,
  random: RandomSource,
): TrainingState {
  return {
    id,
    startedAtMs: nowMs,
    match: createMatch(nowMs, random),
    decisions: [],
    attackedHabits: [],
  };
}

export function applyViewerAction(
  state: TrainingState,
  action: PlayerAction,
): TrainingState {
  const decision = createDecision(
    getSeatView(state.match, VIEWER_SEAT_INDEX),
    action,
  );
  return {
    ...state,
    match: applyMatchAction(state.match, VIEWER_SEAT_INDEX, action),
    decisions: [...state.decisions, decision],
  };
}

/** The wait before `playAutomaticStep`, or null when no step is due. */
export function getAutomaticStepDelayMs({
  clock,
  hand,
  result,
}: MatchState): number | null {
  if (result !== null || clock.pausedAtMs !== null) {
    return null;
  }
  if (hand.result !== null) {
    return getNextHandDelayMs(hand.result);
  }
  if (hand.actingSeatIndex !== BOT_SEAT_INDEX) {
    return null;
  }
  return hand.actions.at(-1)?.street === hand.street
    ? BOT_DELAY_MS
    : BOT_OPENING_DELAY_MS;
}

/** Deals the next hand, or plays the bot's turn. */
export function playAutomaticStep(
  state: TrainingState,
  policy: BotPolicy,
  nowMs: number,
  random: RandomSource,
): TrainingState {
  const { match, attackedHabits } = state;
  if (match.hand.result !== null) {
    return { ...state, match: dealNextHand(match, nowMs, random) };
  }
  const { action, attackedHabit } = policy(
    getBotView(match, BOT_SEAT_INDEX),
    random,
  );
  return {
    ...state,
    match: applyMatchAction(match, BOT_SEAT_INDEX, action),
    attackedHabits: attackedHabit
      ? [...attackedHabits, attackedHabit]
      : attackedHabits,
  };
}

function getEndReason({ result }: MatchState): TrainingMatch['endReason'] {
  return result === null || result.reason === 'forfeit'
    ? 'left'
    : result.reason;
}

/** What to upload if the match ends at `nowMs`. */
export function createUpload(
  state: TrainingState,
  nowMs: number,
): TrainingMatch {
  return {
    id: state.id,
    startedAt: new Date(state.startedAtMs).toISOString(),
    endedAt: new Date(nowMs).toISOString(),
    handsPlayed: getCompletedHands(state.match).length,
    isWin: state.match.result?.winnerSeatIndex === VIEWER_SEAT_INDEX,
    endReason: getEndReason(state.match),
    decisions: state.decisions,
  };
}
