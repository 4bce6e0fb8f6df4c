import { type EntityManager, In, IsNull, Not } from 'typeorm';
import { User } from '../users/user.entity.js';
import {
  OwnAccountException,
  PlayerNotFoundException,
} from './friend.exceptions.js';

/**
 * Locks both users' rows, so that requests and blocks between them apply one at a time.
 * Returns the row of `userId`.
 */
export async function lockUserPair(
  manager: EntityManager,
  userId: string,
  otherUserId: string,
): Promise<User> {
  if (userId === otherUserId) {
    throw new OwnAccountException();
  }
  const users = await manager.find(User, {
    where: { id: In([userId, otherUserId]), displayName: Not(IsNull()) },
    order: { id: 'ASC' },
    lock: { mode: 'for_no_key_update' },
  });
  const user = users.find(({ id }) => id === userId);
  if (!user || users.length < 2) {
    throw new PlayerNotFoundException();
  }
  return user;
}
