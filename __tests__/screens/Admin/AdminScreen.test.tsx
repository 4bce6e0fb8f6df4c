import { fireEventAsync, screen } from '@testing-library/react-native';
import AdminScreen from '../../../src/screens/Admin/AdminScreen';
import { createAccount } from '../../fixtures/account';
import {
  createOpenReport,
  createPendingVerification,
  createSinglePage,
} from '../../fixtures/community';
import { FakeServer } from '../../support/FakeServer';
import { loseConnection } from '../../support/loseConnection';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const VERIFICATIONS_ROUTE = 'GET /admin/verifications';
const APPROVE_ROUTE = 'POST /admin/verifications/theo/approve';
const REPORTS_ROUTE = 'GET /admin/reports';

async function renderQueue(queueName: string, server: FakeServer) {
  await renderScreen(AdminScreen, {
    server,
    account: createAccount({ isAdmin: true }),
  });
  await fireEventAsync.press(screen.getByRole('tab', { name: queueName }));
}

it('shows no queue to a user who is not an admin', async () => {
  const { server } = await renderScreen(AdminScreen, {
    account: createAccount({ isAdmin: false }),
  });

  expect(screen.getByText('Admins only')).toBeOnTheScreen();
  expect(server.getRequests(VERIFICATIONS_ROUTE)).toEqual([]);
});

describe.each([
  ['Verification', VERIFICATIONS_ROUTE, 'Nobody is waiting'],
  ['Reports', REPORTS_ROUTE, 'No open reports'],
])('the %s queue', (queueName, route, emptyTitle) => {
  it('shows a skeleton while loading', async () => {
    await renderQueue(queueName, new FakeServer().hold(route));

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('offers a retry after an error', async () => {
    await renderQueue(
      queueName,
      new FakeServer().refuse(route, 500, 'Try again.'),
    );

    expect(
      await screen.findByRole('button', { name: 'Retry' }),
    ).toBeOnTheScreen();
  });

  it('says when it is empty', async () => {
    await renderQueue(
      queueName,
      new FakeServer().reply(route, createSinglePage()),
    );

    expect(await screen.findByText(emptyTitle)).toBeOnTheScreen();
  });
});

describe('a verification request', () => {
  async function renderRequest() {
    const server = new FakeServer().reply(
      VERIFICATIONS_ROUTE,
      createSinglePage(createPendingVerification()),
    );
    await renderQueue('Verification', server);
    await screen.findByText('Their note');
    return server;
  }

  it('is approved under the reviewed name', async () => {
    const server = await renderRequest();

    await pressButton('Approve Theo');

    expect(server.getRequests(APPROVE_ROUTE)).toMatchObject([
      { body: { displayName: 'Theo' } },
    ]);
  });

  it('leaves the queue when approved', async () => {
    const server = await renderRequest();
    server.reply(APPROVE_ROUTE).reply(VERIFICATIONS_ROUTE, createSinglePage());

    await pressButton('Approve Theo');

    expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
  });

  it('shows why an approval was refused', async () => {
    const server = await renderRequest();
    server.refuse(APPROVE_ROUTE, 409, 'The name has changed.');

    await pressButton('Approve Theo');

    expect(await screen.findByText('The name has changed.')).toBeOnTheScreen();
  });

  it('is rejected with a reason', async () => {
    const server = (await renderRequest()).hold(
      'POST /admin/verifications/theo/reject',
    );
    await pressButton('Reject Theo');
    await fireEventAsync.changeText(
      await screen.findByLabelText('Reason (optional)'),
      'Name a league.',
    );

    await pressButton('Reject request');

    expect(
      server.getRequests('POST /admin/verifications/theo/reject'),
    ).toMatchObject([{ body: { reason: 'Name a league.' } }]);
  });
});

describe('a report', () => {
  async function renderReport(report = createOpenReport()) {
    const server = new FakeServer().reply(
      REPORTS_ROUTE,
      createSinglePage(report),
    );
    await renderQueue('Reports', server);
    await screen.findByText(report.reportedText);
    return server.reply(REPORTS_ROUTE, createSinglePage());
  }

  it('leaves the queue when dismissed', async () => {
    (await renderReport()).reply('POST /admin/reports/report/dismiss');

    await pressButton('Dismiss');

    expect(await screen.findByText('No open reports')).toBeOnTheScreen();
  });

  it('shows that another admin has handled it, after it leaves the queue', async () => {
    const server = await renderReport();
    server.refuse('POST /admin/reports/report/uphold', 404, 'Already handled.');
    await pressButton('Remove');

    await pressButton('Remove post');

    await screen.findByText('No open reports');
    expect(screen.getByText('Already handled.')).toBeOnTheScreen();
  });

  it('cannot be decided while offline', async () => {
    await loseConnection(await renderReport());

    expect(screen.getByRole('button', { name: 'Dismiss' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
  });

  it.each([
    ['message', 'Remove', 'Remove message'],
    ['post', 'Remove', 'Remove post'],
    ['player', 'Reset name', 'Reset display name'],
  ] as const)(
    'about a %s is upheld after a confirmation',
    async (kind, actionLabel, confirmLabel) => {
      const server = await renderReport(
        createOpenReport({ target: { kind, id: 'target' } }),
      );
      server.reply('POST /admin/reports/report/uphold');

      await pressButton(actionLabel);
      await pressButton(confirmLabel);

      expect(
        await screen.findByText('Done. Theo has been told.'),
      ).toBeOnTheScreen();
    },
  );
});
