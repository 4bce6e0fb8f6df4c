import type {
  CurrentMatch,
  HandView,
} from '../../src/store/api/generated/matches';
import { expect, test } from '../support/fixtures';
import { createFriendship } from '../support/friends';
import { checkOrCall, playUntilResult } from '../support/play';

const MATCH_DURATION_MS = 5 * 60_000;

test('starts overtime at 5:00 and ends the match with the first hand that is not split', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const challenger = await server.createPlayer('Maya');
  const opponent = await server.createPlayer('Theo');
  await createFriendship(challenger, opponent);
  const { page: challengerPage } = await openPhone({
    player: challenger,
    link: 'play',
  });
  const { page: opponentPage } = await openPhone({ player: opponent });
  const pages = [challengerPage, opponentPage];
  await challengerPage
    .getByRole('button', { name: /^Challenge friend/ })
    .click();
  await challengerPage
    .getByRole('button', { name: `Challenge ${opponent.displayName}` })
    .click();
  await opponentPage.getByRole('button', { name: 'Accept' }).click();
  await challengerPage.getByText('Blinds 10/20').waitFor();
  const { matchId } =
    await challenger.api.get<CurrentMatch>('/matches/current');

  // This also times out the first turn, which folds the only regular hand.
  await server.advanceClock(MATCH_DURATION_MS);

  await Promise.all(
    pages.map(async page => {
      await expect(page.getByText('This hand decides it')).toBeVisible();
      await playUntilResult(page, checkOrCall);
      await expect(
        page.getByText(/the deciding hand in overtime/),
      ).toBeVisible();
    }),
  );
  const [, ...overtimeHands] = await challenger.api.get<HandView[]>(
    `/matches/${matchId}/hands`,
  );
  const decidedHands = overtimeHands.filter(
    hand => hand.result?.winnerSeatIndex !== null,
  );
  expect(decidedHands).toEqual([overtimeHands.at(-1)]);
  const [{ result, seatIndex }] = decidedHands;
  const winnerPage =
    result?.winnerSeatIndex === seatIndex ? challengerPage : opponentPage;
  await expect(
    winnerPage.getByRole('heading', { name: 'You win' }),
  ).toBeVisible();
});
