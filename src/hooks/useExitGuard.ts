import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface ExitGuard {
  isConfirming: boolean;
  /** Completes the blocked navigation. */
  confirmExit(): void;
  cancelExit(): void;
}

/**
 * While `isActive`, blocks each button, gesture or link that would close the current screen.
 * Any screens above it close, so that the user sees what the confirmation is about.
 * With `onBack`, going back calls it instead of asking for a confirmation.
 */
export function useExitGuard(
  isActive: boolean,
  onBack?: () => void,
): ExitGuard {
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isActive, ({ data }) => {
    if (onBack && BACK_ACTION_TYPES.includes(data.action.type)) {
      onBack();
      return;
    }
    setBlockedAction(data.action);
    if (!navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    }
  });

  const confirmExit = (): void => {
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  };

  return {
    isConfirming: isActive && blockedAction !== null,
    confirmExit,
    cancelExit: () => setBlockedAction(null),
  };
}
