import { z } from 'zod';
import { idSchema } from '../common/common.schemas.js';
import { MEMBERSHIP_STATUSES } from '../memberships/membership.entity.js';

/** The channel names the league, so that a job can announce many leagues in one broadcast. */
const leagueUpdatedEventSchema = z
  .object({ type: z.literal('league.updated') })
  .meta({ id: 'LeagueUpdatedEvent' });

const membershipUpdatedEventSchema = z
  .object({
    type: z.literal('membership.updated'),
    leagueId: idSchema,
    membershipId: idSchema,
    status: z.enum(MEMBERSHIP_STATUSES),
  })
  .meta({ id: 'MembershipUpdatedEvent' });

export const leagueEventSchemas = [
  leagueUpdatedEventSchema,
  membershipUpdatedEventSchema,
] as const;
