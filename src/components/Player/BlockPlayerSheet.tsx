import type { ReactNode } from 'react';
import { useBlockPlayerMutation } from '../../store/api/blockEndpoints';
import { showSuccessToast } from '../../utils/toasts';
import MutationConfirmSheet from '../Sheet/MutationConfirmSheet';

interface BlockPlayerSheetProps {
  /** Null closes the sheet. */
  player: { id: string; displayName: string } | null;
  onClose(): void;
}

export default function BlockPlayerSheet({
  player,
  onClose,
}: BlockPlayerSheetProps): ReactNode {
  const [blockPlayer] = useBlockPlayerMutation();

  return (
    <MutationConfirmSheet
      isOpen={player !== null}
      title={`Block ${player?.displayName}?`}
      message="This ends any friendship, hides their messages and posts, and stops their requests and challenges. They aren’t told, and standings don’t change."
      confirmLabel="Block"
      runMutation={async () =>
        player ? blockPlayer({ userId: player.id }) : {}
      }
      onSuccess={() => showSuccessToast(`${player?.displayName} is blocked`)}
      onClose={onClose}
    />
  );
}
