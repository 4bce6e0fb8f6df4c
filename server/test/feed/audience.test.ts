import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock/durations.js';
import { createTestBadBeat, listFeedItems } from '../support/feed-factories.js';
import {
  createTestBlock,
  createTestFriendRequest,
  createTestFriendship,
} from '../support/friend-factories.js';
import {
  addPendingMember,
  addTestMember,
  createTestLeague,
  removeTestMember,
} from '../support/league-factories.js';
import {
  createTestTable,
  type TestTable,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser, type TestUser } from '../support/user-factories.js';

const server = await startTestServer();

interface AudienceCase {
  relation: string;
  createRelation: (table: TestTable, viewer: TestUser) => unknown;
  expectedBodies: string[];
}

const AUDIENCE_CASES: AudienceCase[] = [
  {
    relation: 'a stranger',
    createRelation: () => undefined,
    expectedBodies: [],
  },
  {
    relation: 'a pending friend',
    createRelation: ({ member }, viewer) =>
      createTestFriendRequest(viewer, member),
    expectedBodies: [],
  },
  {
    relation: 'a friend',
    createRelation: ({ member }, viewer) =>
      createTestFriendship(viewer, member),
    expectedBodies: ['linked', 'unlinked'],
  },
  {
    relation: 'a pending member',
    createRelation: ({ league }, viewer) =>
      addPendingMember(server, league, viewer),
    expectedBodies: [],
  },
  {
    relation: 'an active member',
    createRelation: ({ league }, viewer) =>
      addTestMember(server, league, viewer),
    expectedBodies: ['linked', 'unlinked'],
  },
  {
    relation: 'a member who is also a friend',
    createRelation: async ({ league, member }, viewer) =>
      createTestFriendship(await addTestMember(server, league, viewer), member),
    expectedBodies: ['linked', 'unlinked'],
  },
  {
    relation: 'a member of the author’s other league',
    createRelation: async ({ member }, viewer) =>
      addTestMember(
        server,
        await createTestLeague(server, { commissioner: member }),
        viewer,
      ),
    expectedBodies: ['unlinked'],
  },
  {
    relation: 'a removed member',
    createRelation: async ({ league }, viewer) =>
      removeTestMember(league, await addTestMember(server, league, viewer)),
    expectedBodies: [],
  },
  {
    relation: 'a member who blocked the author',
    createRelation: async ({ league, member }, viewer) =>
      createTestBlock(await addTestMember(server, league, viewer), member),
    expectedBodies: [],
  },
];

it.each(AUDIENCE_CASES)(
  'shows $relation the posts $expectedBodies',
  async ({ createRelation, expectedBodies }) => {
    const table = await createTestTable(server);
    const viewer = await createTestUser(server);
    await createTestBadBeat(table.member, {
      body: 'linked',
      sessionId: table.session.id,
    });
    await createTestBadBeat(table.member, { body: 'unlinked' });
    await createRelation(table, viewer);

    const items = await listFeedItems(viewer);

    expect(items.map(item => 'body' in item && item.body).sort()).toEqual(
      expectedBodies,
    );
  },
);

describe('paging', () => {
  async function listAllPostIds(
    viewer: TestUser,
    cursor?: string,
  ): Promise<string[]> {
    const { body } = await viewer.api
      .get('/feed')
      .query({ limit: 2, cursor })
      .expect(200);
    const ids: string[] = body.items.map((item: { id: string }) => item.id);
    return body.nextCursor
      ? [...ids, ...(await listAllPostIds(viewer, body.nextCursor))]
      : ids;
  }

  it('merges the posts of leagues and friends, newest first', async () => {
    const {
      session,
      commissioner,
      member: viewer,
    } = await createTestTable(server);
    const friend = await createTestUser(server);
    await createTestFriendship(viewer, friend);
    const expectedIds: string[] = [];
    for (const author of [
      commissioner,
      friend,
      viewer,
      commissioner,
      commissioner,
      commissioner,
      friend,
    ]) {
      server.clock.advanceBy(MINUTE_MS);
      const sessionId = author === commissioner ? session.id : undefined;
      expectedIds.unshift(await createTestBadBeat(author, { sessionId }));
    }

    const postIds = await listAllPostIds(viewer);

    expect(postIds).toEqual(expectedIds);
  });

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

  it('lists each of several simultaneous posts once', async () => {
    const author = await createTestUser(server);
    const expectedIds = await Promise.all(
      Array.from({ length: 5 }, () => createTestBadBeat(author)),
    );

    const postIds = await listAllPostIds(author);

    expect(postIds.sort()).toEqual(expectedIds.sort());
  });
});
