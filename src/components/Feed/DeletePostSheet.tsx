import type { ReactNode } from 'react';
import { getErrorMessage } from '../../store/api/apiError';
import { useDeleteFeedPostMutation } from '../../store/api/feedEndpoints';
import { showSuccessToast } from '../../utils/toasts';
import ConnectionHint from '../Feedback/ConnectionHint';
import ConfirmSheet from '../Sheet/ConfirmSheet';

interface DeletePostSheetProps {
  /** Null closes the sheet. */
  postId: string | null;
  onClose(): void;
}

export default function DeletePostSheet({
  postId,
  onClose,
}: DeletePostSheetProps): ReactNode {
  const [deletePost, { isLoading, error, reset }] = useDeleteFeedPostMutation();

  const handleClose = (): void => {
    reset();
    onClose();
  };

  const handleConfirm = async (): Promise<void> => {
    if (postId === null) {
      return;
    }
    const result = await deletePost({ postId });
    if (!result.error) {
      handleClose();
      showSuccessToast('Post deleted');
    }
  };

  return (
    <ConfirmSheet
      isOpen={postId !== null}
      title="Delete this post?"
      message="It disappears from everyone’s feed. Your results and badges stay as they are."
      confirmLabel="Delete"
      isSubmitting={isLoading}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={handleConfirm}
      onClose={handleClose}
    >
      <ConnectionHint action="Deleting" />
    </ConfirmSheet>
  );
}
