import { TURN_TIMEOUT_MS, type PlayerAction } from '@homefelt/domain';
import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import type { LiveMatch } from '../../store/api/generated/matches';
import { useSubmitMatchActionMutation } from '../../store/api/matchEndpoints';
import {
  selectIsSocketConnected,
  selectServerTimeOffsetMs,
} from '../../store/slices/connectionSlice';
import { useAppSelector } from '../../store/storeHooks';
import { showErrorToast } from '../../utils/toasts';
import HeadsUpTable from '../Table/HeadsUpTable';
import TableBanner from '../Table/TableBanner';
import LiveMatchResult from './LiveMatchResult';
import { getLiveOpponent } from './matchPlayers';
import OpponentDisconnectedBanner from './OpponentDisconnectedBanner';
import { useViewerPlayer } from './useViewerPlayer';

/** Connects the table to a match that the server runs. */
export default function LiveTable({ match }: { match: LiveMatch }): ReactNode {
  const navigation = useNavigation();
  const viewer = useViewerPlayer();
  const serverTimeOffsetMs = useAppSelector(selectServerTimeOffsetMs);
  const isSocketConnected = useAppSelector(selectIsSocketConnected);
  const isOffline = useIsOffline();
  const [submitAction, submission] = useSubmitMatchActionMutation();

  const { view, turnDeadlineAt, opponentForfeitsAt, outcome } = match;
  const opponent = getLiveOpponent(match);
  const turn = {
    handNumber: view.handNumber,
    actionIndex: view.hand.actions.length,
  };
  // The next turn can arrive as an event before the previous action's response.
  const submittedTurn = submission.originalArgs?.matchActionRequest;
  const isSubmitting =
    submission.isLoading &&
    submittedTurn?.handNumber === turn.handNumber &&
    submittedTurn.actionIndex === turn.actionIndex;

  const handleAction = async (action: PlayerAction): Promise<void> => {
    const { error } = await submitAction({
      matchId: match.id,
      matchActionRequest: { ...turn, action },
    });
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
  };

  const renderBanner = (): ReactNode => {
    if (isOffline || !isSocketConnected) {
      return (
        <TableBanner
          icon={RefreshCw}
          color="info"
          message="Reconnecting… Keep the app open."
        />
      );
    }
    return opponentForfeitsAt === null ? null : (
      <OpponentDisconnectedBanner forfeitsAt={opponentForfeitsAt} />
    );
  };

  return (
    <HeadsUpTable
      view={view}
      viewer={viewer}
      opponent={opponent}
      timeOffsetMs={serverTimeOffsetMs}
      turnTimer={
        turnDeadlineAt === null
          ? null
          : {
              deadlineMs: Date.parse(turnDeadlineAt),
              durationMs: TURN_TIMEOUT_MS,
            }
      }
      banner={renderBanner()}
      isSubmitting={isSubmitting}
      // One failed request is not enough, because the turn timer leaves little time for a retry.
      isOffline={isOffline && !isSocketConnected}
      resultView={
        outcome && <LiveMatchResult match={match} outcome={outcome} />
      }
      onAction={handleAction}
      onLeave={navigation.goBack}
    />
  );
}
