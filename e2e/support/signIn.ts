import type { Page } from '@playwright/test';
import type { TestServer } from './TestServer';

/** Skips the welcome pages and enters the code that is mailed to `email`. */
export async function signInWithEmail(
  page: Page,
  server: TestServer,
  email: string,
): Promise<void> {
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByText('Check your email').waitFor();
  await page.getByLabel('Sign-in code').fill(await server.getSignInCode(email));
}
