import { MAX_MESSAGE_LENGTH } from '@homefelt/domain';
import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../common/common.schemas.js';
import { createPageSchema } from '../common/paging.js';
import {
  playerSummarySchema,
  toPlayerSummary,
} from '../users/player-summary.js';
import type { MessageLike } from './message-like.entity.js';
import type { Message } from './message.entity.js';

export const MAX_UNREAD_COUNT = 100;

export const sequenceSchema = z.int().positive();

export const createMessageRequestSchema = z
  .object({ id: idSchema, text: createTextSchema(1, MAX_MESSAGE_LENGTH) })
  .meta({ id: 'CreateMessageRequest' });
export type CreateMessageRequest = z.infer<typeof createMessageRequestSchema>;

export const setLikeRequestSchema = z
  .object({ isLiked: z.boolean() })
  .meta({ id: 'SetLikeRequest' });
export type SetLikeRequest = z.infer<typeof setLikeRequestSchema>;

export const messageSchema = z
  .object({
    id: idSchema,
    leagueId: idSchema,
    sequence: sequenceSchema.describe('Orders the messages of a league.'),
    author: playerSummarySchema,
    text: z
      .string()
      .nullable()
      .describe(
        'Null in the reply to a create that is replayed after the deletion.',
      ),
    likedByUserIds: z.array(idSchema),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Message' });
export type MessageResponse = z.infer<typeof messageSchema>;

export const messagePageSchema = createPageSchema(messageSchema).meta({
  id: 'MessagePage',
});

export const unreadMessagesSchema = z
  .object({ count: z.int().min(0).max(MAX_UNREAD_COUNT) })
  .meta({ id: 'UnreadMessages' });
export type UnreadMessages = z.infer<typeof unreadMessagesSchema>;

/** Requires `message.author` to be loaded. `likes` may include those of other messages. */
export function toMessageResponse(
  message: Message,
  likes: MessageLike[],
): MessageResponse {
  return {
    id: message.id,
    leagueId: message.leagueId,
    sequence: message.sequence,
    author: toPlayerSummary(message.author),
    text: message.text,
    likedByUserIds: likes
      .filter(like => like.messageId === message.id)
      .map(like => like.userId),
    createdAt: message.createdAt.toISOString(),
  };
}
