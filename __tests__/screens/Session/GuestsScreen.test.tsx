import { fireEventAsync, screen } from '@testing-library/react-native';
import GuestsScreen from '../../../src/screens/Session/GuestsScreen';
import { createLeague, createMember } from '../../fixtures/leagues';
import { createSessionPlayer, GUEST_NAME } from '../../fixtures/sessions';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const GUESTS_ROUTE = 'GET /leagues/league/guests';
const LINK_ROUTE = 'POST /leagues/league/guests/guest/link';

function createGuestServer(league = {}) {
  const guest = {
    ...createSessionPlayer(GUEST_NAME),
    membershipId: 'guest',
    sessionCount: 3,
    net: 4500,
  };
  return new FakeServer()
    .reply('GET /leagues/league', createLeague(league))
    .reply('GET /leagues/league/members', [createMember('Maya')])
    .reply(GUESTS_ROUTE, [guest]);
}

function renderGuests(server: FakeServer) {
  return renderScreen(GuestsScreen, { params: { leagueId: 'league' }, server });
}

async function linkGuestToMaya() {
  await pressButton(`Link ${GUEST_NAME}`);
  await fireEventAsync.press(
    await screen.findByRole('radio', { name: 'Maya' }),
  );
  await pressButton('Link to Maya');
}

it('shows a skeleton while loading', async () => {
  await renderGuests(createGuestServer().hold(GUESTS_ROUTE));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('says what failed after an error', async () => {
  await renderGuests(
    createGuestServer().refuse(GUESTS_ROUTE, 500, 'Try later.'),
  );

  expect(await screen.findByText('Couldn’t load the guests')).toBeOnTheScreen();
});

it('has an empty state', async () => {
  await renderGuests(createGuestServer().reply(GUESTS_ROUTE, []));

  expect(await screen.findByText('No guests yet')).toBeOnTheScreen();
});

it('shows an ordinary member the totals and no link button', async () => {
  await renderGuests(createGuestServer({ isCommissioner: false }));

  expect(await screen.findByText('+$45')).toBeOnTheScreen();
  expect(screen.getByText('3 sessions')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Link/ })).toBeNull();
});

it('links a guest to the picked member', async () => {
  const { server } = await renderGuests(createGuestServer().reply(LINK_ROUTE));

  await linkGuestToMaya();

  expect(
    await screen.findByText(/results now belong to Maya/),
  ).toBeOnTheScreen();
  expect(server.getRequests(LINK_ROUTE)).toMatchObject([
    { body: { membershipId: 'maya-membership' } },
  ]);
});

it('shows the server’s refusal of a link', async () => {
  await renderGuests(
    createGuestServer().refuse(LINK_ROUTE, 409, 'They both played.'),
  );

  await linkGuestToMaya();

  expect(await screen.findByText('They both played.')).toBeOnTheScreen();
});
