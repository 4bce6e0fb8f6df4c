import { z } from 'zod';
import { idSchema } from '../common/common.schemas.js';
import { type Membership, MEMBERSHIP_KINDS } from './membership.entity.js';

const DELETED_PLAYER_NAME = 'Former player';

const nameCollator = new Intl.Collator('en');

export const leaguePlayerSchema = z
  .object({
    membershipId: idSchema,
    userId: idSchema.nullable(),
    displayName: z.string(),
    kind: z.enum(MEMBERSHIP_KINDS),
    verified: z.boolean(),
  })
  .meta({ id: 'LeaguePlayer' });
export type LeaguePlayer = z.infer<typeof leaguePlayerSchema>;

export function getPlayerName(player: {
  user: { displayName: string | null } | null;
  guestName: string | null;
}): string {
  return player.user?.displayName ?? player.guestName ?? DELETED_PLAYER_NAME;
}

/** Requires `membership.user` to be loaded. */
export function toLeaguePlayer(membership: Membership): LeaguePlayer {
  return {
    membershipId: membership.id,
    userId: membership.userId,
    displayName: getPlayerName(membership),
    kind: membership.kind,
    verified: membership.user?.verified ?? false,
  };
}

/** Equal names, such as those of two deleted accounts, are ordered by `membershipId`. */
export function comparePlayerNames(
  first: LeaguePlayer,
  second: LeaguePlayer,
): number {
  return (
    nameCollator.compare(first.displayName, second.displayName) ||
    nameCollator.compare(first.membershipId, second.membershipId)
  );
}
