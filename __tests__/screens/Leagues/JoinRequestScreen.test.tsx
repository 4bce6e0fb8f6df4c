import { act, screen, waitFor } from '@testing-library/react-native';
import JoinRequestScreen from '../../../src/screens/Leagues/JoinRequestScreen';
import { createJoinRequest, LEAGUE_ID } from '../../fixtures/leagues';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const { membershipId, league } = createJoinRequest();
const REQUEST_ROUTE = `GET /join-requests/${membershipId}`;
const WITHDRAW_ROUTE = `DELETE /join-requests/${membershipId}`;

async function renderWaitingRequest() {
  const server = new FakeServer().reply(REQUEST_ROUTE, createJoinRequest());
  const view = await renderScreen(JoinRequestScreen, {
    server,
    params: { membershipId },
  });
  await screen.findByText('Waiting for commissioner');
  return view;
}

async function withdrawRequest() {
  await pressButton('Withdraw request');
  await pressButton('Withdraw');
}

function publishAnswer(server) {
  return act(async () =>
    server.publish({ type: 'membership.updated', leagueId: LEAGUE_ID }),
  );
}

it('offers the league as soon as the request is approved', async () => {
  const { server, navigations } = await renderWaitingRequest();
  server.reply(REQUEST_ROUTE, createJoinRequest({ status: 'active' }));

  await publishAnswer(server);
  await pressButton('Open league');

  expect(navigations).toEqual([
    { name: 'LeagueHome', params: { leagueId: LEAGUE_ID } },
  ]);
});

it('says when the request is declined', async () => {
  const { server } = await renderWaitingRequest();
  server.refuse(REQUEST_ROUTE, 404, 'No league found');

  await publishAnswer(server);

  expect(await screen.findByText('No seat this time')).toBeOnTheScreen();
});

it('names the league that declined the request', async () => {
  const { server } = await renderWaitingRequest();
  server.refuse(REQUEST_ROUTE, 404, 'No league found');

  await publishAnswer(server);

  expect(
    await screen.findByText(new RegExp(`^${league.name} declined`)),
  ).toBeOnTheScreen();
});

it('goes back after a confirmed withdrawal', async () => {
  const { server, hasGoneBack } = await renderWaitingRequest();
  server.reply(WITHDRAW_ROUTE);

  await withdrawRequest();

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});

it('shows why a withdrawal is refused', async () => {
  const { server } = await renderWaitingRequest();
  server.refuse(WITHDRAW_ROUTE, 409, 'No longer waiting.');

  await withdrawRequest();

  expect(await screen.findByText('No longer waiting.')).toBeOnTheScreen();
});
