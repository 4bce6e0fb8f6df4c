import { getHandNumber, IllegalActionError } from '@homefelt/domain';
import { IllegalActionException } from './match.exceptions.js';
import type { MatchActionRequest } from './match.schemas.js';
import { applyDecision, type TableState } from './table-state.js';

/** Negative if `request` names a past turn, zero for the current turn, and positive for a future one. */
function compareToCurrentTurn(
  request: MatchActionRequest,
  { engineState }: TableState,
): number {
  return (
    request.handNumber - getHandNumber(engineState) ||
    request.actionIndex - engineState.hand.actions.length
  );
}

export function isForPastTurn(
  request: MatchActionRequest,
  table: TableState,
): boolean {
  return compareToCurrentTurn(request, table) < 0;
}

export function applyRequestedAction(
  table: TableState,
  seatIndex: number,
  request: MatchActionRequest,
  now: Date,
): TableState {
  if (compareToCurrentTurn(request, table) !== 0) {
    throw new IllegalActionException();
  }
  try {
    return applyDecision(table, seatIndex, request.action, now.getTime());
  } catch (error) {
    throw error instanceof IllegalActionError
      ? new IllegalActionException()
      : error;
  }
}
