import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import ProfileEditorScreen from '../../../src/screens/Profile/ProfileEditorScreen';
import { AUSTIN, createAccount } from '../../fixtures/account';
import { createAccountWithProfile } from '../../fixtures/players';
import { FakeServer } from '../../support/FakeServer';
import { loseConnection } from '../../support/loseConnection';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const SAVE_ROUTE = 'PATCH /me/profile';
const VERIFIED_ACCOUNT = createAccountWithProfile({ verified: true });

function createServer() {
  return new FakeServer().reply(SAVE_ROUTE, createAccount());
}

function enterName(displayName: string) {
  return fireEventAsync.changeText(
    screen.getByLabelText('Display name'),
    displayName,
  );
}

async function saveName(displayName: string) {
  await enterName(displayName);
  await pressButton('Save');
}

it('sends the name and the city', async () => {
  const server = createServer();
  await renderScreen(ProfileEditorScreen, { server });

  await saveName('SewerRat');

  expect(server.getRequests(SAVE_ROUTE)).toMatchObject([
    { body: { displayName: 'SewerRat', cityId: AUSTIN.id } },
  ]);
});

it('goes back after saving', async () => {
  const { hasGoneBack } = await renderScreen(ProfileEditorScreen, {
    server: createServer(),
  });

  await saveName('SewerRat');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});

it('asks before Back leaves a save that has no reply yet', async () => {
  await renderScreen(ProfileEditorScreen, {
    server: createServer().hold(SAVE_ROUTE),
  });
  await saveName('SewerRat');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps a taken name and shows the server’s message', async () => {
  await renderScreen(ProfileEditorScreen, {
    server: createServer().refuse(SAVE_ROUTE, 409, 'That name is taken.'),
  });

  await saveName('Maya');

  expect(await screen.findByText('That name is taken.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Maya');
});

it('disables Save while it is submitting', async () => {
  await renderScreen(ProfileEditorScreen, {
    server: createServer().hold(SAVE_ROUTE),
  });

  await saveName('SewerRat');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('warns before a new name clears the gold check', async () => {
  const server = createServer();
  await renderScreen(ProfileEditorScreen, {
    server,
    account: VERIFIED_ACCOUNT,
  });

  await saveName('SewerRat');

  expect(await screen.findByText('Give up your gold check?')).toBeOnTheScreen();
  expect(server.getRequests(SAVE_ROUTE)).toEqual([]);
});

it('saves the name once the warning is accepted', async () => {
  const { hasGoneBack } = await renderScreen(ProfileEditorScreen, {
    server: createServer(),
    account: VERIFIED_ACCOUNT,
  });
  await saveName('SewerRat');

  await pressButton('Change name');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});

it('asks before Back discards a typed name', async () => {
  const { hasGoneBack } = await renderScreen(ProfileEditorScreen);
  await enterName('SewerRat');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  expect(hasGoneBack()).toBe(false);
});

it('goes back once discarding is confirmed', async () => {
  const { hasGoneBack } = await renderScreen(ProfileEditorScreen);
  await enterName('SewerRat');
  await pressButton('Back');

  await pressButton('Discard');

  expect(hasGoneBack()).toBe(true);
});

it('disables Save while offline', async () => {
  const server = createServer();
  await renderScreen(ProfileEditorScreen, { server });
  await enterName('SewerRat');

  await loseConnection(server);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
