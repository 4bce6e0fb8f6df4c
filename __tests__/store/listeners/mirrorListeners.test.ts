import { waitFor } from '@testing-library/react-native';
import { authEndpoints } from '../../../src/store/api/accountEndpoints';
import { serverTimeOffsetMeasured } from '../../../src/store/slices/connectionSlice';
import { HOUR_MS, SECOND_MS } from '../../../src/utils/formatTime';
import { isNotificationScheduled } from '../../../src/utils/scheduledNotifications';
import { createRundown } from '../../fixtures/bots';
import { createFakeServices } from '../../support/createFakeServices';
import { FakeServer } from '../../support/FakeServer';
import { startTestRuntime } from '../../support/startTestRuntime';

const RUNDOWN = createRundown();

async function startRuntime({ upcoming = null, permission = 'granted' } = {}) {
  const server = new FakeServer().reply('GET /me/rundowns', {
    today: null,
    upcoming,
  });
  const services = createFakeServices(server);
  services.notifications.getPermission.mockResolvedValue(permission);
  const { store } = await startTestRuntime(services);
  await waitFor(() =>
    expect(server.getRequests('GET /me/rundowns')).toHaveLength(1),
  );
  return { server, store, ...services };
}

function publishPush(server: FakeServer, id: string) {
  const notification = {
    id,
    title: 'Title',
    body: 'Body',
    link: 'homefelt://mirror',
  };
  server.publish({ type: 'notification.created', notification });
}

it('schedules the upcoming rundown when the app connects', async () => {
  const { notifications } = await startRuntime({ upcoming: RUNDOWN });

  await waitFor(() =>
    expect(notifications.schedule.mock.calls).toMatchObject([
      [{ id: RUNDOWN.id, url: 'homefelt://mirror' }, expect.any(Number)],
    ]),
  );
});

it('does not schedule a rundown that is already due', async () => {
  const { notifications } = await startRuntime({
    upcoming: createRundown({ dueAt: new Date().toISOString() }),
  });

  await jest.advanceTimersByTimeAsync(0);

  expect(notifications.schedule).not.toHaveBeenCalled();
});

it('does not schedule a rundown that arrives after sign-out', async () => {
  const reply = new Promise(resolve => {
    setTimeout(resolve, SECOND_MS, { today: null, upcoming: RUNDOWN });
  });
  const services = createFakeServices(
    new FakeServer().reply('GET /me/rundowns', () => reply),
  );
  const { store } = await startTestRuntime(services);
  await jest.advanceTimersByTimeAsync(0);

  store.dispatch(authEndpoints.endpoints.signOut.initiate());
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(services.notifications.schedule).not.toHaveBeenCalled();
});

it('schedules a reported match by the server’s clock', async () => {
  const { server, store, notifications } = await startRuntime();
  store.dispatch(serverTimeOffsetMeasured(HOUR_MS));

  server.publish({ type: 'rundown.updated', rundown: RUNDOWN });

  const expectedTimeMs = Date.parse(RUNDOWN.dueAt) - HOUR_MS;
  await waitFor(() =>
    expect(notifications.schedule.mock.calls).toMatchObject([
      [{ id: RUNDOWN.id }, expectedTimeMs],
    ]),
  );
});

it('does not display the push of a scheduled rundown', async () => {
  const { server, storage, notifications } = await startRuntime({
    upcoming: RUNDOWN,
  });
  await waitFor(async () =>
    expect(await isNotificationScheduled(storage, RUNDOWN.id)).toBe(true),
  );

  publishPush(server, RUNDOWN.id);
  publishPush(server, 'later-push');

  await waitFor(() =>
    expect(notifications.display.mock.calls).toMatchObject([
      [{ id: 'later-push' }],
    ]),
  );
});

it('displays the push of a rundown that it had no permission to schedule', async () => {
  const { server, notifications } = await startRuntime({
    upcoming: RUNDOWN,
    permission: 'denied',
  });
  await waitFor(() => expect(notifications.getPermission).toHaveBeenCalled());
  notifications.getPermission.mockResolvedValue('granted');

  publishPush(server, RUNDOWN.id);

  await waitFor(() =>
    expect(notifications.display.mock.calls).toMatchObject([
      [{ id: RUNDOWN.id }],
    ]),
  );
});
