import { screen } from '@testing-library/react-native';
import WelcomeScreen from '../../../src/screens/Onboarding/WelcomeScreen';
import { loadHasSeenWelcome } from '../../../src/utils/welcomeFlag';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

it('opens on the first of three pages', async () => {
  await renderScreen(WelcomeScreen);

  expect(screen.getByText('The books keep themselves')).toBeOnTheScreen();
  expect(screen.getByLabelText('Page 1 of 3')).toBeOnTheScreen();
});

it('leads to sign-in after the last page', async () => {
  const { navigations } = await renderScreen(WelcomeScreen);

  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Get started');

  expect(navigations).toEqual([{ name: 'SignIn' }]);
});

it('counts as seen once skipped', async () => {
  const { services } = await renderScreen(WelcomeScreen);

  await pressButton('Skip');

  expect(await loadHasSeenWelcome(services.storage)).toBe(true);
});
