import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/common.schemas.js';
import {
  leagueProfileSchema,
  toLeagueProfile,
} from '../leagues/league-profile.schemas.js';
import { leaguePlayerSchema } from './league-player.schemas.js';
import { type Membership, MEMBERSHIP_STATUSES } from './membership.entity.js';

/** Room for a pasted message that contains an invite link. */
const MAX_INVITE_TEXT_LENGTH = 500;

export const memberSchema = leaguePlayerSchema
  .extend({ isCommissioner: z.boolean(), joinedAt: timestampSchema })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;

export const pendingMemberSchema = leaguePlayerSchema
  .extend({ requestedAt: timestampSchema })
  .meta({ id: 'PendingMember' });
export type PendingMember = z.infer<typeof pendingMemberSchema>;

export const joinTargetSchema = z
  .union([
    z.object({ inviteCode: z.string().max(MAX_INVITE_TEXT_LENGTH) }),
    z.object({ leagueId: idSchema.describe('A public league.') }),
  ])
  .meta({ id: 'JoinTarget' });
export type JoinTarget = z.infer<typeof joinTargetSchema>;

export const joinRequestSchema = z
  .object({
    membershipId: idSchema,
    status: z.enum(MEMBERSHIP_STATUSES),
    league: leagueProfileSchema,
  })
  .meta({ id: 'JoinRequest' });
export type JoinRequest = z.infer<typeof joinRequestSchema>;

/** Requires `league.city` to be loaded. */
export function toJoinRequest({ id, status, league }: Membership): JoinRequest {
  return { membershipId: id, status, league: toLeagueProfile(league) };
}
