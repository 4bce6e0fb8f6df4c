import { z } from 'zod';
import { liveMatchSchema } from './match.schemas.js';

export const matchEventSchemas = [
  z
    .object({ type: z.literal('match.action'), match: liveMatchSchema })
    .meta({ id: 'MatchActionEvent' }),
] as const;
