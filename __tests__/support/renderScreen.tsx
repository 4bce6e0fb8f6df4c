import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { View } from 'react-native';
import { ErrorBoundary } from 'react-error-boundary';
import DeviceProviders from '../../src/components/Layout/DeviceProviders';
import { AuthContext } from '../../src/hooks/useAuth';
import { OpenLinkContext } from '../../src/hooks/useOpenLink';
import NavigationRoot from '../../src/navigation/NavigationRoot';
import { STACK_SCREEN_OPTIONS } from '../../src/navigation/rootStack';
import { accountEndpoints } from '../../src/store/api/accountEndpoints';
import { UserRuntimeContext } from '../../src/store/UserRuntimeContext';
import { createAccount } from '../fixtures/account';
import { createFakeServices } from './createFakeServices';
import { FakeServer } from './FakeServer';
import { startTestRuntime } from './startTestRuntime';

const Stack = createNativeStackNavigator();

function rethrowError({ error }) {
  throw error;
}

function PreviousScreen() {
  return <View />;
}

/**
 * Renders one screen for a signed-in user, with the real store, queue and
 * socket client on fake services. Other screens are not loaded: navigating to
 * one is recorded in `navigations`.
 */
export async function renderScreen(
  Screen,
  {
    params = undefined,
    server = new FakeServer(),
    services = createFakeServices(server),
    account = createAccount(),
  } = {},
) {
  const runtime = await startTestRuntime(services);
  runtime.store.dispatch(
    accountEndpoints.util.upsertQueryEntries([
      { endpointName: 'getAccount', arg: undefined, value: account },
    ]),
  );
  const auth = {
    signIn: jest.fn().mockResolvedValue(undefined),
    signOut: jest.fn().mockResolvedValue(undefined),
  };
  const openLink = jest.fn();
  const navigationRef = createNavigationContainerRef();
  const navigations = [];

  await renderAsync(
    <DeviceProviders services={services}>
      <ErrorBoundary fallbackRender={rethrowError}>
        <AuthContext value={auth}>
          <UserRuntimeContext value={runtime}>
            <OpenLinkContext value={openLink}>
              <NavigationRoot
                ref={navigationRef}
                store={runtime.store}
                initialState={{
                  routes: [{ name: 'Previous' }, { name: 'Subject', params }],
                }}
                onUnhandledAction={({ payload }) =>
                  navigations.push({
                    name: payload?.name,
                    params: payload?.params,
                  })
                }
              >
                <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
                  <Stack.Screen name="Previous" component={PreviousScreen} />
                  <Stack.Screen name="Subject" component={Screen} />
                </Stack.Navigator>
              </NavigationRoot>
            </OpenLinkContext>
          </UserRuntimeContext>
        </AuthContext>
      </ErrorBoundary>
    </DeviceProviders>,
  );

  return {
    server: services.network,
    services,
    store: runtime.store,
    auth,
    openLink,
    navigations,
    hasGoneBack: () => navigationRef.getCurrentRoute()?.name === 'Previous',
  };
}
