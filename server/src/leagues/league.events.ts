import { z } from 'zod';
import { idSchema } from '../common/common.schemas.js';
import { MEMBERSHIP_STATUSES } from '../memberships/membership.entity.js';

const leagueUpdatedEventSchema = z
  .object({ type: z.literal('league.updated'), leagueId: idSchema })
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
