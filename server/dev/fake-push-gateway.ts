import type { PushPayload } from '../src/notifications/notification.schemas.js';
import type { Push } from '../src/notifications/push-dispatcher.js';
import type { PushGateway } from '../src/notifications/push-gateway.js';

/** Records calls for tests and delivers nothing. */
export class FakePushGateway implements PushGateway {
  readonly registeredTokens: string[] = [];
  private readonly pushes: Push[] = [];

  register(token: string): Promise<void> {
    this.registeredTokens.push(token);
    return Promise.resolve();
  }

  send(userId: string, payload: PushPayload): Promise<void> {
    this.pushes.push({ userId, payload });
    return Promise.resolve();
  }

  /** Oldest first. */
  listPayloads(userId: string): PushPayload[] {
    return this.pushes
      .filter(push => push.userId === userId)
      .map(push => push.payload);
  }
}
