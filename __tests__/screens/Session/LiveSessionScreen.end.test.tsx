import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { createEntry, type EntrySpec } from '../../fixtures/sessions';
import { pressButton } from '../../support/pressButton';
import {
  createSessionServer,
  findRequestBody,
  renderLiveSession,
} from './renderLiveSession';

const END_ROUTE = 'POST /sessions/session/end';
const BALANCE_ROUTE = 'POST /sessions/session/balance';
const LOCK_LABEL = 'End and lock results';

/** Maya and Theo each buy in for 2000. */
function createCashedOutEntries(
  mayaCashOut: number,
  theoCashOut: number,
  fields = {},
): EntrySpec[] {
  return [
    ['Maya', 'buyin', 2000, fields],
    ['Theo', 'buyin', 2000, fields],
    ['Maya', 'cashout', mayaCashOut, fields],
    ['Theo', 'cashout', theoCashOut, fields],
  ];
}

async function openEndSheet(server) {
  const rendered = await renderLiveSession(server);
  await pressButton('End session');
  return rendered;
}

describe('an unbalanced table', () => {
  it.each([
    [0, /a buy-in logged twice/],
    [1050, /a missed rebuy/],
  ])(
    'with a second cash-out of %i suggests %s',
    async (cashOut, expectedCause) => {
      await openEndSheet(
        createSessionServer(createCashedOutEntries(3000, cashOut)),
      );

      expect(await screen.findByText(expectedCause)).toBeOnTheScreen();
    },
  );

  it.each([
    [0, 'Off by 10', 'Cash-outs are $10 short of the buy-ins.'],
    [1050, 'Off by 0.50', 'Cash-outs are $0.50 over the buy-ins.'],
  ])(
    'with a second cash-out of %i is "%s"',
    async (cashOut, title, direction) => {
      await openEndSheet(
        createSessionServer(createCashedOutEntries(3000, cashOut)),
      );

      expect(await screen.findByText(title)).toBeOnTheScreen();
      expect(screen.getByText(direction)).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: LOCK_LABEL })).toBeNull();
    },
  );

  it('lists the missing cash-outs and offers no balancing', async () => {
    await openEndSheet(createSessionServer([['Maya', 'buyin', 2000]]));

    expect(
      await screen.findByRole('button', { name: 'Cash out Maya' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Balance the table')).toBeNull();
  });

  it('returns from a cash-out whose buy-in another phone deletes', async () => {
    const { server } = await openEndSheet(
      createSessionServer([['Maya', 'buyin', 2000]]),
    );
    await pressButton('Cash out Maya');
    const entry = createEntry(1, [
      'Maya',
      'buyin',
      2000,
      { revision: 2, deleted: true },
    ]);

    await act(async () => server.publish({ type: 'entry.updated', entry }));

    expect(await screen.findByText('Discard this session?')).toBeOnTheScreen();
  });

  it('lists the possible duplicates', async () => {
    const duplicate: EntrySpec = [
      'Maya',
      'buyin',
      2000,
      { authorMembershipId: 'RiverRat' },
    ];
    await openEndSheet(
      createSessionServer([duplicate, ...createCashedOutEntries(3000, 1000)]),
    );

    expect(await screen.findAllByText('Maya bought in for $20')).toHaveLength(
      2,
    );
  });

  it('previews each cash-out of a spread difference', async () => {
    await openEndSheet(createSessionServer(createCashedOutEntries(3000, 899)));

    await pressButton('Balance the table');

    expect(await screen.findByText('$30 → $30.51')).toBeOnTheScreen();
    expect(screen.getByText('$8.99 → $9.49')).toBeOnTheScreen();
  });

  it('balances once the difference is assigned to one player', async () => {
    const editedCashOut = createEntry(4, [
      'Theo',
      'cashout',
      1000,
      { revision: 5 },
    ]);
    const server = createSessionServer(createCashedOutEntries(3000, 850)).reply(
      BALANCE_ROUTE,
      [editedCashOut],
    );
    await openEndSheet(server);

    await pressButton('Balance the table');
    await fireEventAsync.press(
      await screen.findByRole('tab', { name: 'One player' }),
    );
    await fireEventAsync.press(screen.getByRole('radio', { name: 'Theo' }));
    await pressButton('Update 1 cash-out');

    expect(await screen.findByText('The table is balanced')).toBeOnTheScreen();
    expect(await findRequestBody(server, BALANCE_ROUTE)).toEqual({
      revision: 4,
      membershipId: 'Theo',
    });
  });
});

describe('a balanced table', () => {
  const entries = createCashedOutEntries(3000, 1000);

  it('ends at the revision on screen and opens the recap', async () => {
    const server = createSessionServer(entries).reply(END_ROUTE, {
      status: 'locked',
      results: [],
    });
    const { navigations } = await openEndSheet(server);

    await pressButton(LOCK_LABEL);

    expect(await findRequestBody(server, END_ROUTE)).toEqual({ revision: 4 });
    await waitFor(() =>
      expect(navigations).toMatchObject([{ name: 'SessionRecap' }]),
    );
  });

  it('shows the server’s refusal', async () => {
    await openEndSheet(
      createSessionServer(entries).refuse(
        END_ROUTE,
        409,
        'An entry just changed.',
      ),
    );

    await pressButton(LOCK_LABEL);

    expect(await screen.findByText('An entry just changed.')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { server } = await openEndSheet(createSessionServer(entries));

    await act(async () => server.setReachable(false));

    expect(
      await screen.findByText('Ending a session needs a connection.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: LOCK_LABEL })).toBeDisabled();
  });

  it('waits for this phone’s pending entries', async () => {
    await openEndSheet(createSessionServer(entries.slice(0, -1)));

    await pressButton('Cash out Theo');
    await pressButton('The rest: $10');
    await pressButton('Cash out $10');

    expect(
      await screen.findByRole('button', { name: LOCK_LABEL }),
    ).toBeDisabled();
  });
});

describe('a forgotten session', () => {
  function createForgottenServer() {
    const entries = createCashedOutEntries(3000, 1000, {
      createdAt: '2021-04-09T04:00:00.000Z',
    });
    return createSessionServer(entries, {
      startedAt: '2021-04-09T00:30:00.000Z',
    }).hold(END_ROUTE);
  }

  it('asks for the end time, prefilled with the last cash-out’s', async () => {
    await openEndSheet(createForgottenServer());

    expect(await screen.findByText('When did the game end?')).toBeOnTheScreen();
    expect(screen.getByText('3h 30m at the table')).toBeOnTheScreen();
  });

  it('ends at the adjusted time', async () => {
    const { server } = await openEndSheet(createForgottenServer());

    await pressButton('5 minutes later');
    await pressButton(LOCK_LABEL);

    expect(await findRequestBody(server, END_ROUTE)).toMatchObject({
      endedAt: '2021-04-09T04:05:00.000Z',
    });
  });
});

it('discards a session without entries and goes back', async () => {
  const server = createSessionServer().reply(END_ROUTE, {
    status: 'discarded',
    results: [],
  });
  const { hasGoneBack } = await openEndSheet(server);

  await pressButton('Discard session');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});
