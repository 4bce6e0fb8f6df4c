import { DEFAULT_DIALS } from '@homefelt/domain';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import BuildBotScreen from '../../../src/screens/Play/BuildBotScreen';
import { SAVED_BOT } from '../../fixtures/bots';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const SAVE_ROUTE = `PUT /bots/${SAVED_BOT.id}`;
const DELETE_ROUTE = `DELETE /bots/${SAVED_BOT.id}`;

function renderEditor(server = new FakeServer()) {
  return renderScreen(BuildBotScreen, { server, params: { bot: SAVED_BOT } });
}

function setDial(label: string, value: number) {
  return fireEventAsync(screen.getByLabelText(label), 'change', {
    nativeEvent: { value },
  });
}

function typeName(name: string) {
  return fireEventAsync.changeText(screen.getByLabelText('Bot name'), name);
}

it('updates the meter as a dial moves', async () => {
  await renderEditor();

  await setDial('Aggression', 0);

  expect(screen.getByLabelText('Difficulty 5 of 10, Solid')).toBeOnTheScreen();
});

it('saves the edits and goes back', async () => {
  const server = new FakeServer().reply(SAVE_ROUTE, SAVED_BOT);
  const { hasGoneBack } = await renderEditor(server);
  await typeName(' Aunt May ');
  await setDial('Tilt', 90);

  await pressButton('Save bot');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(server.getRequests(SAVE_ROUTE)).toMatchObject([
    { body: { name: 'Aunt May', dials: { ...SAVED_BOT.dials, tilt: 90 } } },
  ]);
});

it.each([
  ['  ', 'Give your bot a name.'],
  ['x'.repeat(21), 'Use at most 20 characters.'],
])('explains why the name "%s" is not valid', async (name, expectedMessage) => {
  await renderEditor();
  await typeName(name);

  await pressButton('Save bot');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('disables the button while saving', async () => {
  await renderEditor(new FakeServer().hold(SAVE_ROUTE));

  await pressButton('Save bot');

  expect(screen.getByRole('button', { name: 'Save bot' })).toBeDisabled();
});

it('keeps the input when the server refuses the bot', async () => {
  await renderEditor(
    new FakeServer().refuse(SAVE_ROUTE, 409, 'Too many bots.'),
  );
  await typeName('Aunt May');

  await pressButton('Save bot');

  expect(await screen.findByText('Too many bots.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bot name')).toHaveDisplayValue('Aunt May');
});

it('says that saving or deleting needs a connection', async () => {
  await renderEditor(new FakeServer().setReachable(false));

  expect(
    await screen.findByText('Saving or deleting needs a connection.'),
  ).toBeOnTheScreen();
});

it('disables deleting while offline', async () => {
  await renderEditor(new FakeServer().setReachable(false));

  expect(
    await screen.findByRole('button', { name: 'Delete bot', disabled: true }),
  ).toBeOnTheScreen();
});

it('plays a new bot before it is saved', async () => {
  const { navigations } = await renderScreen(BuildBotScreen);
  await setDial('Bluff frequency', 100);

  await pressButton('Play');

  const opponent = {
    kind: 'custom',
    name: 'Your bot',
    dials: { ...DEFAULT_DIALS, bluff: 100 },
  };
  expect(navigations).toEqual([
    { name: 'TrainingMatch', params: { opponent } },
  ]);
});

it('asks before discarding edits', async () => {
  await renderEditor();
  await setDial('Tilt', 90);

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('deletes an edited bot after one confirmation', async () => {
  const server = new FakeServer().reply(DELETE_ROUTE);
  const { hasGoneBack } = await renderEditor(server);
  await setDial('Tilt', 90);

  await pressButton('Delete bot');
  await pressButton('Delete');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(server.getRequests(DELETE_ROUTE)).toHaveLength(1);
});

it('shows why a deletion failed', async () => {
  await renderEditor(new FakeServer().refuse(DELETE_ROUTE, 429, 'Slow down.'));

  await pressButton('Delete bot');
  await pressButton('Delete');

  expect(await screen.findByText('Slow down.')).toBeOnTheScreen();
});
