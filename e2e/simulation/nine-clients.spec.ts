import { createSeededRandom } from '@homefelt/domain';
import { expect, test } from '../support/fixtures';
import {
  createLeagueWithMembers,
  getLedger,
  startSession,
} from '../support/sessions';
import { SessionWorkload } from './SessionWorkload';
import { SimulatedPhone } from './SimulatedPhone';

/** It fixes the users' actions and each phone's sequence of faults, but not network timing. */
const SEED = Number(process.env.SIMULATION_SEED ?? 2027);
const PHONE_COUNT = 9;
const ACTION_COUNT = 250;

let phones: SimulatedPhone[] = [];

test.afterEach(() => phones.forEach(phone => phone.stopApp()));

function sortById<Row extends { id: string }>(rows: Row[]): Row[] {
  return rows.toSorted((first, second) => first.id.localeCompare(second.id));
}

test(`nine unreliable clients converge with no write lost or doubled (seed ${SEED})`, async ({
  server,
}) => {
  const { league, members } = await createLeagueWithMembers(
    server,
    Array(PHONE_COUNT).fill('Player'),
  );
  const session = await startSession(league, []);
  phones = members.map(
    (member, index) =>
      new SimulatedPhone(
        member,
        session.id,
        server.origin,
        createSeededRandom(SEED + index + 1),
      ),
  );
  await Promise.all(phones.map(phone => phone.startApp()));
  const workload = new SessionWorkload(
    { id: session.id, leagueId: league.id },
    phones,
    createSeededRandom(SEED),
  );

  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
    await workload.performAction();
    // One round trip lets requests and events interleave with the actions.
    await server.api.get('/health');
  }
  phones.forEach(phone => phone.setConnected(true));
  await expect
    .poll(() => phones.flatMap(phone => phone.listQueuedWrites()), {
      timeout: 30_000,
    })
    .toEqual([]);

  const serverLedger = await getLedger(session);
  expect(sortById(serverLedger.entries)).toMatchObject(
    sortById(workload.expectedEntries),
  );
  expect(serverLedger.revision).toBe(workload.writeCount);
  await expect
    .poll(() => phones.map(phone => phone.getLedger()))
    .toEqual(Array(PHONE_COUNT).fill(serverLedger));
  expect(phones.flatMap(phone => phone.reportedErrors)).toEqual([]);
});
