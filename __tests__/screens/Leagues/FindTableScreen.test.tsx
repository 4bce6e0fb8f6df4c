import { fireEvent, screen } from '@testing-library/react-native';
import FindTableScreen from '../../../src/screens/Leagues/FindTableScreen';
import { AUSTIN } from '../../fixtures/account';
import { createJoinRequest, createPublicLeague } from '../../fixtures/leagues';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const LIST_ROUTE = 'GET /public-leagues';
const JOIN_ROUTE = 'POST /join-requests';

/** Serves `league` in Austin, the user's city, and no league elsewhere. */
function serveLeague(server, league) {
  return server.reply(LIST_ROUTE, ({ params }) => ({
    items: params.cityId === AUSTIN.id ? [league] : [],
    nextCursor: null,
  }));
}

function renderTables(league = createPublicLeague()) {
  return renderScreen(FindTableScreen, {
    server: serveLeague(new FakeServer(), league),
  });
}

it('lists the leagues of the user’s city', async () => {
  await renderTables();

  expect(await screen.findByText('$20 buy-in')).toBeOnTheScreen();
  expect(screen.getByText('9 members')).toBeOnTheScreen();
});

describe('a searched city without a league', () => {
  const WACO = { ...AUSTIN, id: 1, name: 'Waco' };

  async function selectWaco(server) {
    server.reply('GET /cities', [WACO]);
    await pressButton(/^City/);
    fireEvent.changeText(await screen.findByLabelText('Search cities'), 'waco');
    await pressButton(/Waco/);
  }

  it('says that it has no tables', async () => {
    const { server } = await renderTables();

    await selectWaco(server);

    expect(await screen.findByText('No tables in Waco yet')).toBeOnTheScreen();
  });

  it('offers to create a league there', async () => {
    const { server, navigations } = await renderTables();
    await selectWaco(server);

    await pressButton('Create a league');

    expect(navigations).toEqual([
      { name: 'CreateLeague', params: { city: WACO } },
    ]);
  });
});

it('marks a league as requested', async () => {
  const { server } = await renderTables();
  server.reply(JOIN_ROUTE, () => {
    serveLeague(server, createPublicLeague({ requestStatus: 'pending' }));
    return createJoinRequest();
  });

  await pressButton('Request seat in Thursday Game');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it('shows why a request is refused', async () => {
  const { server } = await renderTables();
  server.refuse(JOIN_ROUTE, 404, 'No league found');

  await pressButton('Request seat in Thursday Game');

  expect(await screen.findByText('No league found')).toBeOnTheScreen();
});

it('opens a league that the user is in', async () => {
  const { navigations } = await renderTables(
    createPublicLeague({ requestStatus: 'active' }),
  );

  await pressButton('Open league Thursday Game');

  expect(navigations).toMatchObject([{ name: 'LeagueHome' }]);
});
