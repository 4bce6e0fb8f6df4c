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
import { Session } from '../sessions/session.entity.js';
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
    const posts = await this.manager.find(FeedPost, {
      where: { id: Any(postIds) },
      relations: { author: true },
      order: { createdAt: 'DESC', id: 'DESC' },
    });
    const sessions = await this.manager.find(Session, {
      // A page joins hundreds of results, so only the columns that `renderPost` reads are loaded.
      select: {
        id: true,
        leagueId: true,
        status: true,
        buyIn: true,
        localDate: true,
        startedAt: true,
        endedAt: true,
        league: {
          id: true,
          name: true,
          currencyCode: true,
          currencyExponent: true,
        },
        results: {
          sessionId: true,
          membershipId: true,
          net: true,
          hoursTenths: true,
          isDinner: true,
          membership: {
            id: true,
            userId: true,
            guestName: true,
            user: { id: true, displayName: true, statVisibility: true },
          },
        },
      },
      where: { id: Any(posts.flatMap(post => post.sessionId ?? [])) },
      relations: { league: true, results: { membership: { user: true } } },
    });

    return posts.flatMap(post => {
      const session = sessions.find(({ id }) => id === post.sessionId) ?? null;
      return renderPost(post, session, viewer) ?? [];
    });
  }
}
