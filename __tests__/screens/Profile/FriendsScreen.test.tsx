import { fireEvent, screen } from '@testing-library/react-native';
import FriendsScreen from '../../../src/screens/Profile/FriendsScreen';
import { createPlayerPage, createRelatedPlayer } from '../../fixtures/players';
import { advanceTime } from '../../support/advanceTime';
import { FakeServer } from '../../support/FakeServer';
import { loseConnection } from '../../support/loseConnection';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const FRIEND_PAGE = createPlayerPage([
  createRelatedPlayer({ relationship: 'friend' }),
]);
const REQUEST_PAGE = createPlayerPage([
  createRelatedPlayer({ relationship: 'requestReceived' }),
]);
const SUGGESTION = { ...createRelatedPlayer(), leagueName: 'Thursday Game' };

function createServer() {
  return new FakeServer()
    .reply('GET /friends', createPlayerPage())
    .reply('GET /friend-requests', createPlayerPage())
    .reply('GET /friend-suggestions', []);
}

function searchPlayers(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search players by name'), text);
}

it('shows a skeleton while loading', async () => {
  await renderScreen(FriendsScreen, {
    server: createServer()
      .hold('GET /friends')
      .hold('GET /friend-requests')
      .hold('GET /friend-suggestions'),
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('says when the user has no friends', async () => {
  await renderScreen(FriendsScreen, { server: createServer() });

  expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
});

it.each(['GET /friends', 'GET /friend-requests', 'GET /friend-suggestions'])(
  'shows an error when %s fails',
  async route => {
    await renderScreen(FriendsScreen, {
      server: createServer().refuse(route, 500, 'Try again.'),
    });

    expect(
      await screen.findByText('Couldn’t load your friends'),
    ).toBeOnTheScreen();
  },
);

it('opens a friend’s profile', async () => {
  const { navigations } = await renderScreen(FriendsScreen, {
    server: createServer().reply('GET /friends', FRIEND_PAGE),
  });

  await pressButton(/Maya/);

  expect(navigations).toEqual([
    { name: 'PlayerProfile', params: { userId: 'maya' } },
  ]);
});

it('moves an accepted request to the friends', async () => {
  const server = createServer()
    .reply('GET /friend-requests', REQUEST_PAGE)
    .reply('POST /users/maya/friend-request/accept');
  await renderScreen(FriendsScreen, { server });
  await screen.findByText('Requests');
  server
    .reply('GET /friend-requests', createPlayerPage())
    .reply('GET /friends', FRIEND_PAGE);

  await pressButton('Accept: Maya');

  expect(await screen.findByText('Austin')).toBeOnTheScreen();
  expect(screen.queryByText('Requests')).not.toBeOnTheScreen();
});

it('names the league of a suggested player', async () => {
  await renderScreen(FriendsScreen, {
    server: createServer().reply('GET /friend-suggestions', [SUGGESTION]),
  });

  expect(await screen.findByText('Thursday Game')).toBeOnTheScreen();
});

it('shows suggestions instead of the empty view', async () => {
  await renderScreen(FriendsScreen, {
    server: createServer().reply('GET /friend-suggestions', [SUGGESTION]),
  });
  await screen.findByText('From your leagues');

  expect(screen.queryByText('No friends yet')).not.toBeOnTheScreen();
});

it('confirms a request sent to a suggested player', async () => {
  await renderScreen(FriendsScreen, {
    server: createServer()
      .reply('GET /friend-suggestions', [SUGGESTION])
      .reply('POST /users/maya/friend-request'),
  });

  await pressButton('Add friend: Maya');

  expect(await screen.findByText('Friend request sent')).toBeOnTheScreen();
});

it.each([
  [100, 0],
  [1000, 1],
])(
  'when Cancel is pressed %i ms after Add, sends %i cancellations',
  async (delayMs, expectedCount) => {
    const server = createServer()
      .reply('GET /friend-suggestions', [SUGGESTION])
      .reply('POST /users/maya/friend-request');
    await renderScreen(FriendsScreen, { server });
    await screen.findByText('From your leagues');
    server
      .reply('GET /friend-suggestions', [])
      .reply(
        'GET /friend-requests',
        createPlayerPage([
          createRelatedPlayer({ relationship: 'requestSent' }),
        ]),
      );
    await pressButton('Add friend: Maya');
    await advanceTime(delayMs);

    await pressButton('Cancel request: Maya');

    expect(
      server.getRequests('DELETE /users/maya/friend-request'),
    ).toHaveLength(expectedCount);
  },
);

it('offers to add a player found by name', async () => {
  const server = createServer().reply('GET /users', [createRelatedPlayer()]);
  await renderScreen(FriendsScreen, { server });

  searchPlayers('ma');

  expect(
    await screen.findByRole('button', { name: 'Add friend: Maya' }),
  ).toBeEnabled();
});

it('trims the search text', async () => {
  const server = createServer().reply('GET /users', []);
  await renderScreen(FriendsScreen, { server });

  searchPlayers(' ma ');

  await screen.findByText('No players found');
  expect(server.getRequests('GET /users')).toMatchObject([
    { params: { query: 'ma' } },
  ]);
});

it('says when a search finds nobody', async () => {
  await renderScreen(FriendsScreen, {
    server: createServer().reply('GET /users', []),
  });

  searchPlayers('zzz');

  expect(await screen.findByText('No players found')).toBeOnTheScreen();
});

it('replaces earlier results with an error when a search fails', async () => {
  const server = createServer().reply('GET /users', [createRelatedPlayer()]);
  await renderScreen(FriendsScreen, { server });
  searchPlayers('ma');
  await screen.findByText('Maya');
  server.refuse('GET /users', 500, 'Try again.');

  searchPlayers('marcus');

  expect(await screen.findByText('Couldn’t search players')).toBeOnTheScreen();
});

it('says that answering needs a connection while offline', async () => {
  const server = createServer().reply('GET /friend-requests', REQUEST_PAGE);
  await renderScreen(FriendsScreen, { server });
  await screen.findByText('Maya');

  await loseConnection(server);

  expect(
    screen.getByText('Answering a request needs a connection.'),
  ).toBeOnTheScreen();
});
