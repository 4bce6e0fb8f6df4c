import { Injectable } from '@nestjs/common';
import { DataSource, IsNull, MoreThan, Not } from 'typeorm';
import {
  comparePlayerNames,
  toLeaguePlayer,
} from '../memberships/league-player.schemas.js';
import { Membership } from '../memberships/membership.entity.js';
import { SessionAccessService } from '../sessions/session-access.service.js';
import { toHistoryItems } from './entry-history.js';
import { Entry } from './entry.entity.js';
import {
  type EntryHistoryItem,
  type Ledger,
  type SessionPlayer,
  toEntryResponse,
} from './entry.schemas.js';

/** Reads a session's entries. */
@Injectable()
export class LedgerService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly sessionAccess: SessionAccessService,
  ) {}

  async listEntries(
    userId: string,
    sessionId: string,
    sinceRevision: number,
  ): Promise<Ledger> {
    const { manager } = this.dataSource;
    // The session is read first, so `entries` has every write up to its revision.
    const { session } = await this.sessionAccess.getSession(
      manager,
      userId,
      sessionId,
    );
    const entries = await manager.find(Entry, {
      where: { sessionId, revision: MoreThan(sinceRevision) },
      order: { revision: 'ASC' },
    });
    return {
      revision: session.revision,
      status: session.status,
      entries: entries.map(toEntryResponse),
      players: await this.listPlayers(session.leagueId),
    };
  }

  /** Returns one item per revision, newest first. */
  async listEntryHistory(
    userId: string,
    sessionId: string,
  ): Promise<EntryHistoryItem[]> {
    const { manager } = this.dataSource;
    await this.sessionAccess.getSession(manager, userId, sessionId);
    const entries = await manager.find(Entry, {
      where: { sessionId },
      relations: {
        membership: { user: true },
        authorMembership: { user: true },
        changes: { authorMembership: { user: true } },
      },
      order: { changes: { revision: 'ASC' } },
    });
    return entries
      .flatMap(toHistoryItems)
      .sort((first, second) => second.revision - first.revision);
  }

  private async listPlayers(leagueId: string): Promise<SessionPlayer[]> {
    const memberships = await this.dataSource.manager.find(Membership, {
      where: { leagueId, joinedAt: Not(IsNull()) },
      relations: { user: true },
    });
    return memberships
      .map(membership => ({
        ...toLeaguePlayer(membership),
        isActive: membership.status === 'active',
      }))
      .sort(comparePlayerNames);
  }
}
