import type { PlayerBadge } from '../../src/badges/badge.schemas.js';
import type { Relationship } from '../../src/friends/friend.schemas.js';
import type { PlayerProfile } from '../../src/profiles/profile.schemas.js';
import type { TestUser } from './user-factories.js';

export async function getProfile(
  viewer: TestUser,
  player = viewer,
): Promise<PlayerProfile> {
  const { body } = await viewer.api.get(`/users/${player.id}`).expect(200);
  return body;
}

export async function getRelationship(
  viewer: TestUser,
  player: TestUser,
): Promise<Relationship> {
  const profile = await getProfile(viewer, player);
  return profile.relationship;
}

export async function findBadge(
  code: PlayerBadge['code'],
  viewer: TestUser,
  player = viewer,
): Promise<PlayerBadge | undefined> {
  const { body } = await viewer.api
    .get(`/users/${player.id}/badges`)
    .expect(200);
  return body.find((badge: PlayerBadge) => badge.code === code);
}
