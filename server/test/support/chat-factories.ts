import { randomUUID } from 'node:crypto';
import type { TestLeague } from './league-factories.js';
import type { TestUser } from './user-factories.js';

export function sendMessage(league: TestLeague, author: TestUser, fields = {}) {
  return author.api
    .post(`/leagues/${league.id}/messages`)
    .send({ id: randomUUID(), text: 'Who is in tonight?', ...fields });
}

export async function createTestMessage(
  league: TestLeague,
  author: TestUser,
  fields = {},
) {
  const { body } = await sendMessage(league, author, fields).expect(201);
  return { ...body, path: `/leagues/${league.id}/messages/${body.id}` };
}

export async function listMessages(
  league: TestLeague,
  viewer: TestUser,
  query = {},
) {
  const { body } = await viewer.api
    .get(`/leagues/${league.id}/messages`)
    .query(query)
    .expect(200);
  return body;
}
