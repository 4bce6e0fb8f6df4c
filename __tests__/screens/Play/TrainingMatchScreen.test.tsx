import { MATCH_DURATION_MS, getBotStyle } from '@homefelt/domain';
import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import type { TrainingOpponent } from '../../../src/navigation/routes/playRoutes';
import TrainingMatchScreen from '../../../src/screens/Play/TrainingMatchScreen';
import { selectQueuedWrites } from '../../../src/store/slices/writeQueueSlice';
import { advanceTime } from '../../support/advanceTime';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';
import { startTestRuntime } from '../../support/startTestRuntime';

const UPLOAD_ROUTE = 'POST /training-matches';
const STATION: TrainingOpponent = { kind: 'style', styleId: 'station' };

function renderMatch(opponent: TrainingOpponent = STATION) {
  const server = new FakeServer().reply(UPLOAD_ROUTE);
  return renderScreen(TrainingMatchScreen, { params: { opponent }, server });
}

function getUploads(server: FakeServer) {
  return server.getRequests(UPLOAD_ROUTE).map(request => request.body);
}

/** Checks or calls if it is the viewer's turn, and otherwise lets the table advance. */
async function playStep() {
  const button = screen.queryByRole('button', {
    name: /^(Check|Call)/,
    disabled: false,
  });
  await (button
    ? fireEventAsync.press(button)
    : act(() => jest.advanceTimersByTimeAsync(2000)));
  return { hasActed: button !== null };
}

async function makeOneDecision() {
  let hasActed = false;
  while (!hasActed) {
    ({ hasActed } = await playStep());
  }
}

/** Runs the clock out first, so that the match ends within a few hands whatever the cards. */
async function playToResult() {
  jest.setSystemTime(Date.now() + MATCH_DURATION_MS);
  while (screen.queryByText('Rematch') === null) {
    await playStep();
  }
}

it.each<[string, TrainingOpponent]>([
  ['The Station', STATION],
  [
    'Uncle Ray',
    { kind: 'custom', name: 'Uncle Ray', dials: getBotStyle('rock').dials },
  ],
  ['Anti-Mirror', { kind: 'antiMirror' }],
])('seats %s', async (expectedName, opponent) => {
  await renderMatch(opponent);

  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

it('stops the clock while the app is in the background', async () => {
  const { services } = await renderMatch();

  await act(async () => services.lifecycle.emit(false));
  jest.setSystemTime(Date.now() + MATCH_DURATION_MS);
  await act(async () => services.lifecycle.emit(true));
  await advanceTime(1000);

  expect(screen.getByRole('timer', { name: '4:59 left' })).toBeOnTheScreen();
});

it('stays at the table when the viewer decides not to leave', async () => {
  const { hasGoneBack } = await renderMatch();

  await pressButton('Leave match');
  await pressButton('Keep playing');

  expect(hasGoneBack()).toBe(false);
});

it('closes without an upload when the viewer leaves before deciding anything', async () => {
  const { server, hasGoneBack } = await renderMatch();

  await pressButton('Leave match');
  await pressButton('Leave');

  expect(hasGoneBack()).toBe(true);
  expect(getUploads(server)).toEqual([]);
});

it('uploads the decisions of an abandoned match', async () => {
  const { server } = await renderMatch();
  await makeOneDecision();

  await pressButton('Leave match');
  await pressButton('Leave');

  expect(getUploads(server)).toMatchObject([
    { endReason: 'left', decisions: [expect.anything()] },
  ]);
});

it('drops an upload that the server refuses', async () => {
  const { server, store } = await renderMatch();
  server.refuse(UPLOAD_ROUTE, 400, 'That match is not valid.');
  await makeOneDecision();

  await pressButton('Leave match');
  await pressButton('Leave');

  expect(getUploads(server)).toHaveLength(1);
  await waitFor(() => expect(selectQueuedWrites(store.getState())).toEqual([]));
});

it('uploads the decisions of a killed match at the next launch', async () => {
  const { server, services } = await renderMatch();
  await makeOneDecision();
  await screen.unmountAsync();

  await startTestRuntime(services);

  await waitFor(() =>
    expect(getUploads(server)).toMatchObject([
      { endReason: 'left', decisions: [expect.anything()] },
    ]),
  );
});

it('uploads a finished match once, across a restart', async () => {
  const { server, services } = await renderMatch();
  await playToResult();

  await startTestRuntime(services);
  await advanceTime(100);

  expect(getUploads(server)).toMatchObject([
    { endReason: expect.stringMatching(/bust|overtime/) },
  ]);
});

it('starts a rematch against the same opponent', async () => {
  const { navigations } = await renderMatch();
  await playToResult();

  await pressButton('Rematch');

  expect(navigations).toEqual([
    { name: 'TrainingMatch', params: { opponent: STATION } },
  ]);
});
