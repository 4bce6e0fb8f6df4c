import { screen, waitFor } from '@testing-library/react-native';
import HandOverLeagueScreen from '../../../src/screens/Leagues/HandOverLeagueScreen';
import {
  createLeague,
  createMember,
  LEAGUE_ID,
  VIEWER_PLAYER,
} from '../../fixtures/leagues';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const HAND_OVER_ROUTE = `PUT /leagues/${LEAGUE_ID}/commissioner`;

function renderSuccessors(otherMembers) {
  const viewer = createMember('RiverRat', {
    ...VIEWER_PLAYER,
    isCommissioner: true,
  });
  const server = new FakeServer()
    .reply(`GET /leagues/${LEAGUE_ID}`, createLeague())
    .reply(`GET /leagues/${LEAGUE_ID}/members`, [viewer, ...otherMembers])
    .reply(HAND_OVER_ROUTE, createLeague({ isCommissioner: false }));
  return renderScreen(HandOverLeagueScreen, {
    server,
    params: { leagueId: LEAGUE_ID },
  });
}

it('hands the role to the chosen member after a confirmation', async () => {
  const { server, hasGoneBack } = await renderSuccessors([
    createMember('Maya'),
  ]);
  await pressButton('Choose Maya');

  await pressButton('Hand over');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(server.getRequests(HAND_OVER_ROUTE)).toMatchObject([
    { body: { membershipId: 'maya-membership' } },
  ]);
});

it('says when there is no other member', async () => {
  await renderSuccessors([]);

  expect(await screen.findByText('Nobody to choose')).toBeOnTheScreen();
});
