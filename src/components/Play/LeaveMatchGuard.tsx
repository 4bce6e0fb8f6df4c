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
  /** `closeScreen` completes the navigation that the guard stopped. */
  onLeave(closeScreen: () => void): void;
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

  const closeScreen = (): void => {
    setExitAction(null);
    if (exitAction !== null) {
      navigation.dispatch(exitAction);
    }
  };

  return (
    <ConfirmSheet
      isOpen={isMatchInProgress && exitAction !== null}
      title="Leave the match?"
      confirmLabel="Leave"
      cancelLabel="Keep playing"
      onConfirm={() => onLeave(closeScreen)}
      onClose={() => setExitAction(null)}
      {...sheetProps}
    />
  );
}
