import type { SavedBot } from '../../src/store/api/generated/bots';
import { test } from '../support/screenshotFixtures';

test('saved bots', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.launchApp({ player, link: 'bots' });
  await page.getByText('Uncle Ray').waitFor();
  await captureScreen('bots');
  await captureLargeText('bots');

  await page.getByRole('button', { name: 'Edit Uncle Ray' }).click();
  await captureScreen('editor');
  await captureLargeText('editor');

  await page.getByRole('button', { name: 'Delete bot' }).click();
  await captureScreen('editor-delete');

  await phone.network.failResponse('DELETE /bots/:id');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await captureScreen('editor-delete-refused');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await phone.setAirplaneMode(true);
  await captureScreen('editor-offline');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen('bots-offline');
});

test('new bot', async ({ server, phone, page, captureScreen }) => {
  await phone.launchApp({ player: await server.createPlayer(), link: 'bots' });
  await page.getByText('No bots yet').waitFor();
  await captureScreen('bots-empty');

  await page.getByRole('button', { name: 'Build a bot' }).click();
  await page.getByRole('button', { name: 'Save bot' }).click();
  await captureScreen('editor-invalid');

  await phone.network.failResponse('PUT /bots/:id', {
    status: 409,
    code: 'TOO_MANY_BOTS',
    message: 'You can keep 30 bots. Delete one to make room.',
  });
  await page.getByLabel('Bot name').fill('Uncle Ray');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen('editor-discard');

  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save bot' }).click();
  await captureScreen('editor-refused');
});

test('submitting a bot', async ({ phone, page, player, captureScreen }) => {
  await phone.launchApp({ player, link: 'bots' });
  await page.getByRole('button', { name: 'Build a bot' }).click();
  await page.getByLabel('Bot name').fill('Aunt Vi');
  await phone.network.holdResponse('PUT /bots/:id');
  await page.getByRole('button', { name: 'Save bot' }).click();
  await page.getByLabel('Working').waitFor();
  await captureScreen('editor-submitting');
});

test('long bot names', async ({ phone, page, player, captureScreen }) => {
  await phone.network.editResponse<SavedBot[]>('GET /bots', bots =>
    bots.map(bot => ({ ...bot, name: 'W'.repeat(20) })),
  );
  await phone.launchApp({ player, link: 'bots' });
  await page.getByText('Tough').waitFor();
  await captureScreen('bots-extreme');
});

test('bots loading and error', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  await phone.network.holdResponse('GET /bots');
  await phone.launchApp({ player, link: 'bots' });
  await page.getByText('Your bots').waitFor();
  await captureScreen('bots-loading');

  await phone.network.failResponse('GET /bots');
  await phone.restartApp('bots');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('bots-error');
});
