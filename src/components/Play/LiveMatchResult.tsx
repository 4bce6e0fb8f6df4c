import type { ReactNode } from 'react';
import type {
  LiveMatch,
  MatchOutcome,
} from '../../store/api/generated/matches';
import { useListMatchHandsQuery } from '../../store/api/matchEndpoints';
import ConnectionHint from '../Feedback/ConnectionHint';
import SectionQueryView from '../Feedback/SectionQueryView';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import SkeletonRows from '../Feedback/SkeletonRows';
import ChallengeButton from './ChallengeButton';
import { summarizeOutcome } from './matchOutcome';
import { getLiveOpponent } from './matchPlayers';
import MatchResultView from './MatchResultView';
import MatchStats from './MatchStats';
import MirrorMatchButton from './MirrorMatchButton';

interface LiveMatchResultProps {
  match: LiveMatch;
  outcome: MatchOutcome;
}

export default function LiveMatchResult({
  match,
  outcome,
}: LiveMatchResultProps): ReactNode {
  const handsQuery = useListMatchHandsQuery({ matchId: match.id });
  const opponent = getLiveOpponent(match);

  const rematchButton =
    match.kind === 'challenge' ? (
      <ChallengeButton
        label="Rematch"
        opponentId={match.opponent.id}
        transition="replace"
      />
    ) : (
      <MirrorMatchButton label="Rematch" ownerId={match.opponent.id} />
    );

  return (
    <MatchResultView
      outcome={summarizeOutcome(
        outcome,
        match.view.hand.seatIndex,
        opponent.name,
      )}
      opponent={opponent}
      rematchButton={rematchButton}
      rematchHint={<ConnectionHint action="A rematch" />}
    >
      <SectionQueryView
        query={handsQuery}
        errorMessage="Couldn’t load the hands."
        skeleton={
          <>
            <SkeletonBlock height={66} />
            <SkeletonBlock height={147} />
            <SkeletonRows rowCount={2} />
          </>
        }
      >
        {hands => <MatchStats hands={hands} opponentName={opponent.name} />}
      </SectionQueryView>
    </MatchResultView>
  );
}
