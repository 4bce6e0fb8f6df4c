import { expect, it } from 'vitest';
import { createTestMessage } from '../support/chat-factories.js';
import { createTestBlock } from '../support/friend-factories.js';
import {
  addTestMember,
  createTestLeague,
  type TestLeague,
  type TestMember,
} from '../support/league-factories.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function createUnreadChat() {
  const league = await createTestLeague(server);
  const reader = await addTestMember(server, league);
  const firstMessage = await createTestMessage(league, league.commissioner);
  const lastMessage = await createTestMessage(league, league.commissioner);
  return { league, reader, firstMessage, lastMessage };
}

async function getUnreadCount(
  league: TestLeague,
  reader: TestMember,
): Promise<number> {
  const { body } = await reader.api
    .get(`/leagues/${league.id}/messages/unread`)
    .expect(200);
  return body.count;
}

it('counts only the messages of other members', async () => {
  const { league, reader } = await createUnreadChat();

  await createTestMessage(league, reader);

  expect(await getUnreadCount(league, reader)).toBe(2);
});

it('counts the messages after the last one read', async () => {
  const { league, reader, firstMessage } = await createUnreadChat();

  await reader.api.put(`${firstMessage.path}/read`).expect(204);

  expect(await getUnreadCount(league, reader)).toBe(1);
});

it('ignores a read report for an earlier message', async () => {
  const { league, reader, firstMessage, lastMessage } =
    await createUnreadChat();
  await reader.api.put(`${lastMessage.path}/read`).expect(204);

  await reader.api.put(`${firstMessage.path}/read`).expect(204);

  expect(await getUnreadCount(league, reader)).toBe(0);
});

it('does not count a blocked member’s messages', async () => {
  const { league, reader } = await createUnreadChat();

  await createTestBlock(reader, league.commissioner);

  expect(await getUnreadCount(league, reader)).toBe(0);
});
