import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { runPreparedStatement } from '../database/prepared-statement.js';
import { ChannelAccessService } from '../events/channel-access.service.js';
import type { League } from '../leagues/league.entity.js';
import { NoLeagueAccessException } from '../leagues/league.exceptions.js';
import type { SessionRow } from './session.entity.js';
import { SessionNotFoundException } from './session.exceptions.js';

/** A session, and the role in its league of the user who asked for it. */
export interface SessionAccess {
  session: SessionRow;
  league: Pick<
    League,
    'id' | 'name' | 'currencyCode' | 'currencyExponent' | 'commissionerId'
  >;
  viewerMembershipId: string;
  isCommissioner: boolean;
}

interface AccessRow extends SessionRow {
  league: SessionAccess['league'];
  /** Null unless the user is an active member. */
  viewerMembershipId: string | null;
}

// Without the casts, pg returns a bigint as a string and a date as a `Date`.
const SELECT_ACCESS = {
  name: 'selectSessionAccess',
  text: `
    SELECT session.id, session."leagueId", session."seasonId", session.status, session.revision,
      session."buyIn"::double precision, session.imbalance::double precision,
      session."localDate"::text, session."startedAt", session."endedAt", session."isImported",
      to_json(league) AS league, membership.id AS "viewerMembershipId"
    FROM session
    JOIN league ON league.id = session."leagueId"
    LEFT JOIN membership ON membership."leagueId" = league.id
      AND membership."userId" = $1 AND membership.status = 'active'
    WHERE session.id = $2`,
};

const SELECT_ACCESS_FOR_UPDATE = {
  name: 'selectSessionAccessForUpdate',
  text: `${SELECT_ACCESS.text} FOR NO KEY UPDATE OF session`,
};

function toSessionAccess(
  row: AccessRow | undefined,
  userId: string,
): SessionAccess {
  if (!row) {
    throw new SessionNotFoundException();
  }
  const { league, viewerMembershipId, ...session } = row;
  if (viewerMembershipId === null) {
    throw new NoLeagueAccessException();
  }
  const isCommissioner = league.commissionerId === userId;
  return { session, league, viewerMembershipId, isCommissioner };
}

@Injectable()
export class SessionAccessService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly channelAccess: ChannelAccessService,
  ) {}

  onModuleInit(): void {
    this.channelAccess.registerAuthorizer('session', (userId, sessionId) =>
      this.canSubscribe(userId, sessionId),
    );
  }

  /** Refuses anyone but an active member of the session's league. */
  async getSession(
    manager: EntityManager,
    userId: string,
    sessionId: string,
  ): Promise<SessionAccess> {
    const [row] = await runPreparedStatement<AccessRow>(
      manager,
      SELECT_ACCESS,
      [userId, sessionId],
    );
    return toSessionAccess(row, userId);
  }

  /** As `getSession`, and holds the session's row lock until the transaction ends. */
  async getSessionForUpdate(
    manager: EntityManager,
    userId: string,
    sessionId: string,
  ): Promise<SessionAccess> {
    const [row] = await runPreparedStatement<AccessRow>(
      manager,
      SELECT_ACCESS_FOR_UPDATE,
      [userId, sessionId],
    );
    return toSessionAccess(row, userId);
  }

  private async canSubscribe(
    userId: string,
    sessionId: string,
  ): Promise<boolean> {
    const rows = await runPreparedStatement<AccessRow>(
      this.dataSource.manager,
      SELECT_ACCESS,
      [userId, sessionId],
    );
    return rows.some(row => row.viewerMembershipId !== null);
  }
}
