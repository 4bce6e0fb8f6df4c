import { z } from 'zod';
import { timestampSchema } from '../common/common.schemas.js';
import { realtimeEventSchema } from '../events/realtime-event.js';

const clientFrameSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('authenticate'), token: z.string() }),
    z.object({ type: z.literal('subscribe'), channel: z.string() }),
    z.object({ type: z.literal('unsubscribe'), channel: z.string() }),
    z.object({ type: z.literal('heartbeat') }),
  ])
  .meta({ id: 'ClientFrame' });
export type ClientFrame = z.infer<typeof clientFrameSchema>;

const serverFrameSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('authenticated'), serverTime: timestampSchema }),
    z.object({ type: z.literal('subscribed'), channel: z.string() }),
    z.object({ type: z.literal('refused'), channel: z.string() }),
    z.object({ type: z.literal('heartbeat'), serverTime: timestampSchema }),
    z.object({
      type: z.literal('event'),
      channel: z.string(),
      event: realtimeEventSchema,
    }),
  ])
  .meta({ id: 'ServerFrame' });
export type ServerFrame = z.infer<typeof serverFrameSchema>;

export const socketProtocolSchema = z
  .object({ clientFrame: clientFrameSchema, serverFrame: serverFrameSchema })
  .meta({ id: 'SocketProtocol' });

/** Returns null if `text` is not a valid frame. */
export function parseClientFrame(text: string): ClientFrame | null {
  try {
    return clientFrameSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
