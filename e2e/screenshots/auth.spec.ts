import { test } from '../support/screenshotFixtures';
import { LONG_PLAYER_NAME } from './extremeValues';

async function requestCode(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

test('welcome and sign-in', async ({
  phone,
  page,
  captureLargeText,
  captureScreen,
}) => {
  await phone.launchApp();
  await page.getByRole('button', { name: 'Skip' }).waitFor();
  await captureLargeText('welcome');
  for (const [index, name] of ['Next', 'Next', 'Get started'].entries()) {
    await page.getByRole('button', { name }).waitFor();
    await captureScreen(`welcome-${index + 1}`);
    await page.getByRole('button', { name }).click();
  }
  await captureScreen('sign-in');
  await captureLargeText('sign-in');

  await requestCode(page, 'maya@');
  await captureScreen('sign-in-refused');

  await phone.setAirplaneMode(true);
  await requestCode(page, 'maya@homefelt.test');
  await captureScreen('sign-in-offline');

  await phone.setAirplaneMode(false);
  await phone.network.holdResponse('POST /auth/request');
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByLabel('Working').waitFor();
  await captureScreen('sign-in-submitting');
});

test('code and profile', async ({
  server,
  phone,
  page,
  captureLargeText,
  captureScreen,
}) => {
  const email = 'maximiliana.featherstonehaugh@homefelt.test';
  await phone.launchApp();
  await page.getByRole('button', { name: 'Skip' }).click();
  await requestCode(page, email);
  await page.getByLabel('Sign-in code').fill('048');
  await captureScreen('code');
  await captureLargeText('code');

  await page.getByLabel('Sign-in code').fill('000000');
  await page.getByText('Code not valid').waitFor();
  await captureScreen('code-refused');

  await phone.setAirplaneMode(true);
  await page.getByLabel('Sign-in code').fill(await server.getSignInCode(email));
  await captureScreen('code-offline');

  await phone.setAirplaneMode(false);
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByLabel('Display name').waitFor();
  await captureScreen('profile-setup');
  await captureLargeText('profile-setup');

  await page.getByLabel('Display name').fill('Maya');
  await page.getByRole('button', { name: 'Home city' }).click();
  await captureScreen('city-search');
  await phone.network.holdResponse('GET /cities');
  await page.getByLabel('Search cities').fill('a');
  await page.getByLabel('Loading').waitFor();
  await captureScreen('city-search-loading');
  await phone.network.failResponse('GET /cities');
  await page.getByLabel('Search cities').fill('z');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('city-search-error');
  await phone.network.restoreResponses();
  await page.getByLabel('Search cities').fill('zzzz');
  await page.getByText('No cities found').waitFor();
  await captureScreen('city-search-empty');
  await page.getByLabel('Search cities').fill('aus');
  const cityRow = page.getByRole('button', { name: 'Texas, United States' });
  await cityRow.waitFor();
  await captureScreen('city-search-results');
  await captureLargeText('city-search-results');

  await cityRow.click();
  await page.getByRole('button', { name: 'Deal me in' }).click();
  await page.getByRole('alert').waitFor();
  await captureScreen('profile-setup-refused');

  await phone.network.holdResponse('POST /me/profile');
  await page.getByLabel('Display name').fill(LONG_PLAYER_NAME);
  await page.getByRole('button', { name: 'Deal me in' }).click();
  await page.getByLabel('Working').waitFor();
  await captureScreen('profile-setup-submitting');
});

test('submitting a code', async ({ phone, page, captureScreen }) => {
  await phone.network.holdResponse('POST /auth/verify');
  await phone.launchApp();
  await page.getByRole('button', { name: 'Skip' }).click();
  await requestCode(page, 'wren@homefelt.test');
  await page.getByLabel('Sign-in code').fill('048213');
  await page.getByLabel('Working').waitFor();
  await captureScreen('code-submitting');
});

test('account', async ({ phone, page, player, captureScreen }) => {
  await phone.network.holdResponse('GET /me');
  await phone.launchApp({ player });
  await page.getByLabel('Loading').waitFor();
  await captureScreen('account-loading');

  await phone.network.failResponse('GET /me');
  await phone.restartApp();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('account-error');
});
