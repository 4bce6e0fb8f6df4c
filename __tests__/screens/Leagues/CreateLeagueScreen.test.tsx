import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import CreateLeagueScreen from '../../../src/screens/Leagues/CreateLeagueScreen';
import { AUSTIN } from '../../fixtures/account';
import { createLeague } from '../../fixtures/leagues';
import { FakeServer } from '../../support/FakeServer';
import { loseConnection } from '../../support/loseConnection';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const CREATE_ROUTE = 'POST /leagues';

function renderForm(
  server = new FakeServer().reply(CREATE_ROUTE, createLeague()),
) {
  return renderScreen(CreateLeagueScreen, { server });
}

async function submitForm({ name = 'Thursday Game', buyIn = '20' } = {}) {
  fireEvent.changeText(await screen.findByLabelText('League name'), name);
  fireEvent.changeText(screen.getByLabelText('Buy-in'), buyIn);
  await pressButton('Create league');
}

it('creates a private league in the user’s city', async () => {
  const { server } = await renderForm();

  await submitForm({ name: 'Kitchen Table', buyIn: '25' });

  expect(server.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
    name: 'Kitchen Table',
    buyIn: 2500,
    currency: 'USD',
    cityId: AUSTIN.id,
    isPublic: false,
  });
});

it('starts with the city of its route', async () => {
  const city = { ...AUSTIN, id: 1, name: 'Waco' };

  await renderScreen(CreateLeagueScreen, { params: { city } });

  expect(screen.getByText('Waco, Texas')).toBeOnTheScreen();
});

it('opens the new league', async () => {
  const { server, navigations } = await renderForm();

  await submitForm();

  const leagueId = server.getRequests(CREATE_ROUTE)[0].body.id;
  await waitFor(() =>
    expect(navigations).toEqual([{ name: 'LeagueHome', params: { leagueId } }]),
  );
});

it('sends the buy-in in the minor units of the picked currency', async () => {
  const { server } = await renderForm();
  server.reply('GET /currencies', [
    { code: 'JPY', exponent: 0, name: 'Japanese Yen' },
  ]);
  await pressButton('Currency: USD');
  fireEvent.changeText(
    await screen.findByLabelText('Search currencies'),
    'yen',
  );
  fireEvent.press(await screen.findByRole('radio', { name: 'Japanese Yen' }));

  await submitForm({ buyIn: '3000' });

  expect(server.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
    buyIn: 3000,
    currency: 'JPY',
  });
});

it('asks for a name', async () => {
  await renderForm();

  await submitForm({ name: ' ' });

  expect(await screen.findByText('Give your league a name.')).toBeOnTheScreen();
});

it.each(['', '0', '20.5', '10001'])('rejects a buy-in of %j', async buyIn => {
  await renderForm();

  await submitForm({ buyIn });

  expect(
    await screen.findByText('Enter a whole amount from 1 to 10,000.'),
  ).toBeOnTheScreen();
});

it('keeps the input beside a refusal', async () => {
  await renderForm(new FakeServer().refuse(CREATE_ROUTE, 400, 'Pick a city.'));

  await submitForm({ name: 'Kitchen Table' });

  expect(await screen.findByText('Pick a city.')).toBeOnTheScreen();
  expect(screen.getByLabelText('League name')).toHaveDisplayValue(
    'Kitchen Table',
  );
});

it('retries with the same league id', async () => {
  const { server } = await renderForm(
    new FakeServer().refuse(CREATE_ROUTE, 500, 'Try again.'),
  );
  await submitForm();
  await screen.findByText('Try again.');

  await submitForm();

  const [firstRequest, secondRequest] = server.getRequests(CREATE_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it('saves a change that was made after a timeout', async () => {
  const { server } = await renderForm(
    new FakeServer().refuse(CREATE_ROUTE, 504, 'Try again.'),
  );
  await submitForm({ buyIn: '20' });
  await screen.findByText('Try again.');
  server.reply(CREATE_ROUTE, createLeague());

  await submitForm({ buyIn: '50' });

  const leagueId = server.getRequests(CREATE_ROUTE)[0].body.id;
  expect(server.getRequests(`PATCH /leagues/${leagueId}`)).toMatchObject([
    { body: { buyIn: 5000 } },
  ]);
});

it('cannot be submitted offline', async () => {
  const { server } = await renderForm();

  await loseConnection(server);

  expect(screen.getByRole('button', { name: 'Create league' })).toBeDisabled();
});
