import type { ReactNode } from 'react';
import { getErrorMessage } from '../../store/api/apiError';
import { useBlockPlayerMutation } from '../../store/api/blockEndpoints';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';
import ConfirmSheet from '../Sheet/ConfirmSheet';

interface BlockTarget {
  id: string;
  displayName: string;
}

interface BlockPlayerSheetProps {
  /** Null closes the sheet. */
  player: BlockTarget | null;
  onClose(): void;
}

export default function BlockPlayerSheet({
  player,
  onClose,
}: BlockPlayerSheetProps): ReactNode {
  const [blockPlayer, { isLoading }] = useBlockPlayerMutation();

  const handleBlock = async ({
    id,
    displayName,
  }: BlockTarget): Promise<void> => {
    const { error } = await blockPlayer({ userId: id });
    if (error) {
      showErrorToast(getErrorMessage(error));
      return;
    }
    showSuccessToast(`${displayName} is blocked`);
    onClose();
  };

  return (
    <ConfirmSheet
      isOpen={player !== null}
      title={`Block ${player?.displayName}?`}
      message="This ends any friendship, hides their messages and posts, and stops their requests and challenges. Standings don’t change, and they aren’t told."
      confirmLabel="Block"
      isSubmitting={isLoading}
      onConfirm={() => player && handleBlock(player)}
      onClose={onClose}
    />
  );
}
