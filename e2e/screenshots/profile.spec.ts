import { test } from '../support/screenshotFixtures';

test('own profile', async ({ phone, page, player, captureScreen }) => {
  await phone.launchApp({ player, link: 'profile' });
  await page.getByText('Lifetime profit').waitFor();
  await captureScreen('profile');
  await page.getByRole('button', { name: 'Settings' }).click();
  await captureScreen('settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen('sign-out');
});
