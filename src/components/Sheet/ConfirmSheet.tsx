import type { ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import ActionButton from '../Button/ActionButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import ErrorText from '../Text/ErrorText';
import Sheet from './Sheet';
import SheetFooter from './SheetFooter';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** While offline, disables the confirm button and says why. */
  requiresConnection?: boolean;
  isSubmitting?: boolean;
  /** Why the last attempt failed. */
  error?: string;
  /** The sheet stays open until the caller clears `isOpen`. */
  onConfirm(): void;
  onClose(): void;
  /** Rendered above the buttons. */
  children?: ReactNode;
}

export default function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  requiresConnection = false,
  isSubmitting,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      subtitle={message}
      hasCloseButton={false}
      onClose={onClose}
    >
      {children}
      <SheetFooter>
        <ErrorText message={error} className="text-center" />
        {requiresConnection && <ConnectionHint action="This" />}
        <ActionButton
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isDisabled={requiresConnection && isOffline}
          isSubmitting={isSubmitting}
          onPress={onConfirm}
        />
        <ActionButton
          label={cancelLabel}
          variant="secondary"
          isDisabled={isSubmitting}
          onPress={onClose}
        />
      </SheetFooter>
    </Sheet>
  );
}
