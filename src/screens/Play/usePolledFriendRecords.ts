import { useIsFocused } from '@react-navigation/native';
import type { QueryResult } from '../../components/Feedback/QueryView';
import type { FriendRecord } from '../../store/api/generated/head2head';
import { useListFriendRecordsQuery } from '../../store/api/head2headEndpoints';

export const FRIEND_POLLING_INTERVAL_MS = 15_000;

/** Polls while the screen has focus, because no event reports a change of `isInMatch`. */
export function usePolledFriendRecords(): QueryResult<FriendRecord[]> {
  const isFocused = useIsFocused();
  return useListFriendRecordsQuery(undefined, {
    pollingInterval: isFocused ? FRIEND_POLLING_INTERVAL_MS : 0,
  });
}
