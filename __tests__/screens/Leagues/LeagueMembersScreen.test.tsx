import { act, screen } from '@testing-library/react-native';
import LeagueMembersScreen from '../../../src/screens/Leagues/LeagueMembersScreen';
import {
  createLeague,
  createMember,
  LEAGUE_ID,
  VIEWER_PLAYER,
} from '../../fixtures/leagues';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const MEMBERS_ROUTE = `GET /leagues/${LEAGUE_ID}/members`;
const REMOVE_ROUTE = 'DELETE /memberships/maya-membership';

function renderMembers({ isCommissioner = true } = {}) {
  const server = new FakeServer()
    .reply(`GET /leagues/${LEAGUE_ID}`, createLeague({ isCommissioner }))
    .reply(MEMBERS_ROUTE, [
      createMember('RiverRat', { ...VIEWER_PLAYER, isCommissioner }),
      createMember('Maya'),
    ])
    .reply(REMOVE_ROUTE);
  return renderScreen(LeagueMembersScreen, {
    server,
    params: { leagueId: LEAGUE_ID },
  });
}

it('marks the commissioner', async () => {
  await renderMembers();

  const [firstRow] = await screen.findAllByTestId('member');

  expect(firstRow).toHaveTextContent(/RiverRat.*Commissioner/);
});

it.each([
  { isCommissioner: true, expectedCount: 1 },
  { isCommissioner: false, expectedCount: 0 },
])(
  'offers $expectedCount removals when isCommissioner is $isCommissioner',
  async ({ isCommissioner, expectedCount }) => {
    await renderMembers({ isCommissioner });

    await screen.findByText('Thursday Game');
    await screen.findByText('Maya');

    expect(screen.queryAllByRole('button', { name: /^Remove/ })).toHaveLength(
      expectedCount,
    );
  },
);

it('removes a member after a confirmation', async () => {
  const { server } = await renderMembers();
  await pressButton('Remove Maya');

  await pressButton('Remove from league');

  expect(server.getRequests(REMOVE_ROUTE)).toHaveLength(1);
});

it('shows why a removal is refused', async () => {
  const { server } = await renderMembers();
  server.refuse(REMOVE_ROUTE, 403, 'Commissioner only.');
  await pressButton('Remove Maya');

  await pressButton('Remove from league');

  expect(await screen.findByText('Commissioner only.')).toBeOnTheScreen();
});

it('shows a refusal that arrives after the confirmation is dismissed', async () => {
  const { server } = await renderMembers();
  let sendResponse;
  server.handle(
    REMOVE_ROUTE,
    () =>
      new Promise(resolve => {
        sendResponse = resolve;
      }),
  );
  await pressButton('Remove Maya');
  await pressButton('Remove from league');
  await pressButton('Close sheet');

  await act(async () =>
    sendResponse({
      status: 403,
      data: { code: 'refused', message: 'Commissioner only.' },
    }),
  );

  expect(await screen.findByText('Commissioner only.')).toBeOnTheScreen();
});
