import type { OpenReportPage } from '../../src/store/api/generated/reports';
import type { VerificationState } from '../../src/store/api/generated/verification';
import { test } from '../support/screenshotFixtures';
import { LONG_PLAYER_NAME } from './extremeValues';

const NOTE =
  'I have hosted the Thursday Game in Austin for a year. Maya can vouch for me.';
const EMPTY_PAGE = { items: [], nextCursor: null };

const REQUESTED_STATES: VerificationState[] = [
  { status: 'pending', note: NOTE, requestedAt: new Date().toISOString() },
  { status: 'approved' },
  {
    status: 'rejected',
    note: 'It is really me.',
    rejectionReason: 'Tell us which league you play in.',
  },
];

test('verification', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  const heading = page.getByRole('heading', {
    name: 'Verification',
    exact: true,
  });
  await phone.launchApp({ player, link: 'verification' });
  await heading.waitFor();
  await captureScreen('verification');
  await captureLargeText('verification');

  const sendButton = page.getByRole('button', { name: 'Send request' });
  await sendButton.click();
  await phone.setAirplaneMode(true);
  await captureScreen('verification-invalid-offline');
  await phone.setAirplaneMode(false);

  await page.getByLabel('Note for the reviewer').fill(NOTE);
  await phone.network.failResponse('POST /me/verification');
  await sendButton.click();
  await captureScreen('verification-refused');

  await phone.network.holdResponse('POST /me/verification');
  await sendButton.click();
  await page.getByLabel('Working').waitFor();
  await captureScreen('verification-submitting');

  for (const state of REQUESTED_STATES) {
    await phone.network.replaceResponse('GET /me/verification', state);
    await phone.restartApp('verification');
    await heading.waitFor();
    await captureScreen(`verification-${state.status}`);
  }
});

for (const [link, endpoint] of [
  ['verification', 'GET /me/verification'],
  ['admin', 'GET /admin/verifications'],
] as const) {
  test(`${link} without content`, async ({
    server,
    phone,
    page,
    captureScreen,
  }) => {
    await phone.network.holdResponse(endpoint);
    await phone.launchApp({
      player: await server.signInDemoPlayer('Admin'),
      link,
    });
    await page.getByRole('button', { name: 'Back' }).waitFor();
    await captureScreen(`${link}-loading`);

    await phone.network.failResponse(endpoint);
    await phone.restartApp(link);
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(`${link}-error`);
  });
}

test('admin queues', async ({
  server,
  phone,
  page,
  captureScreen,
  captureLargeText,
}) => {
  await phone.launchApp({
    player: await server.signInDemoPlayer('Admin'),
    link: 'admin',
  });
  await page.getByLabel('Reject Priya').waitFor();
  await captureScreen('admin-verifications');

  await page.getByLabel('Reject Priya').click();
  await captureScreen('admin-reject');

  await page.getByLabel('Close sheet').click({ position: { x: 10, y: 10 } });
  await page.getByRole('tab', { name: 'Reports' }).click();
  await captureScreen('admin-reports');
  await captureLargeText('admin-reports');

  await page.getByRole('button', { name: 'Remove' }).first().click();
  await captureScreen('admin-remove');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await phone.setAirplaneMode(true);
  await captureScreen('admin-offline');
});

test('a report with extreme values', async ({
  server,
  phone,
  page,
  captureScreen,
}) => {
  const displayName = LONG_PLAYER_NAME;
  await phone.network.editResponse<OpenReportPage>(
    'GET /admin/reports',
    ({ items }) => ({
      items: items
        .filter(report => report.target.kind === 'player')
        .map(report => ({
          ...report,
          reportedText: displayName,
          reportedPlayer: { ...report.reportedPlayer, displayName },
          reporter: { ...report.reporter, displayName },
        })),
      nextCursor: null,
    }),
  );
  await phone.launchApp({
    player: await server.signInDemoPlayer('Admin'),
    link: 'admin',
  });
  await page.getByRole('tab', { name: 'Reports' }).click();
  await captureScreen('admin-extreme');
});

test('empty admin queues', async ({ server, phone, page, captureScreen }) => {
  await phone.network.replaceResponse('GET /admin/:queue', EMPTY_PAGE);
  await phone.launchApp({
    player: await server.signInDemoPlayer('Admin'),
    link: 'admin',
  });
  await page.getByText('Nobody is waiting').waitFor();
  await captureScreen('admin-verifications-empty');

  await page.getByRole('tab', { name: 'Reports' }).click();
  await captureScreen('admin-reports-empty');
});

test('admin screen for a player', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  await phone.launchApp({ player, link: 'admin' });
  await page.getByText('Admins only').waitFor();
  await captureScreen('admin-refused');
});
