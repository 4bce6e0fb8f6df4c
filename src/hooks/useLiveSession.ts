import { useMemo } from 'react';
import { useChannel } from '../realtime/useChannel';
import { useGetLedgerQuery } from '../store/api/entryEndpoints';
import { useGetSessionQuery } from '../store/api/sessionEndpoints';
import {
  createLiveSession,
  type LiveSession,
} from '../store/ledger/liveSession';
import { selectSessionWrites } from '../store/ledger/sessionWrites';
import { useAppSelector } from '../store/storeHooks';

/** Events keep the ledger current. Polling only recovers from a refetch that failed. */
const POLLING_INTERVAL_MS = 30_000;

interface LiveSessionQuery {
  data?: LiveSession;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

export function useLiveSession(sessionId: string): LiveSessionQuery {
  const detailQuery = useGetSessionQuery({ sessionId });
  const ledgerQuery = useGetLedgerQuery(
    { sessionId },
    { pollingInterval: POLLING_INTERVAL_MS },
  );
  const writes = useAppSelector(state => selectSessionWrites(state, sessionId));
  const { currentData: detail } = detailQuery;
  const { currentData: ledger } = ledgerQuery;

  useChannel(`session:${sessionId}`);
  useChannel(detail ? `league:${detail.leagueId}` : null);

  const data = useMemo(
    () => detail && ledger && createLiveSession(detail, ledger, writes),
    [detail, ledger, writes],
  );

  return {
    data,
    error: ledgerQuery.error ?? detailQuery.error,
    isFetching: ledgerQuery.isFetching || detailQuery.isFetching,
    refetch: () => Promise.all([ledgerQuery.refetch(), detailQuery.refetch()]),
  };
}
