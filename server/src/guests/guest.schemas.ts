import { cleanDisplayName, getGuestNameError } from '@homefelt/domain';
import { z } from 'zod';
import { idSchema, storableTextSchema } from '../common/common.schemas.js';
import { leaguePlayerSchema } from '../memberships/league-player.schemas.js';

const guestNameSchema = storableTextSchema
  .superRefine((guestName, context) => {
    const message = getGuestNameError(guestName);
    if (message) {
      context.addIssue({ code: 'custom', message });
    }
  })
  .overwrite(cleanDisplayName);

export const createGuestRequestSchema = z
  .object({
    id: idSchema.describe('Becomes the guest’s membershipId.'),
    displayName: guestNameSchema,
  })
  .meta({ id: 'CreateGuestRequest' });
export type CreateGuestRequest = z.infer<typeof createGuestRequestSchema>;

export const linkGuestRequestSchema = z
  .object({
    membershipId: idSchema.describe('The member who takes over the history.'),
  })
  .meta({ id: 'LinkGuestRequest' });
export type LinkGuestRequest = z.infer<typeof linkGuestRequestSchema>;

export const guestSchema = leaguePlayerSchema
  .extend({ sessionCount: z.int32(), net: z.int() })
  .meta({ id: 'Guest' });
export type Guest = z.infer<typeof guestSchema>;
