import ScanFace from 'lucide-react-native/icons/scan-face';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import { useCancelChallengeMutation } from '../../store/api/challengeEndpoints';
import type { Challenge } from '../../store/api/generated/challenges';
import { showErrorToast } from '../../utils/toasts';
import ActionButton from '../Button/ActionButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import ChallengeButton from './ChallengeButton';
import MirrorMatchButton from './MirrorMatchButton';

/** Cancels a pending `challenge`, or offers another match once it has closed. */
export default function SentChallengeActions({
  challenge: { id, status, opponent },
}: {
  challenge: Challenge;
}): ReactNode {
  const isOffline = useIsOffline();
  const [cancelChallenge, { isLoading }] = useCancelChallengeMutation();

  const handleCancel = async (): Promise<void> => {
    const { error } = await cancelChallenge({ challengeId: id });
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
  };

  if (status === 'pending') {
    return (
      <>
        <ConnectionHint action="Canceling" />
        <ActionButton
          label="Cancel challenge"
          variant="secondary"
          isDisabled={isOffline}
          isSubmitting={isLoading}
          onPress={handleCancel}
        />
      </>
    );
  }
  return (
    <>
      <ConnectionHint action="Playing a friend" />
      <MirrorMatchButton
        ownerId={opponent.id}
        label="Play their mirror"
        icon={ScanFace}
        variant="secondary"
      />
      <ChallengeButton
        opponentId={opponent.id}
        label="Challenge again"
        icon={Swords}
        transition="replace"
      />
    </>
  );
}
