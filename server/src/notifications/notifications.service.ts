import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { addMilliseconds, DAY_MS } from '../clock/durations.js';
import { Notification, type NotificationKind } from './notification.entity.js';
import { PushDispatcher } from './push-dispatcher.js';

/** Shown on a lock screen: it must contain no amount, email, code or token. */
export interface NotificationContent {
  /** Only with one recipient. Lets a phone recognize a notification that it has already scheduled. */
  id?: string;
  kind: NotificationKind;
  title: string;
  body: string;
  link: `homefelt://${string}`;
  /** Required when `title` or `body` names a user. */
  actorId?: string;
}

interface NotifyOptions {
  /** When it should have been sent, if that was earlier than now. The list shows this time. */
  dueAt?: Date;
}

/** A notification that is this late is only stored, so that catching up sends no burst of stale pushes. */
const MAX_PUSH_DELAY_MS = DAY_MS;

@Injectable()
export class NotificationsService {
  constructor(
    private readonly clock: Clock,
    private readonly pushDispatcher: PushDispatcher,
  ) {}

  /** Stores a notification for each of `userIds`, and pushes it when `manager`'s transaction commits. */
  async notify(
    manager: EntityManager,
    userIds: string[],
    content: NotificationContent,
    { dueAt }: NotifyOptions = {},
  ): Promise<void> {
    const now = this.clock.now();
    const createdAt = dueAt ?? now;
    const rows = userIds.map(userId => ({
      ...content,
      id: content.id ?? randomUUID(),
      userId,
      createdAt,
    }));
    await manager.insert(Notification, rows);
    if (addMilliseconds(createdAt, MAX_PUSH_DELAY_MS) <= now) {
      return;
    }

    const pushes = rows.map(({ id, userId, title, body, link }) => ({
      userId,
      payload: { id, title, body, link },
    }));
    this.pushDispatcher.sendAfterCommit(manager, pushes);
  }
}
