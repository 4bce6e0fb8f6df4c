import { act, screen } from '@testing-library/react-native';
import {
  createSessionPlayer,
  GUEST_NAME,
  type EntrySpec,
} from '../../fixtures/sessions';
import { advanceTime } from '../../support/advanceTime';
import { pressButton } from '../../support/pressButton';
import {
  CREATE_ROUTE,
  createSessionServer,
  fillField,
  findRequestBody,
  findRow,
  pressRow,
  renderLiveSession,
} from './renderLiveSession';

const VIEWER_BUY_IN: EntrySpec = ['RiverRat', 'buyin', 2000];
const VIEWER_CASH_OUT: EntrySpec = ['RiverRat', 'cashout', 5000];

describe('the one-tap button', () => {
  it.each([
    ['Buy in $20', 'buyin', []],
    ['Rebuy $20', 'rebuy', [VIEWER_BUY_IN]],
    ['Buy in $20', 'buyin', [VIEWER_BUY_IN, VIEWER_CASH_OUT]],
  ])('reads "%s" and logs a %s', async (label, type, entries) => {
    const { server } = await renderLiveSession(createSessionServer(entries));

    await pressButton(label);

    expect(await findRequestBody(server, CREATE_ROUTE)).toMatchObject({
      membershipId: 'RiverRat',
      type,
      amount: 2000,
    });
  });

  it('shows the entry as pending before the server answers', async () => {
    await renderLiveSession(createSessionServer([VIEWER_BUY_IN]));

    await pressButton('Rebuy $20');

    expect(await findRow('RiverRat')).toHaveTextContent(/pending\$40/);
  });

  it.each([
    [100, /pending\$40/],
    [500, /pending\$60/],
  ])(
    'after two taps %i ms apart shows %s',
    async (intervalMs, expectedText) => {
      await renderLiveSession(createSessionServer([VIEWER_BUY_IN]));

      await pressButton('Rebuy $20');
      await advanceTime(intervalMs);
      await pressButton('Rebuy $20');

      expect(await findRow('RiverRat')).toHaveTextContent(expectedText);
    },
  );

  it('triggers a haptic', async () => {
    const { services } = await renderLiveSession(createSessionServer());

    await pressButton('Buy in $20');

    expect(services.haptics.trigger).toHaveBeenCalledWith('success');
  });

  it('can be undone while pending', async () => {
    await renderLiveSession(createSessionServer([VIEWER_BUY_IN]));
    await pressButton('Rebuy $20');

    await pressButton('Undo');

    expect(await findRow('RiverRat')).toHaveTextContent(/\$20/);
  });
});

describe('a refused entry', () => {
  async function logRefusedRebuy() {
    await renderLiveSession(
      createSessionServer([VIEWER_BUY_IN]).refuse(
        CREATE_ROUTE,
        409,
        'Too late.',
      ),
    );
    await pressButton('Rebuy $20');
  }

  it('shows as not saved and counts in no total', async () => {
    await logRefusedRebuy();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Not savedRiverRat’s rebuy of $20Too late.',
    );
    expect(await findRow('RiverRat')).toHaveTextContent(/Playing\$20/);
  });

  it('disappears when dismissed', async () => {
    await logRefusedRebuy();

    await pressButton('Dismiss');

    expect(screen.queryByText('Not saved')).toBeNull();
  });
});

describe('the cash-out sheet', () => {
  it('logs the parsed amount that its button shows', async () => {
    const { server } = await renderLiveSession(
      createSessionServer([VIEWER_BUY_IN]),
    );

    await pressButton('Cash out');
    await fillField('Value of chips', '86,40');
    await pressButton('Cash out $86.40');

    expect(await findRequestBody(server, CREATE_ROUTE)).toMatchObject({
      type: 'cashout',
      amount: 8640,
    });
  });

  it.each([
    ['1.240', /can be read two ways/],
    ['10000001', /at most \$10,000,000/],
  ])('explains why %s is not valid', async (text, expectedMessage) => {
    await renderLiveSession(createSessionServer([VIEWER_BUY_IN]));

    await pressButton('Cash out');
    await fillField('Value of chips', text);
    await pressButton(/^Cash out/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('adds the chips after a re-entry to the earlier cash-out', async () => {
    const editRoute = 'PATCH /sessions/session/entries/entry-2';
    const server = createSessionServer([
      VIEWER_BUY_IN,
      VIEWER_CASH_OUT,
      VIEWER_BUY_IN,
    ]).hold(editRoute);
    await renderLiveSession(server);

    await pressButton('Cash out');
    await fillField('Value of chips now', '10');
    await screen.findByText('$50 earlier + $10 now · Net +$20');
    await pressButton('Cash out $60');

    expect(await findRequestBody(server, editRoute)).toMatchObject({
      amount: 6000,
    });
  });
});

describe('the player sheet', () => {
  it('logs a rebuy of another amount', async () => {
    const { server } = await renderLiveSession(
      createSessionServer([['Maya', 'buyin', 2000]]),
    );

    await pressRow('Maya');
    await pressButton('Rebuy for another amount');
    await pressButton('$10');
    await pressButton('Rebuy $10');

    expect(await findRequestBody(server, CREATE_ROUTE)).toMatchObject({
      membershipId: 'Maya',
      amount: 1000,
    });
  });

  it('edits an entry that is pending offline', async () => {
    const { server } = await renderLiveSession(createSessionServer());
    await screen.findByText('The table is open');
    await act(async () => server.setReachable(false));
    await pressButton('Buy in $20');

    await pressRow('RiverRat');
    await pressButton('Edit Buy-in $20');
    await fillField('Amount', '35');
    await pressButton('Save $35');

    expect(await screen.findByText('Buy-in $35')).toBeOnTheScreen();
  });

  it('deletes an entry after a confirmation', async () => {
    const deleteRoute = 'DELETE /sessions/session/entries/entry-1';
    const server = createSessionServer([['Maya', 'buyin', 2000]]).hold(
      deleteRoute,
    );
    await renderLiveSession(server);

    await pressRow('Maya');
    await pressButton('Delete Buy-in $20');
    await pressButton('Delete entry');

    expect(await screen.findByText('Not at the table')).toBeOnTheScreen();
    expect(server.getRequests(deleteRoute)).toHaveLength(1);
  });

  it('keeps the only buy-in of a player who has cashed out', async () => {
    await renderLiveSession(
      createSessionServer([VIEWER_BUY_IN, VIEWER_CASH_OUT]),
    );

    await pressRow('RiverRat');
    await pressButton('Delete Buy-in $20');

    expect(
      await screen.findByText(/Delete the cash-out first/, {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });

  it('opens the player’s profile', async () => {
    const { navigations } = await renderLiveSession(
      createSessionServer([['Maya', 'buyin', 2000]]),
    );

    await pressRow('Maya');
    await pressButton(/^Maya/);

    expect(navigations).toEqual([
      { name: 'PlayerProfile', params: { userId: 'user-Maya' } },
    ]);
  });
});

describe('the add player sheet', () => {
  it('buys a past guest in with two taps', async () => {
    const { server } = await renderLiveSession(createSessionServer());

    await pressButton('Add player');
    await pressButton(`${GUEST_NAME}, guest`);

    expect(await findRequestBody(server, CREATE_ROUTE)).toMatchObject({
      membershipId: GUEST_NAME,
      type: 'buyin',
    });
  });

  it('creates a new guest and then their buy-in', async () => {
    const server = createSessionServer().reply(
      'POST /leagues/league/guests',
      ({ body }) => ({
        ...createSessionPlayer(GUEST_NAME),
        membershipId: body.id,
        displayName: body.displayName,
      }),
    );
    await renderLiveSession(server);

    await pressButton('Add player');
    await fillField('Name', 'Uncle Lou');
    await pressButton('Add Uncle Lou as a guest');

    const { membershipId } = await findRequestBody(server, CREATE_ROUTE);
    expect(await findRow(membershipId)).toHaveTextContent(/Uncle Lou/);
  });

  it('offers no guest with the name of a participant', async () => {
    await renderLiveSession(createSessionServer([['Maya', 'buyin', 2000]]));

    await pressButton('Add player');
    await fillField('Name', 'maya');

    expect(screen.getByText('Maya is already at the table.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /as a guest/ })).toBeNull();
  });
});
