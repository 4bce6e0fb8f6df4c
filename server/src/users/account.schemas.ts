import {
  cleanDisplayName,
  getDisplayNameError,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
} from '@homefelt/domain';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import {
  cityIdSchema,
  citySchema,
  toCityResponse,
} from '../cities/city.schemas.js';
import { idSchema } from '../common/common.schemas.js';
import { STAT_VISIBILITIES, type User } from './user.entity.js';

// Excludes offsets such as "+01:00", which only some Node versions accept as a zone.
const TIME_ZONE_NAME = /^[A-Za-z][\w/+-]{0,63}$/;

const displayNameSchema = z
  .string()
  .superRefine((displayName, context) => {
    const message = getDisplayNameError(displayName);
    if (message) {
      context.addIssue({ code: 'custom', message });
    }
  })
  .overwrite(cleanDisplayName)
  .meta({
    minLength: MIN_DISPLAY_NAME_LENGTH,
    maxLength: MAX_DISPLAY_NAME_LENGTH,
  });

const timeZoneSchema = z
  .string()
  .refine(
    timeZone => TIME_ZONE_NAME.test(timeZone) && IANAZone.isValidZone(timeZone),
    'Your phone’s time zone isn’t one we know.',
  )
  .meta({ example: 'America/Chicago' });

const statVisibilitySchema = z
  .enum(STAT_VISIBILITIES)
  .meta({ id: 'StatVisibility' });

export const createProfileRequestSchema = z
  .object({
    displayName: displayNameSchema,
    cityId: cityIdSchema,
    timeZone: timeZoneSchema,
  })
  .meta({ id: 'CreateProfileRequest' });
export type CreateProfileRequest = z.infer<typeof createProfileRequestSchema>;

export const editProfileRequestSchema = createProfileRequestSchema
  .extend({ statVisibility: statVisibilitySchema })
  .partial()
  .meta({ id: 'EditProfileRequest' });
export type EditProfileRequest = z.infer<typeof editProfileRequestSchema>;

const accountProfileSchema = z
  .object({
    displayName: z.string(),
    city: citySchema,
    timeZone: z.string(),
    verified: z.boolean(),
    statVisibility: statVisibilitySchema,
  })
  .meta({ id: 'AccountProfile' });
type AccountProfile = z.infer<typeof accountProfileSchema>;

export const accountSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    isAdmin: z.boolean(),
    profile: accountProfileSchema.nullable(),
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export function toAccountProfile({
  displayName,
  city,
  timeZone,
  verified,
  statVisibility,
}: User): AccountProfile | null {
  if (displayName === null || city === null || timeZone === null) {
    return null;
  }
  return {
    displayName,
    city: toCityResponse(city),
    timeZone,
    verified,
    statVisibility,
  };
}
