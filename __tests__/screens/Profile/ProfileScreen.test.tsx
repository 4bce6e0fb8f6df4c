import { act, fireEvent, screen } from '@testing-library/react-native';
import ProfileScreen from '../../../src/screens/Profile/ProfileScreen';
import type { PlayerProfile } from '../../../src/store/api/generated/profiles';
import { VIEWER_ID } from '../../fixtures/account';
import {
  createMoneyStats,
  createPlayerBadge,
  createPlayerPage,
  createPlayerProfile,
  createRelatedPlayer,
  NO_SESSIONS,
} from '../../fixtures/players';
import { FakeServer } from '../../support/FakeServer';
import { loseConnection } from '../../support/loseConnection';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const PROFILE_ROUTE = `GET /users/${VIEWER_ID}`;

function createServer(overrides: Partial<PlayerProfile> = {}) {
  return new FakeServer()
    .reply(
      PROFILE_ROUTE,
      createPlayerProfile({ relationship: 'self', ...overrides }),
    )
    .reply(`${PROFILE_ROUTE}/badges`, [createPlayerBadge()])
    .reply('GET /friends', createPlayerPage())
    .reply('GET /friend-requests', createPlayerPage())
    .reply('GET /head2head', []);
}

async function touchChart(label: RegExp, locationX: number) {
  fireEvent(await screen.findByLabelText(label), 'responderGrant', {
    nativeEvent: { locationX },
  });
}

describe('states', () => {
  it('shows the name above a skeleton while loading', async () => {
    await renderScreen(ProfileScreen, {
      server: createServer()
        .hold(PROFILE_ROUTE)
        .hold(`${PROFILE_ROUTE}/badges`),
    });

    expect(screen.getByText('RiverRat')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('shows the lifetime totals', async () => {
    await renderScreen(ProfileScreen, { server: createServer() });

    expect(await screen.findByText('+$1,240')).toBeOnTheScreen();
    expect(screen.getByLabelText('Win rate: 58%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hours: 196.4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Dinners: 11')).toBeOnTheScreen();
  });

  it('points to the leagues before the first session', async () => {
    const { navigations } = await renderScreen(ProfileScreen, {
      server: createServer(NO_SESSIONS),
    });

    await pressButton('Go to Leagues');

    expect(navigations).toEqual([
      { name: 'Home', params: { screen: 'Leagues' } },
    ]);
  });

  it('keeps settings reachable when the profile fails to load', async () => {
    await renderScreen(ProfileScreen, {
      server: createServer().refuse(PROFILE_ROUTE, 500, 'Try again.'),
    });

    expect(
      await screen.findByText('Couldn’t load your stats'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Settings' })).toBeEnabled();
  });

  it('keeps the totals while offline', async () => {
    const server = createServer();
    await renderScreen(ProfileScreen, { server });
    await screen.findByText('+$1,240');

    await loseConnection(server);

    expect(screen.getByText('+$1,240')).toBeOnTheScreen();
  });

  it('counts a friend request as it arrives', async () => {
    const server = createServer();
    await renderScreen(ProfileScreen, { server });
    await screen.findByText('Find players');
    server.reply(
      'GET /friend-requests',
      createPlayerPage([
        createRelatedPlayer({ relationship: 'requestReceived' }),
      ]),
    );

    await act(async () => server.publish({ type: 'friendship.updated' }));

    expect(await screen.findByText('1 new request')).toBeOnTheScreen();
  });

  it('shows a locked badge’s progress when it is pressed', async () => {
    await renderScreen(ProfileScreen, { server: createServer() });

    await pressButton('Felt Mileage, locked');

    expect(await screen.findByText('62 of 100')).toBeOnTheScreen();
  });
});

describe('charts', () => {
  it.each([1, 2500])(
    'draws a profit graph of %d sessions',
    async sessionCount => {
      const money = [createMoneyStats(Array(sessionCount).fill(100))];

      await renderScreen(ProfileScreen, { server: createServer({ money }) });

      const graph = await screen.findByLabelText(/^Profit graph/);
      const [path] = graph.findAll(node => typeof node.props.d === 'string');
      expect(path.props.d).toMatch(/^M[\d.,L]+Z$/);
    },
  );

  it('shows a session’s net when its point is touched', async () => {
    await renderScreen(ProfileScreen, { server: createServer() });

    await touchChart(/^Profit graph/, 0);

    expect(screen.getByText('Mar 1, 2019')).toBeOnTheScreen();
    expect(screen.getByText('−$45')).toBeOnTheScreen();
  });

  it('steps through sessions with a screen reader', async () => {
    await renderScreen(ProfileScreen, { server: createServer() });

    fireEvent(
      await screen.findByLabelText(/^Profit graph/),
      'accessibilityAction',
      { nativeEvent: { actionName: 'decrement' } },
    );

    expect(
      screen.getByLabelText('Profit graph. Mar 1, 2019: −$45'),
    ).toBeOnTheScreen();
  });

  it('shows a month’s result when its bar is touched', async () => {
    await renderScreen(ProfileScreen, { server: createServer() });

    await touchChart(/^Monthly results/, 0);

    expect(screen.getByText('−$7')).toBeOnTheScreen();
  });

  it('switches the profit to another currency', async () => {
    const money = [createMoneyStats([5000]), createMoneyStats([-1200], 'EUR')];
    await renderScreen(ProfileScreen, { server: createServer({ money }) });

    fireEvent.press(await screen.findByRole('tab', { name: 'EUR' }));

    expect(screen.getByText('−€12')).toBeOnTheScreen();
  });

  it('has no switch for a single currency', async () => {
    await renderScreen(ProfileScreen, { server: createServer() });
    await screen.findByText('+$1,240');

    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  });
});
