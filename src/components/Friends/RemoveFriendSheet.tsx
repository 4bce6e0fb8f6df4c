import type { ReactNode } from 'react';
import { useRemoveFriendMutation } from '../../store/api/friendEndpoints';
import type { RelatedPlayer } from '../../store/api/generated/friends';
import { showSuccessToast } from '../../utils/toasts';
import MutationConfirmSheet from '../Sheet/MutationConfirmSheet';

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
  const [removeFriend] = useRemoveFriendMutation();

  return (
    <MutationConfirmSheet
      isOpen={isOpen}
      title={`Remove ${friend.displayName}?`}
      message="You’ll no longer share friends-only stats, challenges or mirrors."
      confirmLabel="Remove friend"
      runMutation={() => removeFriend({ userId: friend.id })}
      onSuccess={() => showSuccessToast('Friend removed')}
      onClose={onClose}
    />
  );
}
