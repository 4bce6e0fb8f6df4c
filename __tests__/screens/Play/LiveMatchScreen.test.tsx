import { act, screen, waitFor } from '@testing-library/react-native';
import {
  cacheCurrentMatchId,
  matchEndpoints,
} from '../../../src/store/api/matchEndpoints';
import { serverTimeOffsetMeasured } from '../../../src/store/slices/connectionSlice';
import {
  createDeadline,
  createLiveMatch,
  createSeatView,
} from '../../fixtures/play';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import {
  LEAVE_ROUTE,
  MATCH_ROUTE,
  OPPONENT_LEFT,
  publishMatch,
  renderMatch,
  renderWithServer,
} from './renderLiveMatch';

it('shows a skeleton while the match loads', async () => {
  await renderWithServer(new FakeServer().hold(MATCH_ROUTE));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('says that the match failed to load', async () => {
  await renderWithServer(
    new FakeServer().refuse(MATCH_ROUTE, 500, 'Try again.'),
  );

  expect(await screen.findByText('Couldn’t load the match')).toBeOnTheScreen();
});

it.each([
  { currentMatchId: 'match', expectedMatchId: null },
  { currentMatchId: 'rematch', expectedMatchId: 'rematch' },
])(
  'changes the current match from $currentMatchId to $expectedMatchId when it closes',
  async ({ currentMatchId, expectedMatchId }) => {
    const { store } = await renderWithServer(
      new FakeServer().hold(MATCH_ROUTE),
    );
    await act(async () => store.dispatch(cacheCurrentMatchId(currentMatchId)));

    await pressButton('Back');

    const { data } = matchEndpoints.endpoints.getCurrentMatch.select()(
      store.getState(),
    );
    expect(data).toEqual({ matchId: expectedMatchId });
  },
);

describe('time and connection', () => {
  it('runs the clock on server time', async () => {
    const { store } = await renderMatch();

    await act(async () => store.dispatch(serverTimeOffsetMeasured(96_000)));

    expect(screen.getByRole('timer', { name: '3:24 left' })).toBeOnTheScreen();
  });

  it('keeps the phone awake during the match', async () => {
    const { services } = await renderMatch();

    const [{ value: release }] = services.display.keepAwake.mock.results;
    expect(release).not.toHaveBeenCalled();
  });

  it('lets the phone lock once the match has ended', async () => {
    const { server, services } = await renderMatch();

    await publishMatch(server, { revision: 2, outcome: OPPONENT_LEFT });

    const [{ value: release }] = services.display.keepAwake.mock.results;
    expect(release).toHaveBeenCalled();
  });

  it('counts down the turn', async () => {
    await renderMatch({ turnDeadlineAt: createDeadline(12_000) });

    expect(
      screen.getByRole('timer', { name: '12 seconds to act' }),
    ).toBeOnTheScreen();
  });

  it('shows when a disconnected opponent forfeits', async () => {
    await renderMatch({ opponentForfeitsAt: createDeadline(17_000) });

    expect(screen.getByText('Forfeits in 0:17')).toBeOnTheScreen();
  });

  it('says that it is reconnecting', async () => {
    const { server } = await renderMatch();

    await act(async () => server.setReachable(false));

    expect(
      screen.getByText('Reconnecting… Keep the app open.'),
    ).toBeOnTheScreen();
  });

  it('disables the controls without a connection', async () => {
    const { server } = await renderMatch();

    await act(async () => server.setReachable(false));

    expect(
      await screen.findByText('Your move needs a connection.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call 10' })).toBeDisabled();
  });

  it('enables the controls when the connection returns', async () => {
    const { server } = await renderMatch();
    await act(async () => server.setReachable(false));
    await screen.findByText('Your move needs a connection.');

    await act(async () => server.setReachable(true));

    expect(
      await screen.findByRole('button', { name: 'Call 10', disabled: false }),
    ).toBeOnTheScreen();
  });

  it('fetches the missed actions after reconnecting', async () => {
    const { server } = await renderMatch({
      view: createSeatView({ actions: ['call'] }),
    });
    await act(async () => server.setReachable(false));

    server
      .reply(
        MATCH_ROUTE,
        createLiveMatch({
          revision: 2,
          view: createSeatView({ actions: ['call', 60] }),
        }),
      )
      .setReachable(true);

    expect(
      await screen.findByRole('button', { name: 'Call 40' }),
    ).toBeEnabled();
  });
});

describe('ending', () => {
  it('concedes the match when the viewer confirms leaving', async () => {
    const { server, hasGoneBack } = await renderMatch();
    server.reply(
      LEAVE_ROUTE,
      createLiveMatch({
        revision: 2,
        outcome: { winnerSeatIndex: 1, reason: 'left' },
      }),
    );

    await pressButton('Leave match');
    await pressButton('Leave');

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(server.getRequests(LEAVE_ROUTE)).toHaveLength(1);
  });

  it('shows the result when the opponent leaves', async () => {
    const { server } = await renderMatch();

    await publishMatch(server, { revision: 2, outcome: OPPONENT_LEFT });

    expect(screen.getByText('Maya left the match.')).toBeOnTheScreen();
  });
});
