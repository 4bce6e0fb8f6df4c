import { fireEventAsync, screen } from '@testing-library/react-native';
import StatVisibilityScreen from '../../../src/screens/Profile/StatVisibilityScreen';
import { createAccountWithProfile } from '../../fixtures/players';
import { FakeServer } from '../../support/FakeServer';
import { loseConnection } from '../../support/loseConnection';
import { renderScreen } from '../../support/renderScreen';

const SAVE_ROUTE = 'PATCH /me/profile';

function getOption(name: string) {
  return screen.getByRole('radio', { name });
}

it('says that league members always see the league’s money', async () => {
  await renderScreen(StatVisibilityScreen);

  expect(
    screen.getByText(/Members always see a league’s money/),
  ).toBeOnTheScreen();
});

it('checks an option once the server has saved it', async () => {
  const server = new FakeServer().reply(
    SAVE_ROUTE,
    createAccountWithProfile({ statVisibility: 'me' }),
  );
  await renderScreen(StatVisibilityScreen, { server });

  await fireEventAsync.press(getOption('Only me'));

  expect(
    await screen.findByRole('radio', { name: 'Only me', checked: true }),
  ).toBeOnTheScreen();
});

it('sends the chosen option', async () => {
  const { server } = await renderScreen(StatVisibilityScreen);

  await fireEventAsync.press(getOption('Only me'));

  expect(server.getRequests(SAVE_ROUTE)).toMatchObject([
    { body: { statVisibility: 'me' } },
  ]);
});

it('keeps the old option when saving fails', async () => {
  await renderScreen(StatVisibilityScreen, {
    server: new FakeServer().refuse(SAVE_ROUTE, 500, 'Try again.'),
  });

  await fireEventAsync.press(getOption('Only me'));

  expect(await screen.findByText('Try again.')).toBeOnTheScreen();
  expect(getOption('Friends only')).toBeChecked();
});

it('disables the options while offline', async () => {
  const server = new FakeServer();
  await renderScreen(StatVisibilityScreen, { server });

  await loseConnection(server);

  expect(getOption('Only me')).toBeDisabled();
});
