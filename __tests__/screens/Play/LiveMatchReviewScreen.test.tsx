import { screen } from '@testing-library/react-native';
import LiveMatchReviewScreen from '../../../src/screens/Play/LiveMatchReviewScreen';
import { createHandView } from '../../fixtures/play';
import { FakeServer } from '../../support/FakeServer';
import { renderScreen } from '../../support/renderScreen';

const HANDS_ROUTE = 'GET /matches/match/hands';

function renderReview(server: FakeServer) {
  return renderScreen(LiveMatchReviewScreen, {
    params: { matchId: 'match', opponentName: 'Maya' },
    server,
  });
}

it('lists the hands of the match', async () => {
  await renderReview(
    new FakeServer().reply(HANDS_ROUTE, [
      createHandView({ actions: [60, 'fold'] }),
    ]),
  );

  expect(await screen.findByText('Maya folded. You win 40.')).toBeOnTheScreen();
});

it('shows a skeleton while the hands load', async () => {
  await renderReview(new FakeServer().hold(HANDS_ROUTE));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('says that the hands failed to load', async () => {
  await renderReview(new FakeServer().refuse(HANDS_ROUTE, 500, 'Try again.'));

  expect(await screen.findByText('Couldn’t load the hands')).toBeOnTheScreen();
});
