import type { ReactNode } from 'react';
import { getErrorMessage } from '../../store/api/apiError';
import { useRemoveFriendMutation } from '../../store/api/friendEndpoints';
import type { RelatedPlayer } from '../../store/api/generated/friends';
import { showErrorToast } from '../../utils/toasts';
import ConfirmSheet from '../Sheet/ConfirmSheet';

interface RemoveFriendSheetProps {
  friend: RelatedPlayer;
  isOpen: boolean;
  onClose(): void;
}

export default function RemoveFriendSheet({
  friend,
  isOpen,
  onClose,
}: RemoveFriendSheetProps): ReactNode {
  const [removeFriend, { isLoading }] = useRemoveFriendMutation();

  const handleRemove = async (): Promise<void> => {
    const { error } = await removeFriend({ userId: friend.id });
    if (error) {
      showErrorToast(getErrorMessage(error));
      return;
    }
    onClose();
  };

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={`Remove ${friend.displayName}?`}
      message="You’ll no longer see each other’s friends-only stats, challenge each other or play each other’s mirrors."
      confirmLabel="Remove friend"
      isSubmitting={isLoading}
      onConfirm={handleRemove}
      onClose={onClose}
    />
  );
}
