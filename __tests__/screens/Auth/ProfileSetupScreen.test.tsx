import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import ProfileSetupScreen from '../../../src/screens/Auth/ProfileSetupScreen';
import { AUSTIN, createAccount } from '../../fixtures/account';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

async function searchCity(text) {
  await pressButton(/Home city/);
  fireEvent.changeText(await screen.findByLabelText('Search cities'), text);
}

async function submitProfile(displayName) {
  fireEvent.changeText(screen.getByLabelText('Display name'), displayName);
  await searchCity('aus');
  await pressButton(/Texas, United States/);
  await pressButton('Deal me in');
}

it('creates the profile with the chosen name and city', async () => {
  const server = new FakeServer()
    .reply('GET /cities', [AUSTIN])
    .reply('POST /me/profile', createAccount());
  await renderScreen(ProfileSetupScreen, { server });

  await submitProfile('RiverRat');

  await waitFor(() =>
    expect(server.getRequests('POST /me/profile')).toMatchObject([
      { body: { displayName: 'RiverRat', cityId: AUSTIN.id } },
    ]),
  );
});

it('shows the server’s message beside a taken name', async () => {
  const server = new FakeServer()
    .reply('GET /cities', [AUSTIN])
    .refuse('POST /me/profile', 409, 'That name is taken.');
  await renderScreen(ProfileSetupScreen, { server });

  await submitProfile('Maya');

  expect(await screen.findByText('That name is taken.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Maya');
});

it('names each missing field', async () => {
  await renderScreen(ProfileSetupScreen);

  await pressButton('Deal me in');

  expect(await screen.findByText('Use 3 to 20 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Choose your city.')).toBeOnTheScreen();
});

it('says when no city matches the search', async () => {
  const server = new FakeServer().reply('GET /cities', []);
  await renderScreen(ProfileSetupScreen, { server });

  await searchCity('zzz');

  expect(await screen.findByText('No cities found')).toBeOnTheScreen();
});

it('offers a retry when the city search fails', async () => {
  const server = new FakeServer().refuse('GET /cities', 500, 'Try again.');
  await renderScreen(ProfileSetupScreen, { server });

  await searchCity('aus');

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

it('replaces the cities of an earlier search with a failure', async () => {
  const server = new FakeServer().reply('GET /cities', [AUSTIN]);
  await renderScreen(ProfileSetupScreen, { server });
  await searchCity('a');
  await screen.findByText('Austin');
  server.refuse('GET /cities', 500, 'Try again.');

  fireEvent.changeText(screen.getByLabelText('Search cities'), 'albany');

  expect(await screen.findByText('Couldn’t search cities')).toBeOnTheScreen();
});
