import { Injectable } from '@nestjs/common';
import { DataSource, IsNull, MoreThan, Not } from 'typeorm';
import { toCurrency } from '../leagues/currency.schemas.js';
import {
  comparePlayerNames,
  toLeaguePlayer,
} from '../memberships/league-player.schemas.js';
import { Membership } from '../memberships/membership.entity.js';
import { SessionAccessService } from '../sessions/session-access.service.js';
import { toHistoryItems } from './entry-history.js';
import { Entry } from './entry.entity.js';
import {
  type EntryHistory,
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

  async getEntryHistory(
    userId: string,
    sessionId: string,
  ): Promise<EntryHistory> {
    const { manager } = this.dataSource;
    const { session, league } = await this.sessionAccess.getSession(
      manager,
      userId,
      sessionId,
    );
    const entries = await manager.find(Entry, {
      where: { sessionId },
      relations: {
        membership: { user: true },
        authorMembership: { user: true },
        changes: { authorMembership: { user: true } },
      },
      order: { changes: { revision: 'ASC' } },
    });
    const items = entries
      .flatMap(toHistoryItems)
      .sort((first, second) => second.revision - first.revision);
    return {
      localDate: session.localDate,
      currency: toCurrency(league),
      items,
    };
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
