import type { ReactNode } from 'react';
import { useExitGuard } from '../../hooks/useExitGuard';
import ConfirmSheet from './ConfirmSheet';

interface DiscardGuardProps {
  /** Must be false by the time a successful save leaves the screen. */
  hasUnsavedChanges: boolean;
  message?: string;
}

/** Asks before a back button or gesture leaves a screen with unsaved input. */
export default function DiscardGuard({
  hasUnsavedChanges,
  message = 'What you entered here won’t be saved.',
}: DiscardGuardProps): ReactNode {
  const { isConfirming, confirmExit, cancelExit } =
    useExitGuard(hasUnsavedChanges);

  return (
    <ConfirmSheet
      isOpen={isConfirming}
      title="Discard changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={confirmExit}
      onClose={cancelExit}
    />
  );
}
