import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { getErrorMessage } from '../../store/api/apiError';
import { useDeleteBotMutation } from '../../store/api/botEndpoints';
import type { SavedBot } from '../../store/api/generated/bots';
import IconButton from '../Button/IconButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import ConfirmSheet from '../Sheet/ConfirmSheet';

interface DeleteBotButtonProps {
  bot: SavedBot;
  onDeleted(): void;
}

export default function DeleteBotButton({
  bot,
  onDeleted,
}: DeleteBotButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteBot, { isLoading, error, reset }] = useDeleteBotMutation();

  const handleClose = (): void => {
    setIsConfirming(false);
    reset();
  };

  const handleConfirm = async (): Promise<void> => {
    const result = await deleteBot({ botId: bot.id });
    if (!result.error) {
      setIsConfirming(false);
      onDeleted();
    }
  };

  return (
    <>
      <IconButton
        icon={Trash}
        label="Delete bot"
        color="loss"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={`Delete ${bot.name}?`}
        message="Its dials are gone for good. Hands you played against it still count for your mirror."
        confirmLabel="Delete"
        isSubmitting={isLoading}
        error={error ? getErrorMessage(error) : undefined}
        onConfirm={handleConfirm}
        onClose={handleClose}
      >
        <ConnectionHint action="Deleting a bot" />
      </ConfirmSheet>
    </>
  );
}
