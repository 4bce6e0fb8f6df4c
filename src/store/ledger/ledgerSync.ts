import { UNCACHED } from '../api/cursorPaging';
import { entryEndpoints, selectLedger } from '../api/entryEndpoints';
import type { Entry, LeaguePlayer, Ledger } from '../api/generated/entries';
import type { AppThunk } from '../createStore';
import { selectPendingWrites } from '../slices/writeQueueSlice';
import { hasGapBefore, mergeEntry } from './mergeLedger';

const { endpoints, util } = entryEndpoints;

function updateLedger(
  sessionId: string,
  recipe: (ledger: Ledger) => void,
): AppThunk {
  return util.updateQueryData('getLedger', { sessionId }, recipe);
}

export function refetchLedger(sessionId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    // A running request may predate the missing write, and `initiate` would only join it.
    await dispatch(util.getRunningQueryThunk('getLedger', { sessionId }));
    await dispatch(endpoints.getLedger.initiate({ sessionId }, UNCACHED));
  };
}

/** Merges an entry that the server has saved, and fetches any write that it shows to be missing. */
export function storeEntry(entry: Entry): AppThunk {
  const { sessionId } = entry;
  return (dispatch, getState) => {
    dispatch(updateLedger(sessionId, draft => mergeEntry(draft, entry)));
    dispatch(util.invalidateTags([{ type: 'EntryHistory', id: sessionId }]));

    const ledger = selectLedger(getState(), sessionId);
    if (ledger === undefined || hasGapBefore(ledger, entry)) {
      dispatch(refetchLedger(sessionId));
    }
  };
}

/** Adds a saved guest to the ledger in which their first entry is still pending. */
export function storeGuest(guest: LeaguePlayer): AppThunk {
  const isGuest = ({ membershipId }: { membershipId: string }): boolean =>
    membershipId === guest.membershipId;

  return (dispatch, getState) => {
    const entryWrite = selectPendingWrites(getState())
      .filter(write => write.kind === 'createEntry')
      .find(write => isGuest(write.args.createEntryRequest));
    if (!entryWrite) {
      return;
    }
    dispatch(
      updateLedger(entryWrite.args.sessionId, ({ players }) => {
        if (!players.some(isGuest)) {
          players.push({ ...guest, isActive: true });
        }
      }),
    );
  };
}

export function markLedgerLocked(sessionId: string): AppThunk {
  return updateLedger(sessionId, ledger => {
    ledger.status = 'locked';
  });
}
