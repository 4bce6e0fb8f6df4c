import { expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock/durations.js';
import { createTestBadBeat } from '../support/feed-factories.js';
import { createTestTable } from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

it('merges posts without a league into pages that a league fills', async () => {
  const { commissioner, member, session } = await createTestTable(server);
  const expectedPosts: { id: string }[] = [];
  for (const sessionId of [undefined, session.id, undefined, session.id]) {
    server.clock.advanceBy(MINUTE_MS);
    const id = await createTestBadBeat(member, { sessionId });
    expectedPosts.unshift({ id });
  }

  const firstPage = await commissioner.api.get('/feed').query({ limit: 2 });
  const secondPage = await commissioner.api
    .get('/feed')
    .query({ limit: 2, cursor: firstPage.body.nextCursor });

  expect([...firstPage.body.items, ...secondPage.body.items]).toMatchObject(
    expectedPosts,
  );
});
