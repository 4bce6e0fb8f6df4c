import { expect, test } from '../support/fixtures';

// On the real clock, midnight could end day 1 during a test.
test.beforeEach(({ server }) => server.setClock('2026-03-12T19:00:00-05:00'));

test('opens a new league on day 1 with empty standings and an invite code', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone({ player: await server.createPlayer() });

  await page.getByRole('button', { name: 'Create a league' }).click();
  await page.getByLabel('League name').fill('Thursday Game');
  await page.getByLabel('Buy-in').fill('20');
  await page.getByRole('button', { name: 'Create league' }).click();

  await expect(page.getByText('No results yet')).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'Thursday Game' }),
  ).toBeVisible();
  await expect(
    page.getByText('Day 1/100').filter({ visible: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Copy invite code' }),
  ).toHaveText(/^Invite code[A-Z2-9]{6}$/);
});
