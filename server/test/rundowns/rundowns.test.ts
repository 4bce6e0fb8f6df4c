import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { FakePushGateway } from '../../dev/fake-push-gateway.js';
import { DAY_MS, HOUR_MS } from '../../src/clock/durations.js';
import type { CurrentRundowns } from '../../src/rundowns/rundown.schemas.js';
import {
  type MirrorMatchResult,
  RundownsService,
} from '../../src/rundowns/rundowns.service.js';
import { createTestFriendship } from '../support/friend-factories.js';
import { listInbox } from '../support/notification-factories.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';
import { createTestUser, type TestUser } from '../support/user-factories.js';

const pushGateway = new FakePushGateway();
const server = await startTestServer({ pushGateway });

const CHICAGO_DUE_AT = '2026-01-16T15:00:00.000Z';
const TOKYO_DUE_AT = '2026-01-17T00:00:00.000Z';

async function recordMirrorMatch(
  owner: TestUser,
  overrides: Partial<MirrorMatchResult> = {},
): Promise<void> {
  const result = {
    ownerId: owner.id,
    isMirrorWin: true,
    handsPlayed: 10,
    ...overrides,
  };
  await server.manager.transaction(manager =>
    server.app.get(RundownsService).recordMirrorMatch(manager, result),
  );
}

async function runJobsAt(time: string, offsetMs = 0): Promise<void> {
  server.clock.setTime(time);
  server.clock.advanceBy(offsetMs);
  await server.runJobs();
}

async function getRundowns(owner: TestUser): Promise<CurrentRundowns> {
  return (await owner.api.get('/me/rundowns').expect(200)).body;
}

describe('the rundown job', () => {
  describe.each([
    ['America/Chicago', CHICAGO_DUE_AT],
    ['Asia/Tokyo', TOKYO_DUE_AT],
  ])('in %s', (timeZone, dueAt) => {
    it.each([
      ['nothing just before 09:00', -1, 0],
      ['a rundown at 09:00', 0, 1],
    ])('sends %s', async (_, offsetMs, expectedCount) => {
      const owner = await createTestUser(server, { timeZone });
      await recordMirrorMatch(owner);

      await runJobsAt(dueAt, offsetMs);

      expect(pushGateway.listPayloads(owner.id)).toHaveLength(expectedCount);
    });
  });

  it('sends nothing for a day with no match', async () => {
    const owner = await createTestUser(server);

    await runJobsAt(CHICAGO_DUE_AT);

    expect(pushGateway.listPayloads(owner.id)).toEqual([]);
  });

  it('sends a rundown once', async () => {
    const owner = await createTestUser(server);
    await recordMirrorMatch(owner);
    await runJobsAt(CHICAGO_DUE_AT);

    await runJobsAt(CHICAGO_DUE_AT, DAY_MS);

    expect(pushGateway.listPayloads(owner.id)).toHaveLength(1);
  });

  it('sums matches that end in parallel', async () => {
    const owner = await createTestUser(server);
    await Promise.all(
      [true, false, true].map(isMirrorWin =>
        recordMirrorMatch(owner, { isMirrorWin }),
      ),
    );

    await runJobsAt(CHICAGO_DUE_AT);

    expect(pushGateway.listPayloads(owner.id)).toMatchObject([
      {
        body: 'Your mirror went 2–1 over 30 hands.',
        link: 'homefelt://mirror',
      },
    ]);
  });

  describe('after missing two mornings', () => {
    async function createOwnerWithTwoRundowns(): Promise<TestUser> {
      const owner = await createTestUser(server);
      await recordMirrorMatch(owner);
      server.clock.setTime(CHICAGO_DUE_AT);
      await recordMirrorMatch(owner, { isMirrorWin: false, handsPlayed: 1 });
      return owner;
    }

    it('lists each rundown under its own 09:00', async () => {
      const owner = await createOwnerWithTwoRundowns();

      await runJobsAt(CHICAGO_DUE_AT, 3 * DAY_MS);

      expect(await listInbox(owner)).toMatchObject([
        {
          body: 'Your mirror went 0–1 over 1 hand.',
          createdAt: '2026-01-17T15:00:00.000Z',
        },
        {
          body: 'Your mirror went 1–0 over 10 hands.',
          createdAt: CHICAGO_DUE_AT,
        },
      ]);
    });

    it('pushes only the rundown of the last 24 hours', async () => {
      const owner = await createOwnerWithTwoRundowns();

      await runJobsAt(CHICAGO_DUE_AT, DAY_MS + HOUR_MS);

      expect(pushGateway.listPayloads(owner.id)).toMatchObject([
        { body: 'Your mirror went 0–1 over 1 hand.' },
      ]);
    });
  });

  it('pushes under the id that the app schedules', async () => {
    const owner = await createTestUser(server);
    await recordMirrorMatch(owner);
    const { upcoming } = await getRundowns(owner);

    await runJobsAt(CHICAGO_DUE_AT);

    expect(pushGateway.listPayloads(owner.id)).toMatchObject([
      { id: upcoming?.id },
    ]);
  });
});

describe('GET /me/rundowns', () => {
  const rundown = { dueAt: CHICAGO_DUE_AT, matchCount: 1 };

  it.each([
    ['as upcoming before 09:00', -1, { today: null, upcoming: rundown }],
    ["as today's from 09:00", 0, { today: rundown, upcoming: null }],
    ['no longer a day later', DAY_MS, { today: null, upcoming: null }],
  ])('reports a match %s', async (_, offsetMs, expected) => {
    const owner = await createTestUser(server);
    await recordMirrorMatch(owner);

    await runJobsAt(CHICAGO_DUE_AT, offsetMs);

    expect(await getRundowns(owner)).toMatchObject(expected);
  });
});

describe('the end of a mirror match', () => {
  it("reports the upcoming rundown to the mirror's owner", async () => {
    const owner = await createTestUser(server);
    const friend = await createTestUser(server);
    await createTestFriendship(owner, friend);
    const socket = await connectTestSocket(server, owner);
    const id = randomUUID();
    await friend.api.post('/mirror-matches').send({ id, ownerId: owner.id });

    await friend.api.post(`/matches/${id}/leave`);

    expect(await socket.waitForEvent('rundown.updated')).toMatchObject({
      rundown: { dueAt: CHICAGO_DUE_AT, winCount: 1, lossCount: 0 },
    });
  });
});
