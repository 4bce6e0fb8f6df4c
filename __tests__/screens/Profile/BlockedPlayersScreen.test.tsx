import { screen } from '@testing-library/react-native';
import BlockedPlayersScreen from '../../../src/screens/Profile/BlockedPlayersScreen';
import { createPlayerPage, createRelatedPlayer } from '../../fixtures/players';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

it('shows a skeleton while loading', async () => {
  await renderScreen(BlockedPlayersScreen, {
    server: new FakeServer().hold('GET /blocks'),
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('shows an error when the list fails to load', async () => {
  await renderScreen(BlockedPlayersScreen, {
    server: new FakeServer().refuse('GET /blocks', 500, 'Try again.'),
  });

  expect(
    await screen.findByText('Couldn’t load blocked players'),
  ).toBeOnTheScreen();
});

it('shows the empty state after the last player is unblocked', async () => {
  const blockedPlayer = createRelatedPlayer({ relationship: 'blocked' });
  const server = new FakeServer()
    .reply('GET /blocks', createPlayerPage([blockedPlayer]))
    .reply('DELETE /blocks/maya');
  await renderScreen(BlockedPlayersScreen, { server });
  await screen.findByText('Maya');
  server.reply('GET /blocks', createPlayerPage());

  await pressButton('Unblock: Maya');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
