import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServices } from '../../services/ServicesContext';
import { getErrorMessage } from '../../store/api/apiError';
import {
  useAcceptChallengeMutation,
  useDeclineChallengeMutation,
  useListChallengesQuery,
} from '../../store/api/challengeEndpoints';
import { showErrorToast } from '../../utils/toasts';
import ActionButton from '../Button/ActionButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import Sheet from '../Sheet/Sheet';
import SheetFooter from '../Sheet/SheetFooter';
import ChallengeCard from './ChallengeCard';
import MatchRules from './MatchRules';

/** Shows the oldest pending challenge to the viewer. Closing the sheet declines it. */
export default function IncomingChallengeSheet(): ReactNode {
  const { id: viewerId } = useAccount();
  const { haptics } = useServices();
  const isOffline = useIsOffline();
  const { data: challenges = [] } = useListChallengesQuery();
  const [acceptChallenge, { isLoading: isAccepting }] =
    useAcceptChallengeMutation();
  const [declineChallenge] = useDeclineChallengeMutation();
  // The sheet must close even when the decline cannot be sent. The challenge then expires.
  const [declinedIds, setDeclinedIds] = useState<string[]>([]);

  const challenge = challenges.find(
    ({ id, opponent }) => opponent.id === viewerId && !declinedIds.includes(id),
  );
  const challengeId = challenge?.id;

  useEffect(() => {
    if (challengeId) {
      haptics.trigger('warning');
    }
  }, [haptics, challengeId]);

  const handleAccept = async (id: string): Promise<void> => {
    const { error } = await acceptChallenge({ challengeId: id });
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
  };

  const handleDecline = (): void => {
    if (challengeId) {
      setDeclinedIds([...declinedIds, challengeId]);
      declineChallenge({ challengeId });
    }
  };

  return (
    <Sheet
      isOpen={challenge !== undefined}
      title={challenge && `${challenge.challenger.displayName} challenges you`}
      subtitle="Heads-up hold’em, starting as soon as you accept."
      canDragToClose={false}
      hasCloseButton={false}
      onClose={handleDecline}
    >
      {challenge && (
        <>
          <ChallengeCard challenge={challenge} canOpenProfiles={false} />
          <MatchRules />
          <SheetFooter>
            <ConnectionHint action="Accepting" />
            <View className="flex-row gap-3">
              <ActionButton
                label="Decline"
                variant="secondary"
                isDisabled={isAccepting}
                className="flex-1"
                onPress={handleDecline}
              />
              <ActionButton
                label="Accept"
                isDisabled={isOffline}
                isSubmitting={isAccepting}
                className="flex-1"
                onPress={() => handleAccept(challenge.id)}
              />
            </View>
          </SheetFooter>
        </>
      )}
    </Sheet>
  );
}
