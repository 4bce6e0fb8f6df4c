import { expect, test as baseTest } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import {
  createLeagueWithMembers,
  getLedger,
  getParticipantRow,
  pressButton,
  startSession,
  type TestSession,
} from '../support/sessions';

const test = baseTest.extend<{ session: TestSession; offlinePhone: Phone }>({
  session: async ({ server }, provide) => {
    const { league } = await createLeagueWithMembers(server, ['Maya']);
    await provide(await startSession(league, []));
  },

  offlinePhone: async ({ session, openPhone }, provide) => {
    const phone = await openPhone({
      player: session.league.commissioner,
      link: session.link,
    });
    await phone.page.getByText('The table is open').waitFor();
    await phone.setAirplaneMode(true);
    await provide(phone);
  },
});

test('shows an offline buy-in as pending, and saves it on reconnect', async ({
  session,
  offlinePhone,
}) => {
  const row = getParticipantRow(offlinePhone.page, session.league.commissioner);

  await pressButton(offlinePhone.page, 'Buy in $20');
  await expect(row).toContainText('pending');
  await offlinePhone.setAirplaneMode(false);

  await expect(row).toContainText('Playing');
  expect((await getLedger(session)).entries).toMatchObject([
    { type: 'buyin', amount: 2000, wasQueuedOffline: true },
  ]);
});

test('keeps a pending buy-in across an offline restart, and saves it once', async ({
  session,
  offlinePhone,
}) => {
  const row = getParticipantRow(offlinePhone.page, session.league.commissioner);
  await pressButton(offlinePhone.page, 'Buy in $20');

  // A phone moves an app to the background before it can be killed.
  await offlinePhone.updateState({ isForeground: false });
  await offlinePhone.restartApp(session.link);
  await expect(row).toContainText('pending');
  await offlinePhone.setAirplaneMode(false);

  await expect(row).toContainText('Playing');
  expect((await getLedger(session)).entries).toHaveLength(1);
});
