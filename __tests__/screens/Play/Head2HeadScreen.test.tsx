import { act, screen } from '@testing-library/react-native';
import Head2HeadScreen from '../../../src/screens/Play/Head2HeadScreen';
import { createFriendRecord } from '../../fixtures/play';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const RECORDS_ROUTE = 'GET /head2head';
const RECORDS = [
  createFriendRecord('Maya', {
    real: { winCount: 7, lossCount: 4 },
    mirror: { winCount: 1, lossCount: 2 },
  }),
  createFriendRecord('Theo', { real: { winCount: 3, lossCount: 5 } }),
];

function renderRecords(records = RECORDS) {
  return renderScreen(Head2HeadScreen, {
    server: new FakeServer().reply(RECORDS_ROUTE, records),
  });
}

it('splits a friend’s record into real and mirror matches', async () => {
  await renderRecords();

  expect(
    await screen.findByLabelText(
      'Maya. Offline. Real: won 7, lost 4. Mirror: won 1, lost 2',
    ),
  ).toBeOnTheScreen();
});

it('sums every match into the lifetime record', async () => {
  await renderRecords();

  expect(
    await screen.findByLabelText('Lifetime record: won 11, lost 11'),
  ).toBeOnTheScreen();
});

it('shows a friend coming online', async () => {
  const { server } = await renderRecords();
  await screen.findByText('Theo');

  await act(async () =>
    server.publish({
      type: 'presence.changed',
      userId: 'theo',
      isOnline: true,
      lastSeenAt: new Date().toISOString(),
    }),
  );

  expect(await screen.findByLabelText(/^Theo\. Online/)).toBeOnTheScreen();
});

it('keeps the records but hides the online status while offline', async () => {
  const { server } = await renderRecords([
    createFriendRecord('Maya', { isOnline: true }),
  ]);
  await screen.findByText('Online');

  await act(async () => server.setReachable(false));

  expect(await screen.findByLabelText(/^Maya\. Real/)).toBeOnTheScreen();
});

it('opens a friend’s profile', async () => {
  const { navigations } = await renderRecords();

  await pressButton(/^Maya/);

  expect(navigations).toEqual([
    { name: 'PlayerProfile', params: { userId: 'maya' } },
  ]);
});

it('suggests adding friends when there are none', async () => {
  await renderRecords([]);

  expect(await screen.findByText('No rivals yet')).toBeOnTheScreen();
});

it('shows a skeleton while the record loads', async () => {
  await renderScreen(Head2HeadScreen, {
    server: new FakeServer().hold(RECORDS_ROUTE),
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('loads the record again after a failure', async () => {
  const server = new FakeServer().refuse(RECORDS_ROUTE, 500, 'Try again.');
  await renderScreen(Head2HeadScreen, { server });
  await screen.findByText('Couldn’t load your record');
  server.reply(RECORDS_ROUTE, RECORDS);

  await pressButton('Retry');

  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});
