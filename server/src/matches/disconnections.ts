import {
  forfeitSeat,
  isActingPlayerDisconnected,
  type TableState,
  voidTable,
} from './table-state.js';

const FORFEIT_AFTER_MS = 30_000;
/** The app sends a heartbeat every 10 s, so this is one missed heartbeat. */
const DISCONNECTED_AFTER_MS = 13_000;
/** Below `DISCONNECTED_AFTER_MS`, so that reconnecting again and again cannot prolong a turn. */
const MIN_TURN_AFTER_RECONNECT_MS = 10_000;
const RECONNECT_CHECK_INTERVAL_MS = 1000;

// In this file `lastSeenTimesMs` is indexed by seat, and has no element for a mirror.

/** Starts or cancels each seat's forfeit countdown. Returns `table` itself if none changed. */
export function updateForfeitTimes(
  table: TableState,
  lastSeenTimesMs: number[],
  nowMs: number,
): TableState {
  const forfeitTimesMs = table.forfeitTimesMs.map((_time, seatIndex) => {
    const lastSeenMs = lastSeenTimesMs.at(seatIndex) ?? nowMs;
    return nowMs - lastSeenMs > DISCONNECTED_AFTER_MS
      ? lastSeenMs + FORFEIT_AFTER_MS
      : null;
  });
  const isUnchanged = forfeitTimesMs.every(
    (timeMs, seatIndex) => timeMs === table.forfeitTimesMs[seatIndex],
  );
  if (isUnchanged) {
    return table;
  }

  const changedTable = { ...table, forfeitTimesMs };
  if (
    isActingPlayerDisconnected(table) &&
    !isActingPlayerDisconnected(changedTable)
  ) {
    changedTable.stepEndsAtMs = Math.max(
      table.stepEndsAtMs,
      nowMs + MIN_TURN_AFTER_RECONNECT_MS,
    );
  }
  return changedTable;
}

/** Ends the match if a countdown has run out. Otherwise returns `table` itself. */
export function applyForfeits(table: TableState, nowMs: number): TableState {
  const hasExpired = table.forfeitTimesMs.map(
    timeMs => timeMs !== null && nowMs > timeMs,
  );
  if (hasExpired.every(Boolean)) {
    return voidTable(table);
  }
  // A disconnected player cannot win: the match waits until they return or expire too.
  const hasConnectedSeat = table.forfeitTimesMs.includes(null);
  if (hasConnectedSeat && hasExpired.includes(true)) {
    return forfeitSeat(table, hasExpired.indexOf(true), 'forfeit');
  }
  return table;
}

/** The earliest time at which `table` can change without a player's action. */
export function getNextDeadlineMs(
  table: TableState,
  lastSeenTimesMs: number[],
  nowMs: number,
): number {
  const connectionCheckTimesMs = lastSeenTimesMs.map((lastSeenMs, seatIndex) =>
    table.forfeitTimesMs[seatIndex] === null
      ? lastSeenMs + DISCONNECTED_AFTER_MS
      : nowMs + RECONNECT_CHECK_INTERVAL_MS,
  );
  const deadlinesMs = [
    table.stepEndsAtMs,
    ...table.forfeitTimesMs,
    ...connectionCheckTimesMs,
  ];
  return Math.min(
    ...deadlinesMs
      .filter(timeMs => timeMs !== null)
      .filter(timeMs => timeMs >= nowMs),
  );
}
