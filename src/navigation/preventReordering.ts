import type {
  NavigationAction,
  NavigationState,
  Router,
} from '@react-navigation/native';

/**
 * Navigating to a route whose `getId` matches one lower in the stack moves that route to the top.
 * react-native-screens cannot reorder screens: it crashes or stops delivering touches. This
 * override pops back to the route instead.
 */
export function preventReordering<
  State extends NavigationState,
  Action extends NavigationAction,
>(
  router: Router<State, Action>,
): Pick<Router<State, Action>, 'getStateForAction'> {
  return {
    getStateForAction(state, action, options) {
      const nextState = router.getStateForAction(state, action, options);
      if (nextState?.stale !== false) {
        return nextState;
      }
      const topRoute = nextState.routes[nextState.index];
      const index = state.routes.findIndex(({ key }) => key === topRoute.key);
      const hasMovedUp = index !== -1 && index < nextState.index;
      if (!hasMovedUp) {
        return nextState;
      }
      const routes = [...state.routes.slice(0, index), topRoute];
      return { ...nextState, index, routes };
    },
  };
}
