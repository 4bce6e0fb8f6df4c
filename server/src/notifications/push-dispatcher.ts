import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import {
  DataSource,
  type EntityManager,
  type EntitySubscriberInterface,
  type QueryRunner,
  type TransactionCommitEvent,
  type TransactionRollbackEvent,
} from 'typeorm';
import { describeError } from '../common/describe-error.js';
import type { PushPayload } from './notification.schemas.js';
import { PushGateway } from './push-gateway.js';

export interface Push {
  userId: string;
  payload: PushPayload;
}

/** Defers pushes until their transaction commits, because a `PushGateway` cannot roll one back. */
@Injectable()
export class PushDispatcher
  implements EntitySubscriberInterface, OnModuleDestroy
{
  private readonly logger = new Logger(PushDispatcher.name);
  private readonly deferredPushes = new WeakMap<QueryRunner, Push[]>();
  private readonly activeSends = new Set<Promise<void>>();

  constructor(
    dataSource: DataSource,
    private readonly pushGateway: PushGateway,
  ) {
    dataSource.subscribers.push(this);
  }

  sendAfterCommit({ queryRunner }: EntityManager, pushes: Push[]): void {
    if (!queryRunner?.isTransactionActive) {
      this.startSending(pushes);
      return;
    }
    const earlierPushes = this.deferredPushes.get(queryRunner) ?? [];
    this.deferredPushes.set(queryRunner, [...earlierPushes, ...pushes]);
  }

  afterTransactionCommit({ queryRunner }: TransactionCommitEvent): void {
    // TypeORM also calls this when a nested transaction releases its savepoint.
    if (!queryRunner.isTransactionActive) {
      this.startSending(this.deferredPushes.get(queryRunner) ?? []);
      this.deferredPushes.delete(queryRunner);
    }
  }

  afterTransactionRollback({ queryRunner }: TransactionRollbackEvent): void {
    this.deferredPushes.delete(queryRunner);
  }

  async onModuleDestroy(): Promise<void> {
    await Promise.all(this.activeSends);
  }

  // Not awaited: the transaction still holds its pooled connection, and the
  // gateway may need another. A failed push must not fail a committed request.
  private startSending(pushes: Push[]): void {
    for (const { userId, payload } of pushes) {
      const send = this.pushGateway
        .send(userId, payload)
        .catch((error: unknown) => this.logger.error(describeError(error)))
        .finally(() => this.activeSends.delete(send));
      this.activeSends.add(send);
    }
  }
}
