import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createTestMessage,
  listMessages,
  sendMessage,
} from '../support/chat-factories.js';
import { createTestBlock } from '../support/friend-factories.js';
import {
  addTestMember,
  createTestLeague,
} from '../support/league-factories.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';

const server = await startTestServer();

async function createTestChat() {
  const league = await createTestLeague(server);
  const reader = await addTestMember(server, league);
  const readerSocket = await connectTestSocket(server, reader);
  await readerSocket.subscribe(`league:${league.id}`);
  return { league, author: league.commissioner, reader, readerSocket };
}

it('delivers a message to the other members', async () => {
  const { league, author, readerSocket } = await createTestChat();

  await createTestMessage(league, author, { text: ' Tacos? ' });

  const { message } = await readerSocket.waitForEvent('message.created');
  expect(message).toMatchObject({ text: 'Tacos?', author: { id: author.id } });
});

it('pages messages of the same instant from newest to oldest', async () => {
  const { league, author } = await createTestChat();
  for (const text of ['first', 'second', 'third']) {
    await createTestMessage(league, author, { text });
  }

  const firstPage = await listMessages(league, author, { limit: 2 });
  const lastPage = await listMessages(league, author, {
    limit: 2,
    cursor: firstPage.nextCursor,
  });

  expect(firstPage.items).toMatchObject([
    { text: 'third' },
    { text: 'second' },
  ]);
  expect(lastPage).toMatchObject({
    items: [{ text: 'first' }],
    nextCursor: null,
  });
});

it.each([
  ['one character', 'a', 201],
  ['1,000 emoji', '🃏'.repeat(1000), 201],
  ['1,001 characters', 'a'.repeat(1001), 400],
  ['only white space', ' \n ', 400],
])(
  'answers a text of %s with its status',
  async (_name, text, expectedStatus) => {
    const league = await createTestLeague(server);

    const response = await sendMessage(league, league.commissioner, { text });

    expect(response.status).toBe(expectedStatus);
  },
);

it('stores and publishes a message sent twice at once only once', async () => {
  const { league, author, readerSocket } = await createTestChat();
  const id = randomUUID();

  await Promise.all([
    createTestMessage(league, author, { id }),
    createTestMessage(league, author, { id }),
  ]);

  await readerSocket.flushEvents(server);
  expect((await listMessages(league, author)).items).toHaveLength(1);
  expect(readerSocket.listEvents('message.created')).toHaveLength(1);
});

it('refuses the id of a message in another league', async () => {
  const { league, author } = await createTestChat();
  const { id } = await createTestMessage(league, author);
  const otherLeague = await createTestLeague(server);

  const response = await sendMessage(otherLeague, otherLeague.commissioner, {
    id,
  });

  expect(response.status).toBe(409);
});

it('tells the members when an author deletes a message', async () => {
  const { league, author, readerSocket } = await createTestChat();
  const message = await createTestMessage(league, author);

  await author.api.delete(message.path).expect(204);

  expect(await readerSocket.waitForEvent('message.deleted')).toMatchObject({
    messageId: message.id,
  });
});

it('keeps a message deleted when its create is replayed', async () => {
  const { league, author } = await createTestChat();
  const message = await createTestMessage(league, author);
  await author.api.delete(message.path).expect(204);

  await createTestMessage(league, author, { id: message.id });

  expect((await listMessages(league, author)).items).toEqual([]);
});

it('refuses to delete another member’s message', async () => {
  const { league, author, reader } = await createTestChat();
  const message = await createTestMessage(league, author);

  const response = await reader.api.delete(message.path);

  expect(response.status).toBe(403);
});

it.each([
  [[true], 1],
  [[true, true], 1],
  [[true, false], 0],
  [[false], 0],
])('counts the like states %j as %i likes', async (states, expectedCount) => {
  const { league, author, reader } = await createTestChat();
  const message = await createTestMessage(league, author);

  for (const isLiked of states) {
    await reader.api.put(`${message.path}/like`).send({ isLiked }).expect(204);
  }

  const { items } = await listMessages(league, author);
  expect(items[0].likedByUserIds).toHaveLength(expectedCount);
});

it('delivers a like to the other members', async () => {
  const { league, author, readerSocket } = await createTestChat();
  const message = await createTestMessage(league, author);

  await author.api.put(`${message.path}/like`).send({ isLiked: true });

  expect(await readerSocket.waitForEvent('message.liked')).toMatchObject({
    messageId: message.id,
    userId: author.id,
    isLiked: true,
  });
});

it('does not list a blocked member’s messages', async () => {
  const { league, author, reader } = await createTestChat();
  await createTestBlock(reader, author);

  await createTestMessage(league, author);

  expect((await listMessages(league, reader)).items).toEqual([]);
});

it('does not deliver a blocked member’s messages', async () => {
  const { league, author, reader, readerSocket } = await createTestChat();
  await createTestBlock(reader, author);

  await createTestMessage(league, author);

  await readerSocket.flushEvents(server);
  expect(readerSocket.listEvents('message.created')).toEqual([]);
});

it('erases the messages of a deleted account', async () => {
  const { league, author, reader } = await createTestChat();
  await createTestMessage(league, reader);

  await reader.api.delete('/me').expect(204);

  expect((await listMessages(league, author)).items).toEqual([]);
});
