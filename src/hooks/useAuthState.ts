import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { Credentials, DeviceServices } from '../services/deviceServices';
import { useServices } from '../services/ServicesContext';
import { authEndpoints } from '../store/api/accountEndpoints';
import { UserRuntime } from '../store/UserRuntime';
import { loadHasSeenWelcome } from '../utils/welcomeFlag';
import type { Auth } from './useAuth';

type AuthState =
  | { status: 'loading' }
  | { status: 'signedOut'; hasSeenWelcome: boolean }
  | { status: 'signedIn'; runtime: UserRuntime };

async function loadSignedInState(
  services: DeviceServices,
  credentials: Credentials,
): Promise<AuthState> {
  const runtime = new UserRuntime(services, credentials);
  await runtime.restore();
  services.crashReporter.setUserId(credentials.userId);
  return { status: 'signedIn', runtime };
}

async function loadAuthState(services: DeviceServices): Promise<AuthState> {
  // Android can invalidate a keystore key for good; signing in replaces it.
  const credentials = await services.tokenStore.load().catch(error => {
    services.crashReporter.recordError(error);
    return null;
  });
  if (credentials !== null) {
    return loadSignedInState(services, credentials);
  }
  const hasSeenWelcome = await loadHasSeenWelcome(services.storage);
  return { status: 'signedOut', hasSeenWelcome };
}

/** Who is signed in on this phone, and the actions that change it. */
export function useAuthState(): { state: AuthState; auth: Auth } {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [state, setState] = useState<AuthState>({ status: 'loading' });
  const runtime = state.status === 'signedIn' ? state.runtime : null;

  useEffect(() => {
    loadAuthState(services)
      .then(setState, showBoundary)
      .finally(() => services.lifecycle.hideSplashScreen());
  }, [services, showBoundary]);

  useEffect(() => {
    runtime?.start();
    return () => runtime?.stop();
  }, [runtime]);

  const auth = useMemo<Auth>(
    () => ({
      async signIn(credentials) {
        await services.tokenStore.save(credentials);
        setState(await loadSignedInState(services, credentials));
      },
      async signOut(options) {
        runtime?.stop();
        // Not awaited: signing out also works without a connection.
        runtime?.store.dispatch(authEndpoints.endpoints.signOut.initiate());
        // The runtime has stopped, so a failure here must still lead to sign-in.
        await Promise.all([
          services.tokenStore.clear(),
          services.notifications.cancelAll(),
          runtime?.cacheStorage.clear(),
          options?.shouldDiscardWrites && runtime?.queueStorage.clear(),
        ]).catch(error => services.crashReporter.recordError(error));
        services.crashReporter.setUserId(null);
        setState({ status: 'signedOut', hasSeenWelcome: true });
      },
    }),
    [services, runtime],
  );

  return { state, auth };
}
