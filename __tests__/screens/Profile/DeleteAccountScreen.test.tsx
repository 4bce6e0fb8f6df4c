import { screen, waitFor } from '@testing-library/react-native';
import DeleteAccountScreen from '../../../src/screens/Profile/DeleteAccountScreen';
import {
  createLeaguePlayer,
  createLeagueSummary,
} from '../../fixtures/leagues';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

it('signs out and discards unsent writes once the account is deleted', async () => {
  const { auth } = await renderScreen(DeleteAccountScreen, {
    server: new FakeServer().reply('DELETE /me'),
  });

  await confirmDeletion();

  await waitFor(() =>
    expect(auth.signOut).toHaveBeenCalledWith({ shouldDiscardWrites: true }),
  );
});

it('stays signed in and shows the server’s refusal', async () => {
  const { auth } = await renderScreen(DeleteAccountScreen, {
    server: new FakeServer().refuse(
      'DELETE /me',
      409,
      'Hand over Thursday Game first.',
    ),
  });

  await confirmDeletion();

  expect(
    await screen.findByText('Hand over Thursday Game first.'),
  ).toBeOnTheScreen();
  expect(auth.signOut).not.toHaveBeenCalled();
});

it('disables the confirmation while it is submitting', async () => {
  await renderScreen(DeleteAccountScreen, {
    server: new FakeServer().hold('DELETE /me'),
  });

  await confirmDeletion();

  expect(
    await screen.findByRole('button', {
      name: 'Delete for good',
      disabled: true,
    }),
  ).toBeOnTheScreen();
});

it('asks a commissioner to hand over a league with other members', async () => {
  const league = createLeagueSummary({
    isCommissioner: true,
    otherMembers: [createLeaguePlayer('Maya')],
  });

  await renderScreen(DeleteAccountScreen, {
    server: new FakeServer().reply('GET /leagues', [league]),
  });

  expect(await screen.findByText('Thursday Game')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Delete my account' }),
  ).toBeDisabled();
});

it('says that deleting needs a connection while offline', async () => {
  await renderScreen(DeleteAccountScreen, {
    server: new FakeServer().setReachable(false),
  });

  expect(
    await screen.findByText('Deleting your account needs a connection.'),
  ).toBeOnTheScreen();
});
