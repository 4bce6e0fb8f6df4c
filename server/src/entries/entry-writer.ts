import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { EventPublisher } from '../events/event-publisher.js';
import type { SessionAccess } from '../sessions/session-access.service.js';
import { Session, type SessionRow } from '../sessions/session.entity.js';
import {
  assertCanBuyIn,
  assertCanCashOut,
  assertCanDelete,
  assertValidAmount,
  assertWriteAccess,
} from './entry-assertions.js';
import { EntryChange } from './entry-change.entity.js';
import { saveNewEntry } from './entry-statements.js';
import { Entry, type EntryRow } from './entry.entity.js';
import { EntryDeletedException } from './entry.exceptions.js';
import {
  type CreateEntryRequest,
  type EditEntryRequest,
  type EntryResponse,
  toEntryResponse,
} from './entry.schemas.js';

/** Changes `session` in memory, so that one transaction can make several writes. */
function incrementRevision(session: SessionRow): number {
  session.revision += 1;
  return session.revision;
}

/**
 * Checks, saves and publishes one entry write under the next session revision. The caller's
 * transaction must hold the session's row lock.
 */
@Injectable()
export class EntryWriter {
  constructor(
    private readonly clock: Clock,
    private readonly eventPublisher: EventPublisher,
  ) {}

  async insertEntry(
    manager: EntityManager,
    access: SessionAccess,
    request: CreateEntryRequest,
  ): Promise<EntryResponse> {
    assertWriteAccess(access, request.membershipId);
    assertValidAmount(access, request.type, request.amount);
    if (request.type === 'cashout') {
      await assertCanCashOut(manager, access, request.membershipId);
    } else {
      await assertCanBuyIn(manager, access, request.membershipId);
    }

    const revision = incrementRevision(access.session);
    const entry: EntryRow = {
      ...request,
      sessionId: access.session.id,
      authorMembershipId: access.viewerMembershipId,
      createdAt: this.clock.now(),
      wasQueuedOffline: request.wasQueuedOffline ?? false,
      deleted: false,
      createdRevision: revision,
      revision,
    };
    await saveNewEntry(manager, entry);
    return this.publishEntry(manager, 'entry.created', entry);
  }

  async editEntry(
    manager: EntityManager,
    access: SessionAccess,
    entry: Entry,
    { editId, amount }: EditEntryRequest,
  ): Promise<EntryResponse> {
    assertWriteAccess(access, entry.membershipId);
    assertValidAmount(access, entry.type, amount);
    if (entry.deleted) {
      throw new EntryDeletedException();
    }
    return this.applyChange(manager, access, entry, {
      id: editId,
      action: 'edited',
      amount,
    });
  }

  async deleteEntry(
    manager: EntityManager,
    access: SessionAccess,
    entry: Entry,
  ): Promise<EntryResponse> {
    assertWriteAccess(access, entry.membershipId);
    await assertCanDelete(manager, entry);
    return this.applyChange(manager, access, entry, {
      id: randomUUID(),
      action: 'deleted',
      amount: entry.amount,
    });
  }

  private async applyChange(
    manager: EntityManager,
    access: SessionAccess,
    entry: Entry,
    change: Pick<EntryChange, 'id' | 'action' | 'amount'>,
  ): Promise<EntryResponse> {
    const revision = incrementRevision(access.session);
    await manager.update(Session, entry.sessionId, { revision });
    await manager.insert(EntryChange, {
      ...change,
      entryId: entry.id,
      previousAmount: entry.amount,
      authorMembershipId: access.viewerMembershipId,
      revision,
      createdAt: this.clock.now(),
    });

    const update = {
      amount: change.amount,
      deleted: change.action === 'deleted',
      revision,
    };
    await manager.update(Entry, entry.id, update);
    return this.publishEntry(manager, 'entry.updated', { ...entry, ...update });
  }

  private async publishEntry(
    manager: EntityManager,
    type: 'entry.created' | 'entry.updated',
    entryRow: EntryRow,
  ): Promise<EntryResponse> {
    const entry = toEntryResponse(entryRow);
    await this.eventPublisher.publish(manager, `session:${entry.sessionId}`, {
      type,
      entry,
    });
    return entry;
  }
}
