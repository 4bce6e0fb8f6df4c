import { serverApi } from '../../src/store/api/serverApi';
import { UserRuntime } from '../../src/store/UserRuntime';
import { VIEWER_CREDENTIALS } from '../fixtures/account';

const runtimes: UserRuntime[] = [];

afterEach(() => runtimes.forEach(runtime => runtime.stop()));

// Resetting cancels the cache's expiry timers, which would keep the worker alive.
afterAll(() =>
  runtimes.forEach(({ store }) =>
    store.dispatch(serverApi.util.resetApiState()),
  ),
);

/** Starts what a signed-in app runs, without React. A second call with the same `services` is a restart. */
export async function startTestRuntime(
  services,
  credentials = VIEWER_CREDENTIALS,
) {
  const runtime = new UserRuntime(services, credentials);
  runtimes.push(runtime);
  await runtime.restore();
  runtime.start();
  return runtime;
}
