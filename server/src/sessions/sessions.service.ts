import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { findPageByTime, type Page } from '../common/paging.js';
import { LeagueAccessService } from '../leagues/league-access.service.js';
import { findResultsBySessionId } from './find-results.js';
import { listSessionResults } from './list-session-results.js';
import { SessionAccessService } from './session-access.service.js';
import { Session } from './session.entity.js';
import { SessionStillOpenException } from './session.exceptions.js';
import {
  toSessionDetail,
  toSessionRecap,
  toSessionSummary,
} from './session.mappers.js';
import type {
  SessionDetail,
  SessionListQuery,
  SessionRecap,
  SessionSummary,
} from './session.schemas.js';

/** Reads sessions and their results. */
@Injectable()
export class SessionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly leagueAccess: LeagueAccessService,
    private readonly sessionAccess: SessionAccessService,
  ) {}

  async getSession(userId: string, sessionId: string): Promise<SessionDetail> {
    const { manager } = this.dataSource;
    return toSessionDetail(
      await this.sessionAccess.getSession(manager, userId, sessionId),
    );
  }

  async getSessionRecap(
    userId: string,
    sessionId: string,
  ): Promise<SessionRecap> {
    const { manager } = this.dataSource;
    const access = await this.sessionAccess.getSession(
      manager,
      userId,
      sessionId,
    );
    if (access.session.status === 'open') {
      throw new SessionStillOpenException();
    }
    return toSessionRecap(access, await listSessionResults(manager, sessionId));
  }

  /** Lists locked sessions, newest first. */
  async listSessions(
    userId: string,
    leagueId: string,
    query: SessionListQuery,
  ): Promise<Page<SessionSummary>> {
    const { manager } = this.dataSource;
    const access = await this.leagueAccess.assertActiveMember(
      manager,
      userId,
      leagueId,
    );
    const page = await this.findSessionPage(leagueId, query);
    const resultsBySessionId = await findResultsBySessionId(
      manager,
      page.items.map(session => session.id),
    );
    const items = page.items.map(session =>
      toSessionSummary(
        session,
        resultsBySessionId.get(session.id) ?? [],
        access,
      ),
    );
    return { ...page, items };
  }

  private findSessionPage(
    leagueId: string,
    { seasonId, ...pageQuery }: SessionListQuery,
  ): Promise<Page<Session>> {
    const query = this.dataSource
      .createQueryBuilder(Session, 'session')
      .where({ leagueId, status: 'locked' });
    if (seasonId) {
      query.andWhere({ seasonId });
    }
    return findPageByTime(query, pageQuery, {
      timeColumn: 'startedAt',
      direction: 'DESC',
    });
  }
}
