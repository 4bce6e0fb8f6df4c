import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { BadgeCode } from '../badges/badge-definitions.js';
import { Clock } from '../clock/clock.js';
import { ACTIVE_MEMBER } from '../memberships/membership.entity.js';
import { Result } from '../sessions/result.entity.js';
import { FeedPost, type FeedPostKind } from './feed-post.entity.js';

const BIG_WIN_BUY_IN_MULTIPLE = 3;

interface NewPost {
  id?: string;
  kind: FeedPostKind;
  authorId: string;
  leagueId?: string;
  sessionId?: string;
  body?: string;
  badgeCode?: BadgeCode;
}

/** Writes posts for callers that have already checked access. */
@Injectable()
export class FeedPostsService {
  constructor(private readonly clock: Clock) {}

  /** Requires the results of `sessionId` to be stored. */
  async createBigWinPosts(
    manager: EntityManager,
    sessionId: string,
  ): Promise<void> {
    const results = await manager.find(Result, {
      where: { sessionId, membership: ACTIVE_MEMBER },
      relations: { session: true, membership: true },
    });
    const posts = results
      .filter(
        ({ net, session }) => net >= BIG_WIN_BUY_IN_MULTIPLE * session.buyIn,
      )
      .flatMap(({ membership: { userId, leagueId } }): NewPost[] =>
        userId === null
          ? []
          : [{ kind: 'bigWin', authorId: userId, leagueId, sessionId }],
      );
    await this.insertPosts(manager, posts);
  }

  createAchievementPosts(
    manager: EntityManager,
    userIds: string[],
    badgeCode: BadgeCode,
  ): Promise<void> {
    return this.insertPosts(
      manager,
      userIds.map(authorId => ({ kind: 'achievement', authorId, badgeCode })),
    );
  }

  async removeAchievementPost(
    manager: EntityManager,
    authorId: string,
    badgeCode: BadgeCode,
  ): Promise<void> {
    await manager.delete(FeedPost, { authorId, badgeCode });
  }

  /** Skips a post whose `id` is stored, and an author's second recap or big win of a session. */
  async insertPosts(manager: EntityManager, posts: NewPost[]): Promise<void> {
    const createdAt = this.clock.now();
    await manager
      .createQueryBuilder()
      .insert()
      .into(FeedPost)
      .values(posts.map(post => ({ id: randomUUID(), ...post, createdAt })))
      .orIgnore()
      .updateEntity(false)
      .execute();
  }

  async removePost(manager: EntityManager, postId: string): Promise<void> {
    await manager.delete(FeedPost, { id: postId });
  }
}
