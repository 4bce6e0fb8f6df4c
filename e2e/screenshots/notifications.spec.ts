import { test } from '../support/screenshotFixtures';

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
