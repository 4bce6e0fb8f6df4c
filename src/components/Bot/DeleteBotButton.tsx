import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useDeleteBotMutation } from '../../store/api/botEndpoints';
import type { SavedBot } from '../../store/api/generated/bots';
import IconButton from '../Button/IconButton';
import MutationConfirmSheet from '../Sheet/MutationConfirmSheet';

interface DeleteBotButtonProps {
  bot: SavedBot;
  onDeleted(): void;
}

export default function DeleteBotButton({
  bot,
  onDeleted,
}: DeleteBotButtonProps): ReactNode {
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteBot] = useDeleteBotMutation();

  return (
    <>
      <IconButton
        icon={Trash}
        label="Delete bot"
        color="loss"
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <MutationConfirmSheet
        isOpen={isConfirming}
        title={`Delete ${bot.name}?`}
        message="This can’t be undone. Hands you played against it still count for your mirror."
        confirmLabel="Delete"
        runMutation={() => deleteBot({ botId: bot.id })}
        onSuccess={onDeleted}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
