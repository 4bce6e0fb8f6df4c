import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager, LessThan } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { addMilliseconds, MINUTE_MS } from '../clock/durations.js';
import { runPreparedStatement } from '../database/prepared-statement.js';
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

const NOTIFY_EACH_PAYLOAD = {
  name: 'notifyEachPayload',
  text: 'SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload',
};

interface PublishOptions {
  /** Subscribers who must not receive the event. */
  excludedUserIds?: string[];
}

export interface Publication extends PublishOptions {
  channels: Channel[];
  event: RealtimeEvent;
}

function toBroadcast({
  channels,
  event,
  excludedUserIds = [],
}: Publication): Broadcast {
  return {
    kind: 'event',
    channels,
    // Parsing strips undeclared fields, as the serializer does for responses.
    event: realtimeEventSchema.parse(event),
    excludedUserIds,
  };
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
    options: PublishOptions = {},
  ): Promise<void> {
    const channels = [target].flat();
    if (channels.length > 0) {
      await this.publishAll(manager, [{ channels, event, ...options }]);
    }
  }

  /** Sends `publications` in order, in one round trip. */
  async publishAll(
    manager: EntityManager,
    publications: Publication[],
  ): Promise<void> {
    await this.sendBroadcasts(manager, publications.map(toBroadcast));
  }

  /** Before any later event is delivered, ends the sockets and subscriptions that `userId` may no longer hold. */
  async revalidateAccess(
    manager: EntityManager,
    userId: string,
  ): Promise<void> {
    await this.sendBroadcasts(manager, [{ kind: 'revalidateAccess', userId }]);
  }

  private async sendBroadcasts(
    manager: EntityManager,
    broadcasts: Broadcast[],
  ): Promise<void> {
    const payloads: string[] = [];
    for (const broadcast of broadcasts) {
      let payload = JSON.stringify(broadcast);
      if (Buffer.byteLength(payload) > MAX_NOTIFY_PAYLOAD_BYTES) {
        payload = JSON.stringify(await this.storeBroadcast(manager, payload));
      }
      payloads.push(payload);
    }
    await runPreparedStatement(manager, NOTIFY_EACH_PAYLOAD, [
      NOTIFY_CHANNEL,
      payloads,
    ]);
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
