import {
  getHandHistory,
  getSeatView,
  UNTRAINED_MIRROR_PROFILE,
} from '@homefelt/domain';
import { useMemo, type ReactNode } from 'react';
import ActionButton from '../../components/Button/ActionButton';
import AttackedHabitList from '../../components/Mirror/AttackedHabitList';
import LeaveMatchGuard from '../../components/Play/LeaveMatchGuard';
import { summarizeOutcome } from '../../components/Play/matchOutcome';
import MatchResultView from '../../components/Play/MatchResultView';
import MatchStats from '../../components/Play/MatchStats';
import { useViewerPlayer } from '../../components/Play/useViewerPlayer';
import HeadsUpTable from '../../components/Table/HeadsUpTable';
import SectionHeading from '../../components/Text/SectionHeading';
import type { ScreenProps } from '../../navigation/rootStack';
import { useGetMyMirrorQuery } from '../../store/api/mirrorEndpoints';
import { createBotPolicy, getBotPlayer } from './trainingOpponent';
import { VIEWER_SEAT_INDEX } from './trainingState';
import { useTrainingMatch } from './useTrainingMatch';
import { useTrainingUpload } from './useTrainingUpload';

export default function TrainingMatchScreen({
  navigation,
  route,
}: ScreenProps<'TrainingMatch'>): ReactNode {
  const { opponent } = route.params;
  const isAntiMirror = opponent.kind === 'antiMirror';
  const viewer = useViewerPlayer();
  const bot = getBotPlayer(opponent);
  const { data: mirrorProfile = UNTRAINED_MIRROR_PROFILE } =
    useGetMyMirrorQuery(undefined, { skip: !isAntiMirror });
  const { state, submitAction } = useTrainingMatch(
    createBotPolicy(opponent, mirrorProfile),
  );
  const submitUpload = useTrainingUpload(state);
  const { match } = state;
  const view = useMemo(() => getSeatView(match, VIEWER_SEAT_INDEX), [match]);

  const handleLeave = (closeScreen: () => void): void => {
    submitUpload();
    closeScreen();
  };

  const resultView = match.result && (
    <MatchResultView
      outcome={summarizeOutcome(match.result, VIEWER_SEAT_INDEX, bot.name)}
      opponent={bot}
      rematchButton={
        <ActionButton
          label="Rematch"
          onPress={() => navigation.replace('TrainingMatch', { opponent })}
        />
      }
    >
      {isAntiMirror && (
        <>
          <AttackedHabitList habits={state.attackedHabits} />
          <SectionHeading title="This match" />
        </>
      )}
      <MatchStats
        hands={getHandHistory(match, VIEWER_SEAT_INDEX)}
        opponentName={bot.name}
      />
    </MatchResultView>
  );

  return (
    <>
      <HeadsUpTable
        view={view}
        viewer={viewer}
        opponent={bot}
        resultView={resultView}
        onAction={submitAction}
        onLeave={navigation.goBack}
      />
      <LeaveMatchGuard
        isMatchInProgress={match.result === null}
        message="The match ends here. The hands you played still train your mirror."
        onLeave={handleLeave}
      />
    </>
  );
}
