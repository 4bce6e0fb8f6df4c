import type { FriendMirror } from '../../src/store/api/generated/mirrors';
import { test } from '../support/screenshotFixtures';

test('trained mirror', async ({ phone, page, player, captureScreen }) => {
  await phone.launchApp({ player, link: 'mirror' });
  await page.getByText('Gold mirror').waitFor();
  await captureScreen('mirror');

  await page.getByText('Bet or raise').scrollIntoViewIfNeeded();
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

  await page.getByText('Start training').scrollIntoViewIfNeeded();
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

test('anti-mirror habits', async ({ phone, page, player, captureScreen }) => {
  await phone.launchApp({ player, link: 'anti-mirror' });
  await page.getByText('What it knows').waitFor();
  await captureScreen('anti-mirror');

  await phone.setAirplaneMode(true);
  await captureScreen('anti-mirror-offline');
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
