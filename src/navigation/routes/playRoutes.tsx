import type { BotDials, BotStyleId, HandView } from '@homefelt/domain';
import ChallengeFriendScreen from '../../screens/Play/ChallengeFriendScreen';
import HandReviewScreen from '../../screens/Play/HandReviewScreen';
import Head2HeadScreen from '../../screens/Play/Head2HeadScreen';
import LiveMatchScreen from '../../screens/Play/LiveMatchScreen';
import SentChallengeScreen from '../../screens/Play/SentChallengeScreen';
import TrainingMatchScreen from '../../screens/Play/TrainingMatchScreen';
import { RootStack } from '../rootStack';

export type TrainingOpponent =
  | { kind: 'style'; styleId: BotStyleId }
  | { kind: 'custom'; name: string; dials: BotDials }
  | { kind: 'antiMirror' };

export type PlayParamList = {
  ChallengeFriend: undefined;
  SentChallenge: { challengeId: string };
  Head2Head: undefined;
  LiveMatch: { matchId: string };
  TrainingMatch: { opponent: TrainingOpponent };
  HandReview: { hands: readonly HandView[]; opponentName: string };
};

export const playPaths = { Head2Head: 'head2head' };

/** Dragging the bet slider from the left edge must not start a back swipe. */
const TABLE_OPTIONS = { gestureEnabled: false, animation: 'fade' } as const;

export const playRoutes = (
  <RootStack.Group>
    <RootStack.Screen
      name="ChallengeFriend"
      component={ChallengeFriendScreen}
    />
    <RootStack.Screen name="SentChallenge" component={SentChallengeScreen} />
    <RootStack.Screen name="Head2Head" component={Head2HeadScreen} />
    <RootStack.Screen
      name="LiveMatch"
      component={LiveMatchScreen}
      options={TABLE_OPTIONS}
    />
    <RootStack.Screen
      name="TrainingMatch"
      component={TrainingMatchScreen}
      options={TABLE_OPTIONS}
    />
    <RootStack.Screen name="HandReview" component={HandReviewScreen} />
  </RootStack.Group>
);
