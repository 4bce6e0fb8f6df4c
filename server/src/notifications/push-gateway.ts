import type { PushPayload } from './notification.schemas.js';

/** Delivers notifications to a user's devices. */
export abstract class PushGateway {
  abstract register(token: string): Promise<void>;
  abstract send(userId: string, payload: PushPayload): Promise<void>;
}
