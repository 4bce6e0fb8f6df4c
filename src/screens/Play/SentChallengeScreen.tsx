import ScanFace from 'lucide-react-native/icons/scan-face';
import Swords from 'lucide-react-native/icons/swords';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import CardFan from '../../components/Artwork/CardFan';
import ActionButton from '../../components/Button/ActionButton';
import CenteredMessage from '../../components/Feedback/CenteredMessage';
import ConnectionHint from '../../components/Feedback/ConnectionHint';
import QueryView from '../../components/Feedback/QueryView';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import ChallengeButton from '../../components/Play/ChallengeButton';
import ChallengeCard from '../../components/Play/ChallengeCard';
import MirrorMatchButton from '../../components/Play/MirrorMatchButton';
import type { ScreenProps } from '../../navigation/rootStack';
import { getErrorMessage } from '../../store/api/apiError';
import {
  useCancelChallengeMutation,
  useGetChallengeQuery,
} from '../../store/api/challengeEndpoints';
import { showErrorToast } from '../../utils/toasts';
import { describeChallengeStatus } from './challengeStatus';
import { useKeepAwake } from './useKeepAwake';

const FACE_DOWN_CARDS = [null, null, null, null];

export default function SentChallengeScreen({
  navigation,
  route,
}: ScreenProps<'SentChallenge'>): ReactNode {
  const { challengeId } = route.params;
  const challengeQuery = useGetChallengeQuery({ challengeId });
  const [cancelChallenge, { isLoading: isCancelling }] =
    useCancelChallengeMutation();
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

  const handleCancel = async (): Promise<void> => {
    const { error } = await cancelChallenge({ challengeId });
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
  };

  const renderFooter = (): ReactNode => {
    const challenge = challengeQuery.data;
    if (challenge === undefined || challenge.status === 'accepted') {
      return null;
    }
    if (isPending) {
      return (
        <ActionButton
          label="Cancel challenge"
          variant="secondary"
          isSubmitting={isCancelling}
          onPress={handleCancel}
        />
      );
    }
    return (
      <>
        <ConnectionHint action="Playing a friend" />
        <MirrorMatchButton
          ownerId={challenge.opponent.id}
          label="Play their mirror"
          icon={ScanFace}
          variant="secondary"
        />
        <ChallengeButton
          opponentId={challenge.opponent.id}
          label="Challenge again"
          icon={Swords}
          transition="replace"
        />
      </>
    );
  };

  return (
    <ScreenLayout
      header={<ScreenHeader title="Challenge" />}
      footer={renderFooter()}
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
