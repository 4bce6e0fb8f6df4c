import { SITUATION_KEYS } from '@homefelt/domain';
import { createOwnMirror } from '../../__tests__/fixtures/bots';
import type { FriendMirror } from '../../src/store/api/generated/mirrors';
import { checkOrCall, playUntilResult } from '../support/play';
import { expect, test } from '../support/screenshotFixtures';

test('trained mirror', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.launchApp({ player, link: 'mirror' });
  await page.getByText('Gold mirror').waitFor();
  await captureScreen('mirror');
  await captureLargeText('mirror');

  await captureScreen('mirror-tendencies', page.getByText('How you play'));

  await phone.setAirplaneMode(true);
  await captureScreen('mirror-offline', page.getByText('Friends’ mirrors'));
});

test('new mirror', async ({ server, phone, page, captureScreen }) => {
  await phone.launchApp({
    player: await server.createPlayer(),
    link: 'mirror',
  });
  await page.getByText('Bronze mirror').waitFor();
  await captureScreen('mirror-empty');

  await captureScreen(
    'mirror-empty-friends',
    page.getByRole('button', { name: 'Add friends' }),
  );

  await phone.openLink('anti-mirror');
  await page.getByText('Too few hands to read you').waitFor();
  await captureScreen('anti-mirror-too-few-hands');
});

test('top-tier mirror', async ({
  server,
  phone,
  page,
  captureScreen,
  captureLargeText,
}) => {
  await phone.network.editResponse<FriendMirror[]>('GET /mirrors', mirrors =>
    mirrors.map(({ owner }) => ({
      owner: { ...owner, displayName: 'W'.repeat(20), verified: true },
      tier: 'Fire',
      handsTrained: 1_234_567,
    })),
  );
  const player = await server.signInDemoPlayer('BigSlick');
  await phone.launchApp({ player, link: 'mirror' });
  await page.getByText('Fire mirror').waitFor();
  await captureScreen('mirror-top-tier');

  await captureScreen('mirror-extreme', page.getByText('Friends’ mirrors'));
  await captureLargeText('mirror-tendencies', page.getByText('How you play'));
});

test('mirror sections failing', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  await phone.network.failResponse('GET /me/rundowns');
  await phone.network.failResponse('GET /mirrors');
  await phone.launchApp({ player, link: 'mirror' });
  await page.getByText('Couldn’t load friends’ mirrors.').waitFor();
  await captureScreen('mirror-section-errors');
});

test('starting a mirror match', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  await phone.network.holdResponse('POST /mirror-matches');
  await phone.launchApp({ player, link: 'mirror' });
  await page.getByRole('button', { name: 'Play Maya’s mirror' }).click();
  await page.getByLabel('Working').waitFor();
  await captureScreen('mirror-submitting', page.getByText('Friends’ mirrors'));
});

test('anti-mirror habits', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.launchApp({ player, link: 'anti-mirror' });
  await page.getByText('On the flop, turn and river').waitFor();
  await captureScreen('anti-mirror');
  await captureLargeText('anti-mirror');

  await phone.setAirplaneMode(true);
  await captureScreen('anti-mirror-offline');
});

test('anti-mirror without habits', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  await phone.network.replaceResponse(
    'GET /me/mirror',
    createOwnMirror({ foldCount: 10, callCount: 10 }),
  );
  await phone.launchApp({ player, link: 'anti-mirror' });
  await page.getByText('No leaks so far').waitFor();
  await captureScreen('anti-mirror-no-habits');
});

test('attacked habits', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  test.slow();
  await page.clock.install();
  const mirror = createOwnMirror();
  const [foldingStats] = Object.values(mirror.situations);
  const situations = Object.fromEntries(
    SITUATION_KEYS.map(key => [key, foldingStats]),
  );
  await phone.network.replaceResponse('GET /me/mirror', {
    ...mirror,
    situations,
  });
  await phone.network.holdResponse('POST /training-matches');
  await phone.launchApp({ player, link: 'anti-mirror' });
  // The cards are random, so a short match can end without an attack.
  await expect(async () => {
    await phone.restartApp('anti-mirror');
    await page.getByRole('button', { name: 'Play the Anti-Mirror' }).click();
    await playUntilResult(page, async () => {
      await page.clock.fastForward('00:45');
      await checkOrCall(page);
    });
    await expect(page.getByText('Habits it attacked')).toBeVisible();
  }).toPass();
  await captureScreen('attacked-habits');
  await captureLargeText('attacked-habits');
});

for (const link of ['mirror', 'anti-mirror']) {
  test(`${link} loading and error`, async ({
    phone,
    page,
    player,
    captureScreen,
  }) => {
    await phone.network.holdResponse('GET /me/mirror');
    await phone.launchApp({ player, link });
    await page.getByRole('button', { name: 'Back' }).waitFor();
    await captureScreen(`${link}-loading`);

    await phone.network.failResponse('GET /me/mirror');
    await phone.restartApp(link);
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(`${link}-error`);
  });
}
