import { z } from 'zod';
import { challengeSchema } from './challenge.schemas.js';

export const challengeEventSchemas = [
  z
    .object({
      type: z.literal('challenge.updated'),
      challenge: challengeSchema,
    })
    .meta({ id: 'ChallengeUpdatedEvent' }),
] as const;
