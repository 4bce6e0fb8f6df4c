import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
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
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );

  const handleDiscard = (): void => {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  };

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title="Discard changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={handleDiscard}
      onClose={() => setBlockedAction(null)}
    />
  );
}
