import { test } from '../support/screenshotFixtures';
import { DEMO_OPEN_SESSION_LINK, pressButton } from '../support/sessions';

test('settings', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.launchApp({ player, link: 'settings' });
  await page.getByText('Privacy').waitFor();
  await captureScreen('settings');
  await captureLargeText('settings');

  const rowsByScreen = {
    visibility: /Who sees your money/,
    'blocked-empty': /Blocked players/,
    'stored-data': /What Homefelt keeps/,
    'delete-as-commissioner': /Delete account/,
  };
  for (const [screenName, rowName] of Object.entries(rowsByScreen)) {
    await pressButton(page, rowName);
    await captureScreen(screenName);
    await captureLargeText(screenName);
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'Sign out');
  await captureScreen('sign-out');
});

test('name and city', async ({
  server,
  phone,
  page,
  captureScreen,
  captureLargeText,
}) => {
  await phone.launchApp({
    player: await server.signInDemoPlayer('Maya'),
    link: 'settings',
  });
  await pressButton(page, /Name and city/);
  await captureScreen('editor');
  await captureLargeText('editor');

  await page.getByLabel('Display name').fill('Theo');
  await pressButton(page, 'Save');
  await captureScreen('editor-gold-check');

  await pressButton(page, 'Change name');
  await page.getByRole('alert').waitFor();
  await captureScreen('editor-refused');

  await phone.setAirplaneMode(true);
  await page.getByLabel('Display name').fill('WWWinnerMcMoneymaker');
  await captureScreen('editor-offline');

  await pressButton(page, 'Back');
  await captureScreen('editor-discard');
});

test('blocked list and deletion', async ({
  server,
  phone,
  page,
  captureScreen,
  captureLargeText,
}) => {
  const player = await server.createPlayer('Rounder');
  for (const name of ['SlowRoller', 'Angler']) {
    const { id } = await server.createPlayer(name);
    await player.api.put(`/blocks/${id}`);
  }
  await phone.network.holdResponse('DELETE /me');
  await phone.launchApp({ player, link: 'settings' });
  await pressButton(page, 'Blocked players');
  await captureScreen('blocked');
  await captureLargeText('blocked');

  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await captureScreen('delete');
  await phone.setAirplaneMode(true);
  await captureScreen('delete-offline');
  await phone.setAirplaneMode(false);
  await pressButton(page, 'Delete my account');
  await captureScreen('delete-confirmation');
  await pressButton(page, 'Delete for good');
  await page.getByLabel('Working').waitFor();
  await captureScreen('delete-submitting');
});

test('slow account controls', async ({
  server,
  phone,
  page,
  captureScreen,
}) => {
  await phone.network.holdResponse('GET /blocks');
  await phone.network.holdResponse('PATCH /me/profile');
  await phone.launchApp({
    player: await server.createPlayer(),
    link: 'settings',
  });
  await pressButton(page, 'Blocked players');
  await captureScreen('blocked-loading');

  await pressButton(page, 'Back');
  await pressButton(page, /Who sees your money/);
  await page.getByRole('radio', { name: 'Only me' }).click();
  await page.getByLabel('Saving').waitFor();
  await captureScreen('visibility-submitting');

  await pressButton(page, 'Back');
  await pressButton(page, /Name and city/);
  await page.getByLabel('Display name').fill('Rounder');
  await pressButton(page, 'Save');
  await page.getByLabel('Working').waitFor();
  await captureScreen('editor-submitting');
});

test('refused deletion', async ({ server, phone, page, captureScreen }) => {
  await phone.network.failResponse('DELETE /me');
  await phone.launchApp({
    player: await server.createPlayer(),
    link: 'settings',
  });
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await page.getByRole('alert').waitFor();
  await captureScreen('delete-refused');
});

test('offline account controls', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.launchApp({ player, link: DEMO_OPEN_SESSION_LINK });
  await page.getByRole('button', { name: /^Rebuy/ }).waitFor();
  await phone.setAirplaneMode(true);
  await pressButton(page, /^Rebuy/);
  await phone.restartApp('settings');

  await pressButton(page, 'Blocked players');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('blocked-error');
  await pressButton(page, 'Back');
  await pressButton(page, /Who sees your money/);
  await captureScreen('visibility-offline');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await captureScreen('sign-out-unsent');
  await captureLargeText('sign-out-unsent');
});
