import { act, screen, waitFor } from '@testing-library/react-native';
import LeaguesScreen from '../../../src/screens/Leagues/LeaguesScreen';
import {
  createJoinRequest,
  createLeagueSummary,
  LEAGUE_ID,
} from '../../fixtures/leagues';
import { FakeServer } from '../../support/FakeServer';
import { loseConnection } from '../../support/loseConnection';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

function renderLeagues(leagues, joinRequests = []) {
  const server = new FakeServer()
    .reply('GET /leagues', leagues)
    .reply('GET /join-requests', joinRequests);
  return renderScreen(LeaguesScreen, { server });
}

it('shows a league’s day count with the viewer’s rank and net', async () => {
  const viewerStanding = {
    rank: 2,
    playerCount: 9,
    net: 18_500,
    netTrend: [0, 18_500],
  };

  await renderLeagues([createLeagueSummary({ viewerStanding })]);

  expect(await screen.findByText('Day 37/100')).toBeOnTheScreen();
  expect(screen.getByText('2nd of 9')).toBeOnTheScreen();
  expect(screen.getByText('+$185')).toBeOnTheScreen();
});

it('counts the requests that wait for the commissioner', async () => {
  await renderLeagues([createLeagueSummary({ pendingRequestCount: 2 })]);

  expect(await screen.findByText('2 requests')).toBeOnTheScreen();
});

it('opens a league', async () => {
  const { navigations } = await renderLeagues([createLeagueSummary()]);

  await pressButton(/Thursday Game/);

  expect(navigations).toEqual([
    { name: 'LeagueHome', params: { leagueId: LEAGUE_ID } },
  ]);
});

describe.each([
  ['without leagues', []],
  ['with a league', [createLeagueSummary()]],
])('%s', (_description, leagues) => {
  it.each([
    [/^Create/, 'CreateLeague'],
    ['Join by code', 'JoinLeague'],
    ['Find a Table', 'FindTable'],
  ])('has a %s button that opens %s', async (label, name) => {
    const { navigations } = await renderLeagues(leagues);

    await pressButton(label);

    expect(navigations).toEqual([{ name }]);
  });
});

it('marks a league as live when a session starts', async () => {
  const { server } = await renderLeagues([createLeagueSummary()]);
  await screen.findByText('Thursday Game');
  server.reply('GET /leagues', [createLeagueSummary({ isLive: true })]);

  await act(async () =>
    server.publish({ type: 'league.updated', leagueId: LEAGUE_ID }),
  );

  expect(await screen.findByText('Live now')).toBeOnTheScreen();
});

it('replaces a waiting request with the league once it is approved', async () => {
  const { server } = await renderLeagues([], [createJoinRequest()]);
  await screen.findByText('Waiting for commissioner');
  server
    .reply('GET /leagues', [createLeagueSummary()])
    .reply('GET /join-requests', []);

  await act(async () =>
    server.publish({ type: 'membership.updated', leagueId: LEAGUE_ID }),
  );

  expect(await screen.findByText('Day 37/100')).toBeOnTheScreen();
  await waitFor(() =>
    expect(
      screen.queryByText('Waiting for commissioner'),
    ).not.toBeOnTheScreen(),
  );
});

it('keeps the leagues readable offline', async () => {
  const { server } = await renderLeagues([createLeagueSummary()]);
  await screen.findByText('Thursday Game');

  await loseConnection(server);

  expect(screen.getByText('Thursday Game')).toBeOnTheScreen();
});

it('shows an error, not an empty list, when the join requests fail to load', async () => {
  const server = new FakeServer()
    .reply('GET /leagues', [])
    .refuse('GET /join-requests', 500, 'Try again later.');

  await renderScreen(LeaguesScreen, { server });

  expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
});

it('loads the standings of a listed league before it is opened', async () => {
  const { server } = await renderLeagues([createLeagueSummary()]);

  await waitFor(() =>
    expect(
      server.getRequests(`GET /leagues/${LEAGUE_ID}/standings`),
    ).not.toEqual([]),
  );
});
