export const MATCH_DURATION_MS = 5 * 60_000;
export const BLIND_LEVEL_DURATION_MS = 60_000;

const FIRST_SMALL_BLIND = 10;
// The small blind of this level exceeds all chips in play, so doubling it
// again could not change a hand.
const MAX_BLIND_LEVEL = 9;

export interface MatchClock {
  /** Resuming moves it forward by the length of the pause. */
  startedAtMs: number;
  pausedAtMs: number | null;
}

export interface Blinds {
  smallBlind: number;
  bigBlind: number;
}

export interface ClockStatus {
  remainingMs: number;
  /** True from 5:00, even while the last regular hand is in progress. */
  isOvertime: boolean;
  /** Starts at 1. */
  level: number;
  /** The blinds of a hand dealt now. A hand in progress keeps its own. */
  blinds: Blinds;
  nextLevel: { blinds: Blinds; startsInMs: number } | null;
}

function getBlinds(level: number): Blinds {
  const smallBlind = FIRST_SMALL_BLIND * 2 ** (level - 1);
  return { smallBlind, bigBlind: 2 * smallBlind };
}

/** `nowMs` must come from the same time source as `clock.startedAtMs`. */
export function getClockStatus(clock: MatchClock, nowMs: number): ClockStatus {
  const elapsedMs = Math.max(
    0,
    (clock.pausedAtMs ?? nowMs) - clock.startedAtMs,
  );
  const level = Math.min(
    MAX_BLIND_LEVEL,
    Math.floor(elapsedMs / BLIND_LEVEL_DURATION_MS) + 1,
  );
  const nextLevel = {
    blinds: getBlinds(level + 1),
    startsInMs: level * BLIND_LEVEL_DURATION_MS - elapsedMs,
  };
  return {
    remainingMs: Math.max(0, MATCH_DURATION_MS - elapsedMs),
    isOvertime: elapsedMs >= MATCH_DURATION_MS,
    level,
    blinds: getBlinds(level),
    nextLevel: level < MAX_BLIND_LEVEL ? nextLevel : null,
  };
}

export function pauseClock(clock: MatchClock, nowMs: number): MatchClock {
  return { ...clock, pausedAtMs: clock.pausedAtMs ?? nowMs };
}

export function resumeClock(clock: MatchClock, nowMs: number): MatchClock {
  const pauseDurationMs = nowMs - (clock.pausedAtMs ?? nowMs);
  return { startedAtMs: clock.startedAtMs + pauseDurationMs, pausedAtMs: null };
}
