import type { InboxPage } from '../../src/store/api/generated/notifications';
import { test } from '../support/screenshotFixtures';
import { LONG_LEAGUE_NAME } from './extremeValues';

test('notification list', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.launchApp({ player, link: 'notifications' });
  await page.getByLabel('Mark all as read').waitFor();
  await captureScreen('list');

  await phone.updateState({ notificationPermission: 'denied' });
  await phone.restartApp('notifications');
  await page.getByLabel('Mark all as read').waitFor();
  await captureScreen('permission-denied');
  await captureLargeText('permission-denied');

  await phone.setAirplaneMode(true);
  await captureScreen('offline');
});

test('notification list without content', async ({
  server,
  phone,
  page,
  captureScreen,
}) => {
  await phone.network.holdResponse('GET /notifications');
  await phone.launchApp({
    player: await server.createPlayer(),
    link: 'notifications',
  });
  await page.getByRole('heading', { name: 'Notifications' }).waitFor();
  await captureScreen('loading');

  await phone.network.failResponse('GET /notifications');
  await phone.restartApp('notifications');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('error');

  await phone.network.restoreResponses();
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreen('empty');
});

test('old notifications with long names', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.network.editResponse<InboxPage>(
    'GET /notifications',
    ({ items }) => ({
      items: items.map(notification => ({
        ...notification,
        kind: 'commissionerAssigned',
        actor: null,
        title: 'You’re the commissioner',
        body: `${LONG_LEAGUE_NAME} is yours to run.`,
        createdAt: '2025-12-22T18:00:00.000Z',
      })),
      nextCursor: null,
    }),
  );
  await phone.launchApp({ player, link: 'notifications' });
  await page.getByLabel('Mark all as read').waitFor();
  await captureScreen('extreme');
  await captureLargeText('extreme');
});
