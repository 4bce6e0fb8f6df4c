import { act, screen } from '@testing-library/react-native';
import PlayerProfileScreen from '../../../src/screens/Profile/PlayerProfileScreen';
import type { PlayerProfile } from '../../../src/store/api/generated/profiles';
import { createPlayerProfile, NO_SESSIONS } from '../../fixtures/players';
import { FakeServer } from '../../support/FakeServer';
import { loseConnection } from '../../support/loseConnection';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const PROFILE_ROUTE = 'GET /users/maya';

function createServer(overrides: Partial<PlayerProfile> = {}) {
  return new FakeServer()
    .reply(PROFILE_ROUTE, createPlayerProfile(overrides))
    .reply(`${PROFILE_ROUTE}/badges`, []);
}

function renderProfile(server: FakeServer) {
  return renderScreen(PlayerProfileScreen, {
    server,
    params: { userId: 'maya' },
  });
}

it('shows a skeleton while loading', async () => {
  await renderProfile(
    createServer().hold(PROFILE_ROUTE).hold(`${PROFILE_ROUTE}/badges`),
  );

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('offers a retry when the profile fails to load', async () => {
  await renderProfile(createServer().refuse(PROFILE_ROUTE, 500, 'Try again.'));

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

it('offers to go back from the profile of a deleted account', async () => {
  const { hasGoneBack } = await renderProfile(
    createServer().refuse(PROFILE_ROUTE, 404, 'This player is gone.'),
  );

  await pressButton('Go back');

  expect(hasGoneBack()).toBe(true);
});

it('drops the cached profile of a friend who has deleted their account', async () => {
  const server = createServer({ relationship: 'friend' });
  await renderProfile(server);
  await screen.findByText('Maya');
  server.refuse(PROFILE_ROUTE, 404, 'This player is gone.');

  await act(async () => server.publish({ type: 'friendship.updated' }));

  expect(await screen.findByText('This player is gone.')).toBeOnTheScreen();
});

it('shows "Hidden" and the hours when the server omits money', async () => {
  await renderProfile(createServer({ money: null }));

  expect(await screen.findByText('Hidden')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours: 196.4')).toBeOnTheScreen();
});

it('says when the player has no sessions', async () => {
  await renderProfile(createServer(NO_SESSIONS));

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});

it('marks a verified player', async () => {
  await renderProfile(createServer({ verified: true }));

  expect(await screen.findByLabelText('Verified')).toBeOnTheScreen();
});

it.each([
  ['Add friend', 'POST /users/maya/friend-request', 'none'],
  ['Cancel request', 'DELETE /users/maya/friend-request', 'requestSent'],
  ['Decline', 'DELETE /users/maya/friend-request', 'requestReceived'],
  ['Accept', 'POST /users/maya/friend-request/accept', 'requestReceived'],
  ['Unblock', 'DELETE /blocks/maya', 'blocked'],
] as const)(
  'sends "%s" as %s',
  async (buttonName, expectedRoute, relationship) => {
    const server = createServer({ relationship }).reply(expectedRoute);
    await renderProfile(server);

    await pressButton(buttonName);

    expect(server.getRequests(expectedRoute)).toHaveLength(1);
  },
);

it('shows the server’s refusal of a request', async () => {
  await renderProfile(
    createServer().refuse(
      'POST /users/maya/friend-request',
      403,
      'Not allowed.',
    ),
  );

  await pressButton('Add friend');

  expect(await screen.findByText('Not allowed.')).toBeOnTheScreen();
});

it('disables Decline while Accept is being sent', async () => {
  await renderProfile(
    createServer({ relationship: 'requestReceived' }).hold(
      'POST /users/maya/friend-request/accept',
    ),
  );

  await pressButton('Accept');

  expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
});

it('disables the request while offline', async () => {
  const server = createServer();
  await renderProfile(server);
  await screen.findByText('Maya');

  await loseConnection(server);

  expect(screen.getByRole('button', { name: 'Add friend' })).toBeDisabled();
});

it.each([
  ['Remove friend', 'Remove friend', 'DELETE /friends/maya'],
  ['Block player', 'Block', 'PUT /blocks/maya'],
])(
  'sends "%s" after a confirmation',
  async (menuItem, confirmLabel, expectedRoute) => {
    const server = createServer({ relationship: 'friend' }).reply(
      expectedRoute,
    );
    await renderProfile(server);
    await pressButton('More options');
    await pressButton(menuItem);

    await pressButton(confirmLabel);

    expect(server.getRequests(expectedRoute)).toHaveLength(1);
  },
);

it('has no menu on the viewer’s own profile', async () => {
  await renderProfile(createServer({ relationship: 'self' }));
  await screen.findByText('Maya');

  expect(
    screen.queryByRole('button', { name: 'More options' }),
  ).not.toBeOnTheScreen();
});
