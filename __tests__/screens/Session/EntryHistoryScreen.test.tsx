import { act, screen } from '@testing-library/react-native';
import EntryHistoryScreen from '../../../src/screens/Session/EntryHistoryScreen';
import { createEntry, createEntryHistory } from '../../fixtures/sessions';
import { FakeServer } from '../../support/FakeServer';
import { renderScreen } from '../../support/renderScreen';

const HISTORY_ROUTE = 'GET /sessions/session/history';

function renderHistory(server: FakeServer) {
  return renderScreen(EntryHistoryScreen, {
    params: { sessionId: 'session' },
    server,
  });
}

it('shows a skeleton while loading', async () => {
  await renderHistory(new FakeServer().hold(HISTORY_ROUTE));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('says what failed after an error', async () => {
  await renderHistory(
    new FakeServer().refuse(HISTORY_ROUTE, 500, 'Try later.'),
  );

  expect(
    await screen.findByText('Couldn’t load the entries'),
  ).toBeOnTheScreen();
});

it.each([
  ['Maya bought in for $20', /Logged by RiverRat/, {}],
  [
    'Maya rebought for $20',
    /Logged offline by RiverRat/,
    { type: 'rebuy', wasQueuedOffline: true },
  ],
  [
    'Maya’s buy-in: $15 → $20',
    /Changed by RiverRat/,
    { action: 'edited', previousAmount: 1500 },
  ],
  ['Maya’s buy-in of $20', /Deleted by RiverRat/, { action: 'deleted' }],
])('shows "%s" with its author', async (title, authorText, item) => {
  await renderHistory(
    new FakeServer().reply(HISTORY_ROUTE, createEntryHistory([item])),
  );

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByText(authorText)).toBeOnTheScreen();
});

it.each([
  ['2021-04-08T23:30:00', '11:30 PM'],
  ['2021-04-09T00:30:00', 'Fri 12:30 AM'],
])(
  'dates an entry of %s as "%s" in a session of April 8',
  async (createdAt, expectedText) => {
    const history = {
      ...createEntryHistory([{ createdAt }]),
      localDate: '2021-04-08',
    };

    await renderHistory(new FakeServer().reply(HISTORY_ROUTE, history));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('replaces the empty state when an entry arrives', async () => {
  const server = new FakeServer().reply(HISTORY_ROUTE, createEntryHistory([]));
  await renderHistory(server);
  await screen.findByText('Nothing logged yet');
  server.reply(HISTORY_ROUTE, createEntryHistory([{}]));
  const entry = createEntry(1, ['Maya', 'buyin', 2000]);

  await act(async () => server.publish({ type: 'entry.created', entry }));

  expect(await screen.findByText('Maya bought in for $20')).toBeOnTheScreen();
});
