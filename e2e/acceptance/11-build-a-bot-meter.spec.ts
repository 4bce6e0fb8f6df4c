import type { Locator } from '@playwright/test';
import { expect, test } from '../support/fixtures';

const DIAL_COUNT = 6;
const OVERSHOOT = 10;

async function dragSlider(slider: Locator, end: 'min' | 'max'): Promise<void> {
  await slider.hover();
  const { left, right, top, height } = await slider.evaluate(element =>
    element.getBoundingClientRect().toJSON(),
  );
  const { mouse } = slider.page();
  await mouse.down();
  await mouse.move(
    end === 'min' ? left - OVERSHOOT : right + OVERSHOOT,
    top + height / 2,
    { steps: 3 },
  );
  await mouse.up();
}

test('the meter goes from 3 to 6 when aggression goes from 0 to 100', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone({
    player: await server.createPlayer(),
    link: 'play',
  });
  await page.getByRole('button', { name: /Build-a-Bot/ }).click();
  await page.getByRole('button', { name: 'Build a bot' }).click();
  for (let dialIndex = 0; dialIndex < DIAL_COUNT; dialIndex += 1) {
    await dragSlider(page.getByRole('slider').nth(dialIndex), 'min');
  }
  await expect(page.getByLabel('Difficulty 3 of 10')).toBeVisible();

  await dragSlider(page.getByRole('slider', { name: 'Aggression' }), 'max');

  await expect(page.getByLabel('Difficulty 6 of 10')).toBeVisible();
});
