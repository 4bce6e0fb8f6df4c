import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync } from '@testing-library/react-native';
import { Button } from 'react-native';
import { useExitGuard } from '../../src/hooks/useExitGuard';
import { pressButton } from '../support/pressButton';

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

function GuardedScreen() {
  const { isConfirming, confirmExit, cancelExit } = useExitGuard(true);
  return (
    isConfirming && (
      <>
        <Button title="Confirm" onPress={confirmExit} />
        <Button title="Cancel" onPress={cancelExit} />
      </>
    )
  );
}

describe.each([[['Home', 'Guarded']], [['Home', 'Guarded', 'Top']]])(
  'an exit to Home from the stack %j',
  routeNames => {
    it.each([
      { button: 'Confirm', expectedRouteName: 'Home' },
      { button: 'Cancel', expectedRouteName: 'Guarded' },
    ])(
      'ends on $expectedRouteName after $button',
      async ({ button, expectedRouteName }) => {
        const navigationRef = createNavigationContainerRef();
        await renderAsync(
          <NavigationContainer
            ref={navigationRef}
            initialState={{ routes: routeNames.map(name => ({ name })) }}
          >
            <Stack.Navigator>
              <Stack.Screen name="Home" component={EmptyScreen} />
              <Stack.Screen name="Guarded" component={GuardedScreen} />
              <Stack.Screen name="Top" component={EmptyScreen} />
            </Stack.Navigator>
          </NavigationContainer>,
        );

        await act(async () =>
          navigationRef.dispatch(StackActions.popTo('Home')),
        );
        await pressButton(button);

        expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRouteName);
      },
    );
  },
);
