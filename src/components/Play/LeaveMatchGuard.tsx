import type { ReactNode } from 'react';
import { useExitGuard } from '../../hooks/useExitGuard';
import ConfirmSheet from '../Sheet/ConfirmSheet';

interface LeaveMatchGuardProps {
  isMatchInProgress: boolean;
  /** Names the consequence. */
  message: string;
  isSubmitting?: boolean;
  /** `closeScreen` completes the navigation that the guard stopped. */
  onLeave(closeScreen: () => void): void;
}

/** Asks before any button or gesture closes the screen of a match in progress. */
export default function LeaveMatchGuard({
  isMatchInProgress,
  onLeave,
  ...sheetProps
}: LeaveMatchGuardProps): ReactNode {
  const { isConfirming, confirmExit, cancelExit } =
    useExitGuard(isMatchInProgress);

  return (
    <ConfirmSheet
      isOpen={isConfirming}
      title="Leave the match?"
      confirmLabel="Leave"
      cancelLabel="Keep playing"
      onConfirm={() => onLeave(confirmExit)}
      onClose={cancelExit}
      {...sheetProps}
    />
  );
}
