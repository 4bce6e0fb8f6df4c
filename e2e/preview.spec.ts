import { expect, test } from './support/fixtures';

const EMAIL = 'preview@example.test';

test.use({ viewport: { width: 1200, height: 900 } });

test.beforeEach(async ({ page, server }) => {
  await page.goto(`?server=${server.origin}`);
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', { name: 'Skip' }).click();
  await phone.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
});

test('the code in the panel signs the phone in', async ({ page }) => {
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByRole('complementary').getByText(EMAIL).waitFor();

  const code = await page.getByLabel('Latest sign-in code').innerText();
  await phone.getByLabel('Sign-in code').fill(code);

  await expect(phone.getByLabel('Display name')).toBeVisible();
});

test('the airplane switch cuts the phone off from the server', async ({
  page,
}) => {
  const phone = page.frameLocator('iframe');

  await page.getByRole('switch', { name: 'Airplane mode' }).check();
  await phone.getByRole('button', { name: 'Email me a code' }).click();

  await expect(phone.getByText(/Can’t reach Homefelt/)).toBeVisible();
});
