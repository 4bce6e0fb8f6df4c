import { setImmediate } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { getUserChannel } from '../events/channels.js';
import { EventPublisher, type Publication } from '../events/event-publisher.js';
import type { PushPayload } from './notification.schemas.js';
import type { PushGateway } from './push-gateway.js';

/** Delivers over the user's open sockets, so it cannot reach a closed app. */
@Injectable()
export class SocketPushGateway implements PushGateway {
  private publications: Publication[] = [];
  private nextBatch: Promise<void> | null = null;

  constructor(
    private readonly dataSource: DataSource,
    private readonly eventPublisher: EventPublisher,
  ) {}

  /** A socket is addressed by its authenticated user, so no device token is stored. */
  register(): Promise<void> {
    return Promise.resolve();
  }

  /** The pushes of one turn of the event loop share one statement. A job can cause hundreds. */
  send(userId: string, payload: PushPayload): Promise<void> {
    this.publications.push({
      channels: [getUserChannel(userId)],
      event: { type: 'notification.created', notification: payload },
    });
    this.nextBatch ??= this.publishBatch();
    return this.nextBatch;
  }

  private async publishBatch(): Promise<void> {
    await setImmediate();
    const { publications } = this;
    this.publications = [];
    this.nextBatch = null;
    await this.eventPublisher.publishAll(this.dataSource.manager, publications);
  }
}
