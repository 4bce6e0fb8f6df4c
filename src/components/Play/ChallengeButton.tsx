import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import { useCreateChallengeMutation } from '../../store/api/challengeEndpoints';
import { showErrorToast } from '../../utils/toasts';
import ActionButton, { type ActionButtonProps } from '../Button/ActionButton';

interface ChallengeButtonProps extends Omit<ActionButtonProps, 'onPress'> {
  opponentId: string;
  /** Whether the waiting screen covers the current screen or replaces it. */
  transition?: 'push' | 'replace';
}

export default function ChallengeButton({
  opponentId,
  transition = 'push',
  isDisabled = false,
  ...buttonProps
}: ChallengeButtonProps): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [createChallenge, { isLoading }] = useCreateChallengeMutation();

  const handlePress = async (): Promise<void> => {
    const { data: challenge, error } = await createChallenge({
      challengeRequest: { id: createUuid(), opponentId },
    });
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
    // A crossed challenge is accepted at once, and `useOpenCurrentMatch` opens its match.
    if (challenge?.status === 'pending') {
      // `replace` acts on the top screen, which may have changed during the request.
      const actionName = navigation.isFocused() ? transition : 'push';
      navigation.dispatch(
        StackActions[actionName]('SentChallenge', {
          challengeId: challenge.id,
        }),
      );
    }
  };

  return (
    <ActionButton
      isDisabled={isDisabled || isOffline}
      isSubmitting={isLoading}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
