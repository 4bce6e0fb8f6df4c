import { screen } from '@testing-library/react-native';
import Head2HeadChart from '../../../src/components/Play/Head2HeadChart';
import { createFriendRecord } from '../../fixtures/play';
import { FakeServer } from '../../support/FakeServer';
import { renderScreen } from '../../support/renderScreen';

it('totals real opponents and their mirrors separately', async () => {
  const server = new FakeServer().reply('GET /head2head', [
    createFriendRecord('Maya', {
      real: { winCount: 10, lossCount: 5 },
      mirror: { winCount: 9, lossCount: 12 },
    }),
    createFriendRecord('Theo', { real: { winCount: 8, lossCount: 6 } }),
  ]);

  await renderScreen(Head2HeadChart, { server });

  expect(
    await screen.findByLabelText('Real opponents: won 18, lost 11'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Their mirrors: won 9, lost 12'),
  ).toBeOnTheScreen();
});

it.each([
  [{ winCount: 3, lossCount: 1 }, '75% wins'],
  [{ winCount: 0, lossCount: 0 }, 'No matches yet'],
])('captions a record of %j as "%s"', async (real, expectedText) => {
  const server = new FakeServer().reply('GET /head2head', [
    createFriendRecord('Maya', { real }),
  ]);

  await renderScreen(Head2HeadChart, { server });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('offers a retry when the record fails to load', async () => {
  await renderScreen(Head2HeadChart, {
    server: new FakeServer().refuse('GET /head2head', 500, 'Try again.'),
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
});
