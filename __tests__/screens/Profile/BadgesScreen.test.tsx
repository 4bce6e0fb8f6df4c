import { act, screen } from '@testing-library/react-native';
import BadgesScreen from '../../../src/screens/Profile/BadgesScreen';
import { profileEndpoints } from '../../../src/store/api/profileEndpoints';
import { VIEWER_ID } from '../../fixtures/account';
import { createPlayerBadge, createPlayerProfile } from '../../fixtures/players';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const BADGES_ROUTE = `GET /users/${VIEWER_ID}/badges`;
const BADGES = [
  createPlayerBadge({ code: 'heater', name: 'Heater', progress: 1, target: 3 }),
  createPlayerBadge({ progress: 62, target: 100 }),
  createPlayerBadge({
    code: 'theHaul',
    name: 'The Haul',
    earnedAt: '2019-03-05T12:00:00.000Z',
  }),
];

function createServer() {
  return new FakeServer().reply(BADGES_ROUTE, BADGES);
}

it('shows a skeleton while loading', async () => {
  await renderScreen(BadgesScreen, {
    server: createServer().hold(BADGES_ROUTE),
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('shows an error when the badges fail to load', async () => {
  await renderScreen(BadgesScreen, {
    server: createServer().refuse(BADGES_ROUTE, 500, 'Try again.'),
  });

  expect(await screen.findByText('Couldn’t load the badges')).toBeOnTheScreen();
});

it('lists the locked badge nearest to its target first', async () => {
  await renderScreen(BadgesScreen, { server: createServer() });

  const [firstName] = await screen.findAllByText(/Heater|Felt Mileage/);

  expect(firstName).toHaveTextContent('Felt Mileage');
});

it('shows when a pressed badge was earned', async () => {
  await renderScreen(BadgesScreen, { server: createServer() });

  await pressButton('The Haul');

  expect(await screen.findByText(/^Earned Mar \d, 2019$/)).toBeOnTheScreen();
});

it('opens the badge that a notification links to', async () => {
  await renderScreen(BadgesScreen, {
    server: createServer(),
    params: { badgeCode: 'theHaul' },
  });

  expect(
    await screen.findByRole('heading', { name: 'The Haul' }),
  ).toBeOnTheScreen();
});

it('shows another player’s badges', async () => {
  await renderScreen(BadgesScreen, {
    server: new FakeServer().reply('GET /users/maya/badges', BADGES),
    params: { userId: 'maya' },
  });

  expect(await screen.findByText('62 of 100')).toBeOnTheScreen();
});

it('names the player whose profile opened it', async () => {
  const server = new FakeServer()
    .reply('GET /users/maya', createPlayerProfile())
    .reply('GET /users/maya/badges', BADGES);
  const params = { userId: 'maya' };
  const { store } = await renderScreen(BadgesScreen, { server, params });

  await act(async () => {
    store.dispatch(
      profileEndpoints.endpoints.getPlayerProfile.initiate(params),
    );
  });

  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});
