import { UserRuntime } from '../../src/store/UserRuntime';
import { VIEWER_CREDENTIALS } from '../fixtures/account';

const runtimes: UserRuntime[] = [];

afterEach(() => runtimes.splice(0).forEach(runtime => runtime.stop()));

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
