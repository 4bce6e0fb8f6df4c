import type { TestServer } from './test-server.js';
import { createTestUser, type TestUser } from './user-factories.js';

export async function createTestFriendRequest(
  requester: TestUser,
  recipient: TestUser,
): Promise<void> {
  await requester.api.post(`/users/${recipient.id}/friend-request`).expect(204);
}

export async function createTestFriendship(
  requester: TestUser,
  recipient: TestUser,
): Promise<void> {
  await createTestFriendRequest(requester, recipient);
  await recipient.api
    .post(`/users/${requester.id}/friend-request/accept`)
    .expect(204);
}

export async function createTestBlock(
  blocker: TestUser,
  blockedUser: TestUser,
): Promise<void> {
  await blocker.api.put(`/blocks/${blockedUser.id}`).expect(204);
}

export async function createTestFriends(
  server: TestServer,
): Promise<[TestUser, TestUser]> {
  const user = await createTestUser(server);
  return [user, await addTestFriend(server, user)];
}

export async function addTestFriend(
  server: TestServer,
  user: TestUser,
  displayName?: string,
): Promise<TestUser> {
  const friend = await createTestUser(server, { displayName });
  await createTestFriendship(user, friend);
  return friend;
}
