import { SITUATION_KEYS } from '@homefelt/domain';
import { createOwnMirror } from '../../__tests__/fixtures/bots';
import type { FriendMirror } from '../../src/store/api/generated/mirrors';
import { SMALL_DISPLAY } from '../support/displays';
import type { Phone } from '../support/Phone';
import { checkOrCall, playUntilResult } from '../support/play';
import { expect, test } from '../support/screenshotFixtures';

/** Scrolls on the small display, which needs the larger offset. */
async function scrollToTendencies(phone: Phone): Promise<void> {
  await phone.setDisplay(SMALL_DISPLAY);
  await phone.page
    .getByText('How you play')
    .evaluate(heading => heading.scrollIntoView());
}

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

  await scrollToTendencies(phone);
  await captureScreen('mirror-tendencies');

  await phone.setAirplaneMode(true);
  await page.getByText('Gold mirror').scrollIntoViewIfNeeded();
  await captureScreen('mirror-offline');
});

test('new mirror', async ({ server, phone, page, captureScreen }) => {
  await phone.launchApp({
    player: await server.createPlayer(),
    link: 'mirror',
  });
  await page.getByText('Bronze mirror').waitFor();
  await captureScreen('mirror-empty');

  await scrollToTendencies(phone);
  await captureScreen('mirror-empty-tendencies');

  await phone.openLink('anti-mirror');
  await page.getByText('Too few hands to read you').waitFor();
  await captureScreen('anti-mirror-too-few-hands');
});

test('top-tier mirror', async ({ server, phone, page, captureScreen }) => {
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
  await captureScreen('mirror-extreme');
});

test('anti-mirror habits', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.launchApp({ player, link: 'anti-mirror' });
  await page.getByText('What it knows').waitFor();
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

test('attacked habits', async ({ phone, page, player, captureScreen }) => {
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
