import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import ConfirmSheet from '../Sheet/ConfirmSheet';

interface LeaveMatchGuardProps {
  isMatchInProgress: boolean;
  /** Names the consequence. */
  message: string;
  isSubmitting?: boolean;
  error?: string;
  /** The screen closes if it resolves to true. */
  onLeave(): boolean | Promise<boolean>;
}

/** Asks before any button or gesture closes the screen of a match in progress. */
export default function LeaveMatchGuard({
  isMatchInProgress,
  onLeave,
  ...sheetProps
}: LeaveMatchGuardProps): ReactNode {
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isMatchInProgress, ({ data }) => setExitAction(data.action));

  const handleConfirm = async (): Promise<void> => {
    if (exitAction !== null && (await onLeave())) {
      setExitAction(null);
      navigation.dispatch(exitAction);
    }
  };

  return (
    <ConfirmSheet
      isOpen={isMatchInProgress && exitAction !== null}
      title="Leave the match?"
      confirmLabel="Leave"
      cancelLabel="Keep playing"
      onConfirm={handleConfirm}
      onClose={() => setExitAction(null)}
      {...sheetProps}
    />
  );
}
