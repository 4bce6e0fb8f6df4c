import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { getUserChannel } from '../events/channels.js';
import { EventPublisher } from '../events/event-publisher.js';
import type { PushPayload } from './notification.schemas.js';
import type { PushGateway } from './push-gateway.js';

/** Delivers over the user's open sockets, so it cannot reach a closed app. */
@Injectable()
export class SocketPushGateway implements PushGateway {
  constructor(
    private readonly dataSource: DataSource,
    private readonly eventPublisher: EventPublisher,
  ) {}

  /** A socket is addressed by its authenticated user, so no device token is stored. */
  register(): Promise<void> {
    return Promise.resolve();
  }

  send(userId: string, payload: PushPayload): Promise<void> {
    return this.eventPublisher.publish(
      this.dataSource.manager,
      getUserChannel(userId),
      { type: 'notification.created', notification: payload },
    );
  }
}
