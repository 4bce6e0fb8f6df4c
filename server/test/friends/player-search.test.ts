import { describe, expect, it } from 'vitest';
import type { RelatedPlayer } from '../../src/friends/friend.schemas.js';
import {
  createTestBlock,
  createTestFriendRequest,
  createTestFriendship,
} from '../support/friend-factories.js';
import {
  addPendingMember,
  addTestMember,
  createTestLeague,
} from '../support/league-factories.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser, type TestUser } from '../support/user-factories.js';

const server = await startTestServer();

async function searchPlayers(
  viewer: TestUser,
  query: string,
): Promise<RelatedPlayer[]> {
  const { body } = await viewer.api.get('/users').query({ query }).expect(200);
  return body;
}

async function listSuggestions(viewer: TestUser): Promise<RelatedPlayer[]> {
  const { body } = await viewer.api.get('/friend-suggestions').expect(200);
  return body;
}

describe('search', () => {
  it('matches the start of a name, ignoring case', async () => {
    const viewer = await createTestUser(server);
    const player = await createTestUser(server, { displayName: 'NitQueen' });

    expect(await searchPlayers(viewer, 'nITq')).toEqual([
      {
        id: player.id,
        displayName: 'NitQueen',
        verified: false,
        cityName: 'Austin',
        relationship: 'none',
      },
    ]);
  });

  it('gives each result its relationship to the viewer', async () => {
    const viewer = await createTestUser(server);
    const friend = await createTestUser(server);
    await createTestFriendship(viewer, friend);

    expect(await searchPlayers(viewer, friend.displayName)).toMatchObject([
      { relationship: 'friend' },
    ]);
  });

  it.each(['%', '_', '\\'])(
    'reads %s as text, not as a pattern',
    async query => {
      const viewer = await createTestUser(server);
      await createTestUser(server);

      expect(await searchPlayers(viewer, query)).toEqual([]);
    },
  );

  it('omits the viewer', async () => {
    const viewer = await createTestUser(server);

    expect(await searchPlayers(viewer, viewer.displayName)).toEqual([]);
  });

  it('omits a player who has blocked the viewer', async () => {
    const viewer = await createTestUser(server);
    const blocker = await createTestUser(server);
    await createTestBlock(blocker, viewer);

    expect(await searchPlayers(viewer, blocker.displayName)).toEqual([]);
  });
});

describe('suggestions', () => {
  it('lists a member of two shared leagues once', async () => {
    const viewer = await createTestUser(server);
    const member = await createTestUser(server);
    for (const name of ['Sunday Sharks', 'Office Game']) {
      await addTestMember(
        server,
        await createTestLeague(server, { commissioner: viewer, name }),
        member,
      );
    }

    expect(await listSuggestions(viewer)).toMatchObject([
      { id: member.id, leagueName: 'Office Game' },
    ]);
  });

  it.each([
    ['a friendship', createTestFriendship],
    ['a request', createTestFriendRequest],
    ['a block', createTestBlock],
  ])(
    'suggests neither player to the other after %s',
    async (_description, createRelationship) => {
      const league = await createTestLeague(server);
      const member = await addTestMember(server, league);

      await createRelationship(league.commissioner, member);

      expect(await listSuggestions(league.commissioner)).toEqual([]);
      expect(await listSuggestions(member)).toEqual([]);
    },
  );

  it('reveals no member to a player who is waiting for a seat', async () => {
    const pendingMember = await addPendingMember(
      server,
      await createTestLeague(server),
    );

    expect(await listSuggestions(pendingMember)).toEqual([]);
  });
});
