import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

interface ExitGuard {
  isConfirming: boolean;
  /** Completes the blocked navigation. */
  confirmExit(): void;
  cancelExit(): void;
}

/**
 * While `isActive`, blocks each button, gesture or link that would close the current screen.
 * Any screens above it close, so that the user sees what the confirmation is about.
 */
export function useExitGuard(isActive: boolean): ExitGuard {
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isActive, ({ data }) => {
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
