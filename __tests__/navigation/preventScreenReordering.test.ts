import {
  CommonActions,
  StackActions,
  StackRouter,
} from '@react-navigation/native';
import { preventScreenReordering } from '../../src/navigation/preventScreenReordering';

const routerOptions = {
  routeNames: ['Home', 'League', 'Chat'],
  routeParamList: {},
  routeGetIdList: { League: ({ params }) => params.id },
};

/** Applies `action` to the stack Home, League "first", Chat. */
function listRouteNamesAfter(action) {
  const stackRouter = StackRouter({});
  const state = stackRouter.getRehydratedState(
    {
      routes: [
        { name: 'Home' },
        { name: 'League', params: { id: 'first' } },
        { name: 'Chat' },
      ],
    },
    routerOptions,
  );
  return preventScreenReordering(stackRouter)
    .getStateForAction(state, action, routerOptions)
    .routes.map(route => route.name);
}

it.each([
  CommonActions.navigate('League', { id: 'first' }),
  StackActions.push('League', { id: 'first' }),
])('goes back to an open screen on $type', action => {
  expect(listRouteNamesAfter(action)).toEqual(['Home', 'League']);
});

it('pushes a screen with a new id', () => {
  const action = CommonActions.navigate('League', { id: 'second' });

  expect(listRouteNamesAfter(action)).toEqual([
    'Home',
    'League',
    'Chat',
    'League',
  ]);
});
