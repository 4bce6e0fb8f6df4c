import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import type {
  CreateBadBeatRequest,
  FeedItem,
} from '../../src/feed/feed.schemas.js';
import type { TestUser } from './user-factories.js';

export function sendBadBeat(
  author: TestUser,
  fields: Partial<CreateBadBeatRequest> = {},
): Test {
  return author.api
    .post('/feed/bad-beats')
    .send({ id: randomUUID(), body: 'Aces cracked.', ...fields });
}

/** Returns the post's id. */
export async function createTestBadBeat(
  author: TestUser,
  { id = randomUUID(), ...fields }: Partial<CreateBadBeatRequest> = {},
): Promise<string> {
  await sendBadBeat(author, { id, ...fields }).expect(204);
  return id;
}

export function sendRecapPostState(
  author: TestUser,
  sessionId: string,
  isPosted = true,
): Test {
  return author.api.put(`/feed/recaps/${sessionId}`).send({ isPosted });
}

export async function postTestRecap(
  author: TestUser,
  sessionId: string,
): Promise<void> {
  await sendRecapPostState(author, sessionId).expect(204);
}

/** The first page of `viewer`'s feed, or its posts of one `kind`. */
export async function listFeedItems(
  viewer: TestUser,
  kind?: FeedItem['kind'],
): Promise<FeedItem[]> {
  const { body } = await viewer.api.get('/feed').expect(200);
  const items: FeedItem[] = body.items;
  return kind ? items.filter(item => item.kind === kind) : items;
}
