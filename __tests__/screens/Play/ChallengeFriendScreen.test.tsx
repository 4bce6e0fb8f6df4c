import { act, screen, waitFor } from '@testing-library/react-native';
import ChallengeFriendScreen from '../../../src/screens/Play/ChallengeFriendScreen';
import { FRIEND_POLLING_INTERVAL_MS } from '../../../src/screens/Play/usePolledFriendRecords';
import { createChallenge, createFriendRecord } from '../../fixtures/play';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

function renderFriends(
  records = [createFriendRecord('Maya', { isOnline: true })],
) {
  const server = new FakeServer()
    .reply('GET /head2head', records)
    .reply('POST /challenges', createChallenge());
  return renderScreen(ChallengeFriendScreen, { server });
}

it('lists online friends, then busy ones, then offline ones', async () => {
  await renderFriends([
    createFriendRecord('Abe'),
    createFriendRecord('Maya', { isOnline: true, isInMatch: true }),
    createFriendRecord('Theo', { isOnline: true }),
  ]);

  const names = await screen.findAllByText(/^(Abe|Maya|Theo)$/);

  expect(names.map(name => name.props.children)).toEqual([
    'Theo',
    'Maya',
    'Abe',
  ]);
});

it('disables the challenge of a friend who is in a match', async () => {
  await renderFriends([
    createFriendRecord('Maya', { isOnline: true, isInMatch: true }),
  ]);

  expect(
    await screen.findByRole('button', { name: 'Challenge Maya' }),
  ).toBeDisabled();
});

it('shows that a friend has finished their match', async () => {
  const record = createFriendRecord('Maya', { isOnline: true });
  const { server } = await renderFriends([{ ...record, isInMatch: true }]);
  await screen.findByText('In a match');
  server.reply('GET /head2head', [record]);

  await act(() => jest.advanceTimersByTimeAsync(FRIEND_POLLING_INTERVAL_MS));

  expect(await screen.findByText('Online')).toBeOnTheScreen();
});

it('opens the waiting screen after sending a challenge', async () => {
  const { navigations } = await renderFriends();

  await pressButton('Challenge Maya');

  await waitFor(() =>
    expect(navigations).toEqual([
      { name: 'SentChallenge', params: { challengeId: 'challenge' } },
    ]),
  );
});

it('says that the friend is busy', async () => {
  const { server } = await renderFriends();
  server.refuse('POST /challenges', 409, 'They’re in another match right now.');

  await pressButton('Challenge Maya');

  expect(
    await screen.findByText('They’re in another match right now.'),
  ).toBeOnTheScreen();
});

it('disables challenges while offline', async () => {
  const { server } = await renderFriends();
  const button = await screen.findByRole('button', { name: 'Challenge Maya' });

  await act(async () => server.setReachable(false));

  expect(
    await screen.findByText('Challenging a friend needs a connection.'),
  ).toBeOnTheScreen();
  expect(button).toBeDisabled();
});

it('leads a player without friends to add some', async () => {
  const { navigations } = await renderFriends([]);

  await pressButton('Add friends');

  expect(navigations).toEqual([{ name: 'Friends' }]);
});

it('shows a skeleton while the friends load', async () => {
  await renderScreen(ChallengeFriendScreen, {
    server: new FakeServer().hold('GET /head2head'),
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('says that the friends failed to load', async () => {
  await renderScreen(ChallengeFriendScreen, {
    server: new FakeServer().refuse('GET /head2head', 500, 'Try again.'),
  });

  expect(
    await screen.findByText('Couldn’t load your friends'),
  ).toBeOnTheScreen();
});
