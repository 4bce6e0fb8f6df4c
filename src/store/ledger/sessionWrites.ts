import { createSelector } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import { enqueueWrite } from '../../offline/enqueueWrite';
import type { Entry } from '../api/generated/entries';
import type { SessionDetail } from '../api/generated/sessions';
import type { AppThunk } from '../createStore';
import { selectQueuedWrites } from '../slices/writeQueueSlice';

type SessionIds = Pick<SessionDetail, 'id' | 'leagueId'>;

export type NewEntry = Pick<Entry, 'membershipId' | 'type' | 'amount'>;

/** It names the league too, so that League home can find the refused writes of any of its sessions. */
function getSessionOrderingKey({ id, leagueId }: SessionIds): string {
  return `session:${id}:${leagueId}`;
}

/** The pending and refused writes of the session, or of the league, with the id `scopeId`. */
export const selectSessionWrites = createSelector(
  [selectQueuedWrites, (_state, scopeId: string) => scopeId],
  (writes, scopeId) =>
    writes.filter(({ orderingKey }) => {
      const [kind, ...ids] = orderingKey.split(':');
      return kind === 'session' && ids.includes(scopeId);
    }),
);

/** Returns the new entry's id. */
export function enqueueEntry(
  session: SessionIds,
  entry: NewEntry,
): AppThunk<string> {
  return dispatch => {
    const id = createUuid();
    dispatch(
      enqueueWrite(getSessionOrderingKey(session), {
        kind: 'createEntry',
        args: { sessionId: session.id, createEntryRequest: { ...entry, id } },
      }),
    );
    return id;
  };
}

export function enqueueEntryEdit(
  session: SessionIds,
  entryId: string,
  amount: number,
): AppThunk {
  return enqueueWrite(getSessionOrderingKey(session), {
    kind: 'editEntry',
    args: {
      sessionId: session.id,
      entryId,
      editEntryRequest: { editId: createUuid(), amount },
    },
  });
}

/** Also for a pending entry, whose create may have reached the server without a reply. */
export function enqueueEntryDeletion(
  session: SessionIds,
  entryId: string,
): AppThunk {
  return enqueueWrite(getSessionOrderingKey(session), {
    kind: 'deleteEntry',
    args: { sessionId: session.id, entryId },
  });
}

/** Returns the new guest's membership id. */
export function enqueueGuest(
  session: SessionIds,
  displayName: string,
): AppThunk<string> {
  return dispatch => {
    const id = createUuid();
    dispatch(
      enqueueWrite(getSessionOrderingKey(session), {
        kind: 'createGuest',
        args: {
          leagueId: session.leagueId,
          createGuestRequest: { id, displayName },
        },
      }),
    );
    return id;
  };
}
