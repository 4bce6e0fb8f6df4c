import type {
  NavigationAction,
  NavigationState,
  Router,
} from '@react-navigation/native';

function getOpenedRouteName({
  type,
  payload,
}: NavigationAction): string | null {
  const opensScreen = type === 'NAVIGATE' || type === 'PUSH';
  return opensScreen && payload && 'name' in payload
    ? String(payload.name)
    : null;
}

/**
 * Opening a screen whose `getId` is already in the stack goes back to that screen.
 * The default moves it to the top, after which react-native-screens can drop every touch:
 * https://github.com/software-mansion/react-native-screens/issues/4382
 */
export function preventScreenReordering<
  State extends NavigationState,
  Action extends NavigationAction,
>(router: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const routeName = getOpenedRouteName(action);
      if (routeName === null || !options.routeGetIdList[routeName]) {
        return router.getStateForAction(state, action, options);
      }
      const payload = { ...action.payload, pop: true };
      return router.getStateForAction(
        state,
        { ...action, type: 'NAVIGATE', payload },
        options,
      );
    },
  };
}
