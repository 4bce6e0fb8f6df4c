import type { ReactNode } from 'react';
import { useExitGuard } from '../../hooks/useExitGuard';
import ConfirmSheet from './ConfirmSheet';

interface DiscardGuardProps {
  /** Must be false by the time a successful save leaves the screen. */
  hasUnsavedChanges: boolean;
  message?: string;
  /** Replaces the question for a back button or gesture. A link still asks. */
  onBack?(): void;
}

/** Asks before a back button, gesture or link leaves a screen with unsaved input. */
export default function DiscardGuard({
  hasUnsavedChanges,
  message = 'What you entered here won’t be saved.',
  onBack,
}: DiscardGuardProps): ReactNode {
  const { isConfirming, confirmExit, cancelExit } = useExitGuard(
    hasUnsavedChanges,
    onBack,
  );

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
