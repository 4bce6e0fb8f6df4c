import { Injectable } from '@nestjs/common';
import { Any, EntityManager } from 'typeorm';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeCursorSchema,
} from '../common/paging.js';
import { FriendsService } from '../friends/friends.service.js';
import { canViewMoney } from '../friends/money-visibility.js';
import { ACTIVE_MEMBER, Membership } from '../memberships/membership.entity.js';
import { loadResults } from '../sessions/load-results.js';
import { User } from '../users/user.entity.js';
import { FeedPost } from './feed-post.entity.js';
import type { FeedViewer } from './feed-viewer.js';
import type { FeedItem } from './feed.schemas.js';
import { findVisiblePostKeys } from './find-visible-post-keys.js';
import { renderPost } from './render-post.js';

@Injectable()
export class FeedService {
  constructor(
    private readonly manager: EntityManager,
    private readonly friends: FriendsService,
  ) {}

  async listPosts(userId: string, query: PageQuery): Promise<Page<FeedItem>> {
    return this.loadPage(await this.getFeedViewer(userId), query);
  }

  private async loadPage(
    viewer: FeedViewer,
    { cursor, limit }: PageQuery,
  ): Promise<Page<FeedItem>> {
    const cursorKey =
      cursor === undefined ? null : decodeCursor(cursor, timeCursorSchema);
    const keys = await findVisiblePostKeys(
      this.manager,
      viewer,
      cursorKey,
      limit + 1,
    );
    const { items: pageKeys, nextCursor } = createPage(keys, limit, key => key);
    const items = await this.renderPosts(
      viewer,
      pageKeys.map(key => key.id),
    );

    // Rendering can omit every post of a page, which the app would take for an empty feed.
    if (items.length === 0 && nextCursor !== null) {
      return this.loadPage(viewer, { cursor: nextCursor, limit });
    }
    return { items, nextCursor };
  }

  private async getFeedViewer(userId: string): Promise<FeedViewer> {
    const [viewer, blockedIds, memberships] = await Promise.all([
      this.friends.getViewer(this.manager, userId),
      this.friends.listBlockedIds(this.manager, userId),
      this.listSharedLeagueMemberships(userId),
    ]);
    const memberIds = memberships.flatMap(
      membership => membership.userId ?? [],
    );
    const authors = await this.manager.find(User, {
      select: { id: true, statVisibility: true },
      where: { id: Any([...viewer.friendIds, ...memberIds]) },
    });

    return {
      ...viewer,
      blockedIds,
      leagueIds: [...new Set(memberships.map(({ leagueId }) => leagueId))],
      otherMemberIds: [...new Set(memberIds)].filter(
        id => id !== userId && !viewer.friendIds.has(id),
      ),
      hiddenMoneyUserIds: authors
        .filter(author => !canViewMoney(viewer, author))
        .map(author => author.id),
    };
  }

  /** The active memberships of every league in which `userId` is active, their own included. */
  private listSharedLeagueMemberships(userId: string): Promise<Membership[]> {
    return this.manager
      .createQueryBuilder(Membership, 'membership')
      .select(['membership.id', 'membership.leagueId', 'membership.userId'])
      .innerJoin(Membership, 'own', 'own.leagueId = membership.leagueId')
      .where(ACTIVE_MEMBER)
      .andWhere(`own.userId = :userId AND own.status = 'active'`, { userId })
      .getMany();
  }

  private async renderPosts(
    viewer: FeedViewer,
    postIds: string[],
  ): Promise<FeedItem[]> {
    const posts = await this.manager
      .createQueryBuilder(FeedPost, 'post')
      .innerJoin('post.author', 'author')
      .leftJoinAndSelect('post.session', 'session')
      .leftJoin('session.league', 'league')
      .addSelect(['author.id', 'author.displayName', 'author.verified'])
      .addSelect([
        'league.name',
        'league.currencyCode',
        'league.currencyExponent',
      ])
      .where({ id: Any(postIds) })
      .orderBy({ 'post.createdAt': 'DESC', 'post.id': 'DESC' })
      .getMany();
    await loadResults(
      this.manager,
      posts.flatMap(post => post.session ?? []),
    );
    return posts.flatMap(post => renderPost(post, viewer) ?? []);
  }
}
