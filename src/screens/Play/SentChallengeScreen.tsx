import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import CardFan from '../../components/Artwork/CardFan';
import CenteredMessage from '../../components/Feedback/CenteredMessage';
import QueryView from '../../components/Feedback/QueryView';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import ChallengeCard from '../../components/Play/ChallengeCard';
import SentChallengeActions from '../../components/Play/SentChallengeActions';
import type { ScreenProps } from '../../navigation/rootStack';
import {
  useCancelChallengeMutation,
  useGetChallengeQuery,
} from '../../store/api/challengeEndpoints';
import { describeChallengeStatus } from './challengeStatus';
import { useKeepAwake } from './useKeepAwake';

const FACE_DOWN_CARDS = [null, null, null, null];

export default function SentChallengeScreen({
  navigation,
  route,
}: ScreenProps<'SentChallenge'>): ReactNode {
  const { challengeId } = route.params;
  const challengeQuery = useGetChallengeQuery({ challengeId });
  const [cancelChallenge] = useCancelChallengeMutation();
  const isPending = challengeQuery.data?.status === 'pending';

  useKeepAwake(isPending);

  useEffect(() => {
    if (isPending) {
      return navigation.addListener(
        'beforeRemove',
        () => void cancelChallenge({ challengeId }),
      );
    }
  }, [navigation, isPending, cancelChallenge, challengeId]);

  return (
    <ScreenLayout
      header={<ScreenHeader title="Challenge" />}
      footer={
        challengeQuery.data &&
        challengeQuery.data.status !== 'accepted' && (
          <SentChallengeActions challenge={challengeQuery.data} />
        )
      }
    >
      <QueryView
        query={challengeQuery}
        errorTitle="Couldn’t load the challenge"
        skeleton={<SkeletonBlock height={128} />}
      >
        {challenge => (
          <ScreenScrollView>
            <CenteredMessage
              artwork={
                <View className="self-stretch">
                  <View className="-mb-6 items-center">
                    <CardFan
                      cards={FACE_DOWN_CARDS}
                      cardWidth={60}
                      spreadDegrees={13}
                      overlapRatio={0.3}
                    />
                  </View>
                  <ChallengeCard
                    challenge={challenge}
                    canOpenProfiles={!isPending}
                  />
                </View>
              }
              {...describeChallengeStatus(challenge)}
            />
          </ScreenScrollView>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
