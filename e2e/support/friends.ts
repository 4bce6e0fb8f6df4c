import type { TestPlayer } from './TestServer';

export async function createFriendship(
  requester: TestPlayer,
  recipient: TestPlayer,
): Promise<void> {
  await requester.api.post(`/users/${recipient.id}/friend-request`);
  await recipient.api.post(`/users/${requester.id}/friend-request/accept`);
}
