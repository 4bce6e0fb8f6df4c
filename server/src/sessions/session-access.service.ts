import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { ChannelAccessService } from '../events/channel-access.service.js';
import { LeagueAccessService } from '../leagues/league-access.service.js';
import type { League } from '../leagues/league.entity.js';
import { Session } from './session.entity.js';
import { SessionNotFoundException } from './session.exceptions.js';

/** A session, and the role in its league of the user who asked for it. */
export interface SessionAccess {
  session: Session;
  league: League;
  viewerMembershipId: string;
  isCommissioner: boolean;
}

@Injectable()
export class SessionAccessService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly channelAccess: ChannelAccessService,
    private readonly leagueAccess: LeagueAccessService,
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
    const session = await manager.findOneBy(Session, { id: sessionId });
    return this.authorizeUser(manager, userId, session);
  }

  /** As `getSession`, and holds the session's row lock until the transaction ends. */
  async getSessionForUpdate(
    manager: EntityManager,
    userId: string,
    sessionId: string,
  ): Promise<SessionAccess> {
    const session = await manager.findOne(Session, {
      where: { id: sessionId },
      lock: { mode: 'for_no_key_update' },
    });
    return this.authorizeUser(manager, userId, session);
  }

  private async authorizeUser(
    manager: EntityManager,
    userId: string,
    session: Session | null,
  ): Promise<SessionAccess> {
    if (!session) {
      throw new SessionNotFoundException();
    }
    const { id, league } = await this.leagueAccess.assertActiveMember(
      manager,
      userId,
      session.leagueId,
    );
    return {
      session,
      league,
      viewerMembershipId: id,
      isCommissioner: league.commissionerId === userId,
    };
  }

  private async canSubscribe(
    userId: string,
    sessionId: string,
  ): Promise<boolean> {
    const { manager } = this.dataSource;
    const session = await manager.findOneBy(Session, { id: sessionId });
    return (
      session !== null &&
      this.leagueAccess.isActiveMember(manager, userId, session.leagueId)
    );
  }
}
