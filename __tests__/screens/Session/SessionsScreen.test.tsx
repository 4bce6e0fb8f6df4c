import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import SessionsScreen from '../../../src/screens/Session/SessionsScreen';
import { createLeague, createMember } from '../../fixtures/leagues';
import {
  createSessionDetail,
  createSessionSummary,
} from '../../fixtures/sessions';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';
import { createSessionServer, findRequestBody } from './renderLiveSession';

const LIST_ROUTE = 'GET /leagues/league/sessions';
const START_ROUTE = 'POST /leagues/league/sessions';

function createLeagueServer({ league = {}, sessions = [] } = {}) {
  return createSessionServer([['Maya', 'buyin', 2000]])
    .reply('GET /leagues/league', createLeague(league))
    .reply('GET /leagues/league/members', [
      createMember('Maya'),
      createMember('Theo'),
    ])
    .reply('GET /leagues/league/guests', [])
    .reply(LIST_ROUTE, { items: sessions, nextCursor: null });
}

function renderSessions(server = createLeagueServer()) {
  return renderScreen(SessionsScreen, {
    params: { leagueId: 'league' },
    server,
  });
}

describe('the list', () => {
  it('shows a skeleton while loading', async () => {
    await renderSessions(createLeagueServer().hold(LIST_ROUTE));

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('says what failed after an error', async () => {
    await renderSessions(
      createLeagueServer().refuse(LIST_ROUTE, 500, 'Try later.'),
    );

    expect(
      await screen.findByText('Couldn’t load the sessions'),
    ).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await renderSessions();

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  });

  it('opens a session’s recap', async () => {
    const { navigations } = await renderSessions(
      createLeagueServer({ sessions: [createSessionSummary()] }),
    );

    await pressButton(/4h 18m/);

    expect(navigations).toEqual([
      { name: 'SessionRecap', params: { sessionId: 'session' } },
    ]);
  });

  it('marks an unbalanced import', async () => {
    const session = createSessionSummary({
      isImported: true,
      endedAt: null,
      imbalance: 100,
    });

    await renderSessions(createLeagueServer({ sessions: [session] }));

    expect(await screen.findByText(/Imported$/)).toBeOnTheScreen();
    expect(screen.getByText('Off by 1')).toBeOnTheScreen();
  });

  it('loads older sessions at its end', async () => {
    const olderSession = createSessionSummary({
      id: 'older',
      localDate: '2021-03-25',
    });
    await renderSessions(
      createLeagueServer().reply(LIST_ROUTE, ({ params }) =>
        params.cursor
          ? { items: [olderSession], nextCursor: null }
          : { items: [createSessionSummary()], nextCursor: 'cursor' },
      ),
    );

    await fireEventAsync(await screen.findByText('April 2021'), 'endReached');

    expect(await screen.findByText('March 2021')).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  it('summarizes the open session', async () => {
    await renderSessions(
      createLeagueServer({ league: { openSessionId: 'session' } }),
    );

    expect(await screen.findByText('1 player')).toBeOnTheScreen();
    expect(screen.getByText('$20 bought in')).toBeOnTheScreen();
  });

  it('offers an ordinary member no start', async () => {
    await renderSessions(
      createLeagueServer({ league: { isCommissioner: false } }),
    );

    await screen.findByText('Thursday Game');
    expect(screen.queryByRole('button', { name: 'Start session' })).toBeNull();
  });
});

describe('the start sheet', () => {
  it('starts with the ticked members and opens the session', async () => {
    const { server, navigations } = await renderSessions(
      createLeagueServer().reply(START_ROUTE, createSessionDetail()),
    );

    await pressButton('Start session');
    await fireEventAsync.press(
      await screen.findByRole('checkbox', { name: 'Theo' }),
    );
    await pressButton('Start with 1 player');

    expect(await findRequestBody(server, START_ROUTE)).toMatchObject({
      membershipIds: ['theo-membership'],
    });
    await waitFor(() =>
      expect(navigations).toMatchObject([{ name: 'LiveSession' }]),
    );
  });

  it('shows the server’s refusal', async () => {
    await renderSessions(
      createLeagueServer().refuse(START_ROUTE, 409, 'Already live.'),
    );

    await pressButton('Start session');
    await pressButton('Start with an empty table');

    expect(await screen.findByText('Already live.')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { server } = await renderSessions();
    await pressButton('Start session');

    await act(async () => server.setReachable(false));

    expect(
      await screen.findByText('Starting a session needs a connection.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Start with/ })).toBeDisabled();
  });
});
