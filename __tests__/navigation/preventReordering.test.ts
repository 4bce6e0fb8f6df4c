import { CommonActions, StackRouter } from '@react-navigation/native';
import { preventReordering } from '../../src/navigation/preventReordering';

const OPTIONS = {
  routeNames: ['Home', 'League', 'Chat'],
  routeParamList: {},
  routeGetIdList: { League: route => route.params.leagueId },
};

/** The stack's route names after opening `leagueId` from the chat of the league "first". */
function navigateToLeague(leagueId: string) {
  const router = StackRouter({});
  const routes = [
    { name: 'Home' },
    { name: 'League', params: { leagueId: 'first' } },
    { name: 'Chat' },
  ];
  const nextState = preventReordering(router).getStateForAction(
    router.getRehydratedState({ routes }, OPTIONS),
    CommonActions.navigate('League', { leagueId }),
    OPTIONS,
  );
  return nextState?.routes.map(route => route.name);
}

it('pops back to a screen that is already in the stack', () => {
  expect(navigateToLeague('first')).toEqual(['Home', 'League']);
});

it('pushes a screen with another id', () => {
  expect(navigateToLeague('second')).toEqual([
    'Home',
    'League',
    'Chat',
    'League',
  ]);
});
