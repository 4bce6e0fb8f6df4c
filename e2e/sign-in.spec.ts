import { expect, test } from './support/fixtures';
import { signInWithEmail } from './support/signIn';

test('signs a new player in with the emailed code', async ({
  server,
  openPhone,
}) => {
  const email = 'newcomer@homefelt.test';
  const { page } = await openPhone();

  await signInWithEmail(page, server, email);
  await page.getByLabel('Display name').fill('Newcomer');
  await page.getByRole('button', { name: 'Home city' }).click();
  await page.getByLabel('Search cities').fill('austin');
  await page.getByRole('button', { name: 'Texas, United States' }).click();
  await page.getByRole('button', { name: 'Deal me in' }).click();

  await expect(
    page.getByRole('heading', { name: 'Leagues', exact: true }),
  ).toBeVisible();
});
