import type { ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import { useStartMirrorMatchMutation } from '../../store/api/matchEndpoints';
import { showErrorToast } from '../../utils/toasts';
import ActionButton, { type ActionButtonProps } from '../Button/ActionButton';

interface MirrorMatchButtonProps extends Omit<ActionButtonProps, 'onPress'> {
  ownerId: string;
}

/** Starts a match against the mirror of `ownerId`. `useOpenCurrentMatch` then opens it. */
export default function MirrorMatchButton({
  ownerId,
  ...buttonProps
}: MirrorMatchButtonProps): ReactNode {
  const isOffline = useIsOffline();
  const [startMirrorMatch, { isLoading }] = useStartMirrorMatchMutation();

  const handlePress = async (): Promise<void> => {
    const { error } = await startMirrorMatch({
      mirrorMatchRequest: { id: createUuid(), ownerId },
    });
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
  };

  return (
    <ActionButton
      isDisabled={isOffline}
      isSubmitting={isLoading}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
