import { type EntityManager, In } from 'typeorm';
import { Block } from './block.entity.js';
import type { Relationship } from './friend.schemas.js';
import { Friendship, getOtherUserId } from './friendship.entity.js';

function getRelationship(
  friendship: Friendship,
  viewerId: string,
): Relationship {
  if (friendship.status === 'accepted') {
    return 'friend';
  }
  return friendship.requesterId === viewerId
    ? 'requestSent'
    : 'requestReceived';
}

/** Maps each of `userIds` to its relationship to `viewerId`, and omits those with `none`. */
export async function findRelationships(
  manager: EntityManager,
  viewerId: string,
  userIds: string[],
): Promise<Map<string, Relationship>> {
  const friendships = await manager.findBy(Friendship, [
    { userAId: viewerId, userBId: In(userIds) },
    { userAId: In(userIds), userBId: viewerId },
  ]);
  const blocks = await manager.findBy(Block, {
    blockerId: viewerId,
    blockedId: In(userIds),
  });

  const relationships = new Map<string, Relationship>([[viewerId, 'self']]);
  for (const friendship of friendships) {
    relationships.set(
      getOtherUserId(friendship, viewerId),
      getRelationship(friendship, viewerId),
    );
  }
  for (const block of blocks) {
    relationships.set(block.blockedId, 'blocked');
  }
  return relationships;
}
