import { matchEvent, matchSubscription } from '../../realtime/realtimeActions';
import { entryEndpoints } from '../api/entryEndpoints';
import { guestEndpoints } from '../api/guestEndpoints';
import { serverApi } from '../api/serverApi';
import { sessionEndpoints } from '../api/sessionEndpoints';
import type { StartListening } from '../createStore';
import {
  markLedgerLocked,
  refetchLedger,
  storeEntry,
  storeGuest,
} from '../ledger/ledgerSync';

const isEntryEvent = matchEvent('entry.created', 'entry.updated');
const isLockEvent = matchEvent('session.locked');
const isSessionSubscription = matchSubscription('session');

function addReplyListeners(startListening: StartListening): void {
  const { createEntry, editEntry, deleteEntry, balanceSession } =
    entryEndpoints.endpoints;

  for (const endpoint of [createEntry, editEntry, deleteEntry]) {
    startListening({
      matcher: endpoint.matchFulfilled,
      effect: ({ payload: entry }, { dispatch }) => dispatch(storeEntry(entry)),
    });
  }
  startListening({
    matcher: balanceSession.matchFulfilled,
    effect: ({ payload: entries }, { dispatch }) =>
      entries.forEach(entry => dispatch(storeEntry(entry))),
  });
  startListening({
    matcher: guestEndpoints.endpoints.createGuest.matchFulfilled,
    effect: ({ payload: guest }, { dispatch }) => dispatch(storeGuest(guest)),
  });
  startListening({
    matcher: sessionEndpoints.endpoints.endSession.matchFulfilled,
    effect: ({ payload, meta }, { dispatch }) => {
      if (payload.status === 'locked') {
        dispatch(markLedgerLocked(meta.arg.originalArgs.sessionId));
      }
    },
  });
}

function addRealtimeListeners(startListening: StartListening): void {
  startListening({
    matcher: isEntryEvent,
    effect: ({ payload }, { dispatch }) => dispatch(storeEntry(payload.entry)),
  });
  startListening({
    matcher: isLockEvent,
    effect: ({ payload }, { dispatch }) =>
      dispatch(markLedgerLocked(payload.sessionId)),
  });
  startListening({
    matcher: matchEvent('league.updated', 'session.discarded'),
    effect: (_action, { dispatch }) => {
      dispatch(serverApi.util.invalidateTags(['Session', 'SessionList']));
    },
  });
  startListening({
    matcher: isSessionSubscription,
    effect: ({ payload }, { dispatch }) => dispatch(refetchLedger(payload.id)),
  });
}

export function addSessionListeners(startListening: StartListening): void {
  addReplyListeners(startListening);
  addRealtimeListeners(startListening);
}
