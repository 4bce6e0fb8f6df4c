import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import LiveMatchResult from '../../../src/components/Play/LiveMatchResult';
import {
  createChallenge,
  createHandView,
  createLiveMatch,
} from '../../fixtures/play';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const HANDS_ROUTE = 'GET /matches/match/hands';
const HANDS = [createHandView({ actions: ['fold'] })];
const OUTCOME = { winnerSeatIndex: 0, reason: 'bust' } as const;

function renderResult({
  match = createLiveMatch(),
  server = new FakeServer().reply(HANDS_ROUTE, HANDS),
} = {}) {
  return renderScreen(
    () => <LiveMatchResult match={match} outcome={OUTCOME} />,
    { server },
  );
}

it('tells a screen reader the outcome', async () => {
  await renderResult();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'You win. You took every chip.',
  );
});

it('challenges the same friend to a rematch', async () => {
  const { server } = await renderResult();
  server.reply('POST /challenges', createChallenge());

  await pressButton('Rematch');

  expect(server.getRequests('POST /challenges')[0].body).toMatchObject({
    opponentId: 'maya',
  });
});

it('starts a rematch against the same mirror', async () => {
  const { server } = await renderResult({
    match: createLiveMatch({ kind: 'mirror' }),
  });
  server.hold('POST /mirror-matches');

  await pressButton('Rematch');

  expect(server.getRequests('POST /mirror-matches')[0].body).toMatchObject({
    ownerId: 'maya',
  });
});

it('returns from the result to the previous screen', async () => {
  const { hasGoneBack } = await renderResult();

  await pressButton('Close result');

  expect(hasGoneBack()).toBe(true);
});

it('returns from the result to the Play hub', async () => {
  const { navigations } = await renderResult();

  await pressButton('Done');

  expect(navigations).toEqual([{ name: 'Home', params: { screen: 'Play' } }]);
});

it('says that the hands failed to load', async () => {
  await renderResult({
    server: new FakeServer().refuse(HANDS_ROUTE, 500, 'Try again.'),
  });

  expect(await screen.findByText('Couldn’t load the hands.')).toBeOnTheScreen();
});

it('loads the hands on a retry', async () => {
  const server = new FakeServer().refuse(HANDS_ROUTE, 500, 'Try again.');
  await renderResult({ server });
  await screen.findByText('Couldn’t load the hands.');
  server.reply(HANDS_ROUTE, HANDS);

  await pressButton('Retry');

  expect(await screen.findByText('Review hands')).toBeOnTheScreen();
});

it('opens the hand review', async () => {
  const { navigations } = await renderResult();

  await pressButton(/Review hands/);

  expect(navigations).toEqual([
    {
      name: 'HandReview',
      params: { hands: HANDS, opponentName: 'Maya' },
    },
  ]);
});
