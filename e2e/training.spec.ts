import { expect, test } from './support/fixtures';
import { playShortTrainingMatch } from './support/play';

test('plays a whole training match offline, which then trains the mirror', async ({
  server,
  createPhone,
}) => {
  test.slow();
  const player = await server.createPlayer();
  const phone = await createPhone();
  const { page } = phone;
  await page.clock.install();
  await phone.launchApp({ player, link: 'play' });
  await page.getByRole('button', { name: /^The Maniac/ }).click();
  await phone.setAirplaneMode(true);

  await page.getByRole('button', { name: 'Deal me in' }).click();
  await playShortTrainingMatch(page);

  await expect(
    page.getByRole('heading', { name: /^(You win|The Maniac wins)$/ }),
  ).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect
    .poll(
      async () =>
        (await player.api.get<{ handsTrained: number }>('/me/mirror'))
          .handsTrained,
    )
    .toBeGreaterThan(0);
});
