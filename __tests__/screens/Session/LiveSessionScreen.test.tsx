import { act, screen, waitFor } from '@testing-library/react-native';
import { createEntry, createLedger, GUEST_NAME } from '../../fixtures/sessions';
import { pressButton } from '../../support/pressButton';
import {
  createSessionServer,
  findRow,
  LEDGER_ROUTE,
  pressRow,
  renderLiveSession,
} from './renderLiveSession';

const SESSION_IDS = { leagueId: 'league', sessionId: 'session' };

it('shows a skeleton while loading', async () => {
  await renderLiveSession(createSessionServer().hold(LEDGER_ROUTE));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('loads the table on Retry after an error', async () => {
  const server = createSessionServer().refuse(LEDGER_ROUTE, 500, 'Try later.');
  await renderLiveSession(server);
  await screen.findByText('Couldn’t load the session');
  server.reply(LEDGER_ROUTE, createLedger([['Maya', 'buyin', 2000]]));

  await pressButton('Retry');

  expect(await findRow('Maya')).toBeOnTheScreen();
});

it('invites the first buy-in at an empty table', async () => {
  await renderLiveSession(createSessionServer());

  expect(await screen.findByText('The table is open')).toBeOnTheScreen();
});

it('shows each player’s buy-ins, cash-out and net', async () => {
  await renderLiveSession(
    createSessionServer([
      ['Maya', 'buyin', 2000],
      ['Maya', 'rebuy', 1000],
      ['Maya', 'cashout', 6550],
    ]),
  );

  expect(await findRow('Maya')).toHaveTextContent(
    'Cashed out$30$65.50+$35.50',
    { exact: false },
  );
});

it('shows a guest’s status', async () => {
  await renderLiveSession(createSessionServer([[GUEST_NAME, 'buyin', 2000]]));

  expect(await findRow(GUEST_NAME)).toHaveTextContent(/Playing/);
});

it('shows what is still on the table', async () => {
  await renderLiveSession(
    createSessionServer([
      ['Maya', 'buyin', 2000],
      ['Theo', 'buyin', 2000],
      ['Maya', 'cashout', 500],
    ]),
  );

  expect(await screen.findByTestId('table-total')).toHaveTextContent(
    'Still on the table$35$5 of $40 cashed out1 of 2 players',
  );
});

it('adds an entry from another phone', async () => {
  const server = createSessionServer([['Maya', 'buyin', 2000]]);
  await renderLiveSession(server);
  await findRow('Maya');
  const entry = createEntry(2, ['Maya', 'rebuy', 2000]);

  await act(async () => server.publish({ type: 'entry.created', entry }));

  expect(await findRow('Maya')).toHaveTextContent(/1 rebuy\$40/);
});

it('marks the same entry from two authors as a possible duplicate', async () => {
  await renderLiveSession(
    createSessionServer([
      ['Maya', 'buyin', 2000],
      ['Maya', 'buyin', 2000, { authorMembershipId: 'RiverRat' }],
    ]),
  );

  expect(await findRow('Maya')).toHaveTextContent(/Possible duplicate/);
});

it('keeps the table under a banner while offline', async () => {
  const server = createSessionServer([['Maya', 'buyin', 2000]]);
  await renderLiveSession(server);
  await findRow('Maya');

  await act(async () => server.setReachable(false));

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(await findRow('Maya')).toBeOnTheScreen();
});

it('offers an ordinary member no control over other players or the end', async () => {
  await renderLiveSession(
    createSessionServer([['Maya', 'buyin', 2000]], { isCommissioner: false }),
  );

  await pressRow('Maya');

  expect(await screen.findByText('Buy-in $20')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {
      name: /Edit|Delete|Add player|End session/,
      includeHiddenElements: true,
    }),
  ).toBeNull();
});

it('opens the recap when the session locks', async () => {
  const server = createSessionServer([['Maya', 'buyin', 2000]]);
  const { navigations } = await renderLiveSession(server);
  await findRow('Maya');

  await act(async () =>
    server.publish({ type: 'session.locked', ...SESSION_IDS }),
  );

  await waitFor(() =>
    expect(navigations).toEqual([
      { name: 'SessionRecap', params: { sessionId: 'session' } },
    ]),
  );
});

it('says so when the session is discarded', async () => {
  const server = createSessionServer();
  await renderLiveSession(server);
  await screen.findByText('The table is open');
  server.refuse(LEDGER_ROUTE, 404, 'No session found.');

  await act(async () =>
    server.publish({ type: 'session.discarded', ...SESSION_IDS }),
  );

  expect(await screen.findByText('This session is gone')).toBeOnTheScreen();
});
