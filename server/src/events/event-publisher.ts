import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager, LessThan } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { addMilliseconds, MINUTE_MS } from '../clock/durations.js';
import { JobRunner } from '../jobs/job-runner.js';
import {
  type Broadcast,
  NOTIFY_CHANNEL,
  type NotifyPayload,
} from './broadcast.js';
import type { Channel } from './channels.js';
import { type RealtimeEvent, realtimeEventSchema } from './realtime-event.js';
import { StoredBroadcast } from './stored-broadcast.entity.js';

const MAX_NOTIFY_PAYLOAD_BYTES = 7999;
const STORED_BROADCAST_LIFETIME_MS = MINUTE_MS;

interface PublishOptions {
  /** Subscribers who must not receive the event. */
  excludedUserIds?: string[];
}

/** Sends to every server process when `manager`'s transaction commits, and not at all if it rolls back. */
@Injectable()
export class EventPublisher implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobRunner: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerJob('deleteExpiredBroadcasts', now =>
      this.dataSource.manager.delete(StoredBroadcast, {
        expiresAt: LessThan(now),
      }),
    );
  }

  async publish(
    manager: EntityManager,
    target: Channel | Channel[],
    event: RealtimeEvent,
    { excludedUserIds = [] }: PublishOptions = {},
  ): Promise<void> {
    const channels = [target].flat();
    if (channels.length === 0) {
      return;
    }
    await this.sendBroadcast(manager, {
      kind: 'event',
      channels,
      // Parsing strips undeclared fields, as the serializer does for responses.
      event: realtimeEventSchema.parse(event),
      excludedUserIds,
    });
  }

  /** Before any later event is delivered, ends the sockets and subscriptions that `userId` may no longer hold. */
  async revalidateAccess(
    manager: EntityManager,
    userId: string,
  ): Promise<void> {
    await this.sendBroadcast(manager, { kind: 'revalidateAccess', userId });
  }

  private async sendBroadcast(
    manager: EntityManager,
    broadcast: Broadcast,
  ): Promise<void> {
    let payload = JSON.stringify(broadcast);
    if (Buffer.byteLength(payload) > MAX_NOTIFY_PAYLOAD_BYTES) {
      payload = JSON.stringify(await this.storeBroadcast(manager, payload));
    }
    await manager.query('SELECT pg_notify($1, $2)', [NOTIFY_CHANNEL, payload]);
  }

  private async storeBroadcast(
    manager: EntityManager,
    json: string,
  ): Promise<NotifyPayload> {
    const id = randomUUID();
    const expiresAt = addMilliseconds(
      this.clock.now(),
      STORED_BROADCAST_LIFETIME_MS,
    );
    await manager.insert(StoredBroadcast, { id, json, expiresAt });
    return { kind: 'stored', storedBroadcastId: id };
  }
}
