import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import EditLeagueScreen from '../../../src/screens/Leagues/EditLeagueScreen';
import { AUSTIN } from '../../fixtures/account';
import { createLeague, LEAGUE_ID } from '../../fixtures/leagues';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const EDIT_ROUTE = `PATCH /leagues/${LEAGUE_ID}`;

function renderForm(league = createLeague()) {
  const server = new FakeServer()
    .reply(`GET /leagues/${LEAGUE_ID}`, league)
    .reply(EDIT_ROUTE, league);
  return renderScreen(EditLeagueScreen, {
    server,
    params: { leagueId: LEAGUE_ID },
  });
}

async function renameLeague(name) {
  fireEvent.changeText(await screen.findByLabelText('League name'), name);
}

it('saves a change together with the other values', async () => {
  const { server } = await renderForm();
  fireEvent.press(await screen.findByRole('switch', { name: 'Public league' }));

  await pressButton('Save changes');

  expect(server.getRequests(EDIT_ROUTE)[0].body).toEqual({
    name: 'Thursday Game',
    buyIn: 2000,
    currency: 'USD',
    cityId: AUSTIN.id,
    isPublic: true,
  });
});

it('disables saving until a value changes', async () => {
  await renderForm();

  expect(
    await screen.findByRole('button', { name: 'Save changes' }),
  ).toBeDisabled();
});

it('goes back after saving', async () => {
  const { hasGoneBack } = await renderForm();
  await renameLeague('Friday Game');

  await pressButton('Save changes');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});

it('asks before discarding a change', async () => {
  await renderForm();
  await renameLeague('Friday Game');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('locks the currency once the league has a session', async () => {
  await renderForm(createLeague({ hasSessions: true }));

  expect(
    await screen.findByRole('button', { name: 'Currency: USD' }),
  ).toBeDisabled();
});
