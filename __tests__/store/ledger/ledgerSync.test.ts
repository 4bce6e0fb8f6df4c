import { waitFor } from '@testing-library/react-native';
import { selectLedger } from '../../../src/store/api/entryEndpoints';
import {
  createEntry,
  createLedger,
  type EntrySpec,
} from '../../fixtures/sessions';
import { createFakeServices } from '../../support/createFakeServices';
import { FakeServer } from '../../support/FakeServer';
import { startTestRuntime } from '../../support/startTestRuntime';

const LEDGER_ROUTE = 'GET /sessions/session/entries';
const REBUY: EntrySpec = ['Maya', 'rebuy', 2000];

/** Starts a phone that has cached revision 1 of the session. */
async function startSyncedPhone() {
  const server = new FakeServer().reply(LEDGER_ROUTE, createLedger([REBUY]));
  const services = createFakeServices(server);
  const { store, realtimeClient } = await startTestRuntime(services);
  const getLedger = () => selectLedger(store.getState(), 'session');
  const waitForRevision = revision =>
    waitFor(() => expect(getLedger()?.revision).toBe(revision));
  const publishEntry = entry =>
    server.publish({ type: 'entry.created', entry });

  realtimeClient.subscribe('session:session');
  await waitForRevision(1);
  return { server, services, getLedger, waitForRevision, publishEntry };
}

it('applies the next revision without a request', async () => {
  const { server, waitForRevision, publishEntry } = await startSyncedPhone();

  publishEntry(createEntry(2, REBUY));

  await waitForRevision(2);
  expect(server.getRequests(LEDGER_ROUTE)).toHaveLength(1);
});

it('ignores an event that is older than the cached entry', async () => {
  const { getLedger, publishEntry } = await startSyncedPhone();
  const entry = createEntry(1, REBUY);
  publishEntry({ ...entry, amount: 500, revision: 2 });

  publishEntry(entry);

  expect(getLedger().entries).toMatchObject([{ amount: 500 }]);
});

it('fetches since the cached revision after a gap', async () => {
  const { server, waitForRevision, publishEntry } = await startSyncedPhone();
  server.reply(LEDGER_ROUTE, createLedger([REBUY, REBUY, REBUY]));

  publishEntry(createEntry(3, REBUY));

  await waitForRevision(3);
  expect(server.getRequests(LEDGER_ROUTE).at(-1).params).toEqual({ since: 1 });
});

it('fetches again for a gap that appears during a request', async () => {
  const { server, getLedger, waitForRevision, publishEntry } =
    await startSyncedPhone();
  let sendFirstReply;
  server.reply(
    LEDGER_ROUTE,
    () => new Promise(resolve => (sendFirstReply = resolve)),
  );
  publishEntry(createEntry(3, REBUY));
  await waitFor(() => expect(sendFirstReply).toBeDefined());
  server.reply(LEDGER_ROUTE, createLedger(Array(5).fill(REBUY)));

  publishEntry(createEntry(5, REBUY));
  sendFirstReply(createLedger(Array(3).fill(REBUY)));

  await waitForRevision(5);
  expect(getLedger().entries).toHaveLength(5);
});

it('fetches the name of a player that it does not know', async () => {
  const { server, getLedger, publishEntry } = await startSyncedPhone();
  const buyIn: EntrySpec = ['Newcomer', 'buyin', 2000];
  server.reply(LEDGER_ROUTE, createLedger([REBUY, buyIn]));

  publishEntry(createEntry(2, buyIn));

  await waitFor(() =>
    expect(getLedger().players.at(-1).displayName).toBe('Newcomer'),
  );
});

it('learns of a missed lock on returning to the foreground', async () => {
  const { server, services, getLedger } = await startSyncedPhone();
  server.reply(LEDGER_ROUTE, { ...createLedger([REBUY]), status: 'locked' });

  services.lifecycle.emit(true);

  await waitFor(() => expect(getLedger().status).toBe('locked'));
});
