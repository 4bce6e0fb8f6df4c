import { MAX_BAD_BEAT_LENGTH } from '@homefelt/domain';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock/durations.js';
import {
  createTestBadBeat,
  listFeedItems,
  sendBadBeat,
} from '../support/feed-factories.js';
import { createTestFriendship } from '../support/friend-factories.js';
import { createTestLeague } from '../support/league-factories.js';
import {
  createTestTable,
  sendEndSession,
  startTestSession,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import {
  createTestUser,
  generateDisplayName,
} from '../support/user-factories.js';

const server = await startTestServer();

describe('posting', () => {
  it('shows a bad beat in its author’s feed', async () => {
    const author = await createTestUser(server);

    await createTestBadBeat(author, { body: '  Set over set.  ' });

    expect(await listFeedItems(author)).toMatchObject([
      { kind: 'badBeat', body: 'Set over set.', isOwn: true, session: null },
    ]);
  });

  it('stores a repeated request once', async () => {
    const author = await createTestUser(server);
    const id = await createTestBadBeat(author, { body: 'First' });

    await createTestBadBeat(author, { id, body: 'Second' });

    expect(await listFeedItems(author)).toMatchObject([{ id, body: 'First' }]);
  });

  it.each([
    ['blank', '   '],
    ['too long', 'a'.repeat(MAX_BAD_BEAT_LENGTH + 1)],
  ])('refuses a body that is %s', async (_description, body) => {
    const author = await createTestUser(server);

    const response = await sendBadBeat(author, { body });

    expect(response.status).toBe(400);
  });

  it('shows an old post under the author’s new name', async () => {
    const author = await createTestUser(server);
    const displayName = generateDisplayName();
    await createTestBadBeat(author);

    await author.api.patch('/me/profile').send({ displayName }).expect(200);

    expect(await listFeedItems(author)).toMatchObject([
      { author: { displayName } },
    ]);
  });
});

describe('session links', () => {
  it('shows the link to a member of the league', async () => {
    const { session, commissioner, member } = await createTestTable(server);

    await createTestBadBeat(commissioner, { sessionId: session.id });

    expect(await listFeedItems(member)).toMatchObject([
      {
        session: {
          id: session.id,
          status: 'open',
          leagueName: 'Thursday Game',
        },
      },
    ]);
  });

  describe('for a friend outside the league', () => {
    async function createLinkedPost() {
      const { session, member } = await createTestTable(server);
      const friend = await createTestUser(server);
      await createTestFriendship(member, friend);
      await createTestBadBeat(member, { sessionId: session.id });
      return { session, friend };
    }

    it('omits the link', async () => {
      const { friend } = await createLinkedPost();

      expect(await listFeedItems(friend)).toMatchObject([{ session: null }]);
    });

    it('grants no access to the session', async () => {
      const { session, friend } = await createLinkedPost();

      const response = await friend.api.get(`/sessions/${session.id}/entries`);

      expect(response.status).toBe(404);
    });
  });

  it('refuses a link to a session of another league', async () => {
    const { session } = await createTestTable(server);
    const stranger = await createTestUser(server);

    const response = await sendBadBeat(stranger, { sessionId: session.id });

    expect(response.status).toBe(404);
  });

  it('keeps the post when its session is discarded', async () => {
    const { session, member } = await createTestTable(server);
    const id = await createTestBadBeat(member, { sessionId: session.id });

    await sendEndSession(session);

    expect(await listFeedItems(member)).toMatchObject([{ id, session: null }]);
  });

  it('offers only the sessions of the user’s leagues, newest first', async () => {
    const { session: olderSession, member } = await createTestTable(server);
    server.clock.advanceBy(MINUTE_MS);
    const newerSession = await startTestSession(
      await createTestLeague(server, { commissioner: member }),
    );
    await createTestTable(server);

    const response = await member.api.get('/feed/linkable-sessions');

    expect(response.body).toMatchObject([
      { id: newerSession.id },
      { id: olderSession.id },
    ]);
  });
});

describe('deleting', () => {
  it('removes the author’s own post', async () => {
    const author = await createTestUser(server);
    const postId = await createTestBadBeat(author);

    await author.api.delete(`/feed/posts/${postId}`).expect(204);

    expect(await listFeedItems(author)).toEqual([]);
  });

  it('succeeds a second time', async () => {
    const author = await createTestUser(server);
    const postId = await createTestBadBeat(author);
    await author.api.delete(`/feed/posts/${postId}`);

    const response = await author.api.delete(`/feed/posts/${postId}`);

    expect(response.status).toBe(204);
  });

  it('refuses anyone but the author', async () => {
    const { commissioner, member } = await createTestTable(server);
    const postId = await createTestBadBeat(member);

    const response = await commissioner.api.delete(`/feed/posts/${postId}`);

    expect(response.status).toBe(403);
    expect(await listFeedItems(member)).toHaveLength(1);
  });
});
