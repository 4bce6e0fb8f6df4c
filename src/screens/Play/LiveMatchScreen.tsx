import { useEffect, type ReactNode } from 'react';
import ErrorView from '../../components/Feedback/ErrorView';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import LeaveMatchGuard from '../../components/Play/LeaveMatchGuard';
import LiveTable from '../../components/Play/LiveTable';
import TableSkeleton from '../../components/Table/TableSkeleton';
import type { ScreenProps } from '../../navigation/rootStack';
import { getErrorMessage } from '../../store/api/apiError';
import {
  clearCurrentMatchId,
  useGetMatchQuery,
  useLeaveMatchMutation,
} from '../../store/api/matchEndpoints';
import { useAppDispatch } from '../../store/storeHooks';
import { showErrorToast } from '../../utils/toasts';
import { useKeepAwake } from './useKeepAwake';

export default function LiveMatchScreen({
  navigation,
  route,
}: ScreenProps<'LiveMatch'>): ReactNode {
  const { matchId } = route.params;
  const dispatch = useAppDispatch();
  const matchQuery = useGetMatchQuery({ matchId });
  const [leaveMatch, { isLoading: isLeaving }] = useLeaveMatchMutation();
  const match = matchQuery.data;
  const isMatchInProgress = match?.outcome === null;

  useKeepAwake(isMatchInProgress);

  // Lets `useOpenCurrentMatch` reopen a match whose screen closed before it ended.
  useEffect(
    () => () => dispatch(clearCurrentMatchId(matchId)),
    [dispatch, matchId],
  );

  // The screen also closes after a failure: a player without a connection must be able to leave.
  const handleLeave = async (closeScreen: () => void): Promise<void> => {
    const { error } = await leaveMatch({ matchId });
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
    closeScreen();
  };

  if (match === undefined) {
    return matchQuery.error ? (
      <ScreenLayout header={<ScreenHeader title="Heads-up match" />}>
        <ScreenScrollView>
          <ErrorView
            title="Couldn’t load the match"
            message={getErrorMessage(matchQuery.error)}
            isRetrying={matchQuery.isFetching}
            onRetry={matchQuery.refetch}
          />
        </ScreenScrollView>
      </ScreenLayout>
    ) : (
      <TableSkeleton onBack={navigation.goBack} />
    );
  }
  return (
    <>
      <LiveTable match={match} />
      <LeaveMatchGuard
        isMatchInProgress={isMatchInProgress}
        message="Leaving counts as a loss on your Head2Head record."
        isSubmitting={isLeaving}
        onLeave={handleLeave}
      />
    </>
  );
}
