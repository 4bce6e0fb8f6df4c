import { z } from 'zod';
import { idSchema } from '../common/common.schemas.js';
import { entrySchema } from '../entries/entry.schemas.js';

const sessionIds = { leagueId: idSchema, sessionId: idSchema };

export const sessionEventSchemas = [
  z
    .object({ type: z.literal('entry.created'), entry: entrySchema })
    .meta({ id: 'EntryCreatedEvent' }),
  z
    .object({ type: z.literal('entry.updated'), entry: entrySchema })
    .meta({ id: 'EntryUpdatedEvent' }),
  z
    .object({ type: z.literal('session.started'), ...sessionIds })
    .meta({ id: 'SessionStartedEvent' }),
  z
    .object({ type: z.literal('session.locked'), ...sessionIds })
    .meta({ id: 'SessionLockedEvent' }),
  z
    .object({ type: z.literal('session.discarded'), ...sessionIds })
    .meta({ id: 'SessionDiscardedEvent' }),
] as const;
