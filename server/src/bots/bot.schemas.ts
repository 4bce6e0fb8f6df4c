import {
  BOT_NAME_MAX_LENGTH,
  calculateDifficulty,
  DIAL_MAX,
} from '@homefelt/domain';
import { z } from 'zod';
import { createTextSchema, idSchema } from '../common/common.schemas.js';
import type { Bot } from './bot.entity.js';

const dialSchema = z.int().min(0).max(DIAL_MAX);

const dialsSchema = z
  .object({
    tight: dialSchema,
    aggr: dialSchema,
    bluff: dialSchema,
    sticky: dialSchema,
    sizing: dialSchema,
    tilt: dialSchema,
  })
  .meta({ id: 'BotDials' });

export const saveBotRequestSchema = z
  .object({
    name: createTextSchema(1, BOT_NAME_MAX_LENGTH),
    dials: dialsSchema,
  })
  .meta({ id: 'SaveBotRequest' });
export type SaveBotRequest = z.infer<typeof saveBotRequestSchema>;

export const savedBotSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    dials: dialsSchema,
    difficulty: z.int32(),
  })
  .meta({ id: 'SavedBot' });
export type SavedBot = z.infer<typeof savedBotSchema>;

export function toSavedBot({ id, name, dials }: Bot): SavedBot {
  return { id, name, dials, difficulty: calculateDifficulty(dials) };
}
