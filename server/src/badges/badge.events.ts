import { z } from 'zod';
import { badgeSummarySchema } from './badge.schemas.js';

export const badgeEventSchemas = [
  z
    .object({ type: z.literal('badge.earned'), badge: badgeSummarySchema })
    .meta({ id: 'BadgeEarnedEvent' }),
] as const;
