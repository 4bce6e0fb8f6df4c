import { expect, test } from './support/fixtures';

test('signs a new player in with the emailed code', async ({
  server,
  openPhone,
}) => {
  const email = 'newcomer@homefelt.test';
  const { page } = await openPhone();

  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByText('Check your email').waitFor();
  await page.getByLabel('Sign-in code').fill(await server.getSignInCode(email));
  await page.getByLabel('Display name').fill('Newcomer');
  await page.getByRole('button', { name: 'Home city' }).click();
  await page.getByLabel('Search cities').fill('austin');
  await page.getByRole('button', { name: 'Texas, United States' }).click();
  await page.getByRole('button', { name: 'Deal me in' }).click();

  await expect(
    page.getByRole('heading', { name: 'Leagues', exact: true }),
  ).toBeVisible();
});
