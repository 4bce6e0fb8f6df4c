import { HttpStatus, Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { ApiException } from '../common/api.exception.js';
import { SessionAccessService } from '../sessions/session-access.service.js';
import { Session } from '../sessions/session.entity.js';
import { SessionStillOpenException } from '../sessions/session.exceptions.js';
import { FeedPost } from './feed-post.entity.js';
import { FeedPostsService } from './feed-posts.service.js';
import {
  type CreateBadBeatRequest,
  type RecapPostState,
  type SessionLink,
  toSessionLink,
} from './feed.schemas.js';

const LINKABLE_SESSION_COUNT = 8;

const LATEST_SESSION_IDS_PER_LEAGUE = `
  SELECT latest.id FROM membership, LATERAL (
    SELECT id FROM session WHERE "leagueId" = membership."leagueId"
    ORDER BY "startedAt" DESC LIMIT ${LINKABLE_SESSION_COUNT}
  ) latest
  WHERE membership."userId" = :userId AND membership.status = 'active'`;

/** What a user does with their own posts. */
@Injectable()
export class OwnPostsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly feedPosts: FeedPostsService,
    private readonly sessionAccess: SessionAccessService,
  ) {}

  async createBadBeat(
    userId: string,
    { id, body, sessionId }: CreateBadBeatRequest,
  ): Promise<void> {
    const access = sessionId
      ? await this.sessionAccess.getSession(this.manager, userId, sessionId)
      : null;
    await this.feedPosts.insertPosts(this.manager, [
      {
        id,
        kind: 'badBeat',
        authorId: userId,
        body,
        sessionId,
        leagueId: access?.league.id,
      },
    ]);
  }

  /** Deleting twice succeeds. */
  async deletePost(userId: string, postId: string): Promise<void> {
    const post = await this.manager.findOneBy(FeedPost, { id: postId });
    if (post && post.authorId !== userId) {
      throw new ApiException(
        HttpStatus.FORBIDDEN,
        'NOT_POST_AUTHOR',
        'You can only delete your own posts.',
      );
    }
    await this.feedPosts.removePost(this.manager, postId);
  }

  async listLinkableSessions(userId: string): Promise<SessionLink[]> {
    const sessions = await this.manager
      .createQueryBuilder(Session, 'linkable')
      .innerJoinAndSelect('linkable.league', 'league')
      .where(`linkable.id IN (${LATEST_SESSION_IDS_PER_LEAGUE})`, { userId })
      .orderBy('linkable.startedAt', 'DESC')
      .limit(LINKABLE_SESSION_COUNT)
      .getMany();
    return sessions.map(toSessionLink);
  }

  async getRecapPostState(
    userId: string,
    sessionId: string,
  ): Promise<RecapPostState> {
    await this.sessionAccess.getSession(this.manager, userId, sessionId);
    const isPosted = await this.manager.existsBy(FeedPost, {
      kind: 'recap',
      authorId: userId,
      sessionId,
    });
    return { isPosted };
  }

  async setRecapPostState(
    userId: string,
    sessionId: string,
    { isPosted }: RecapPostState,
  ): Promise<void> {
    const { session } = await this.sessionAccess.getSession(
      this.manager,
      userId,
      sessionId,
    );
    if (session.status === 'open') {
      throw new SessionStillOpenException();
    }

    const recap = {
      kind: 'recap',
      authorId: userId,
      leagueId: session.leagueId,
      sessionId,
    } as const;
    if (isPosted) {
      await this.feedPosts.insertPosts(this.manager, [recap]);
    } else {
      await this.manager.delete(FeedPost, recap);
    }
  }
}
