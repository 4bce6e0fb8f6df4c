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
import { findResultsBySessionId } from '../sessions/find-results.js';
import { FeedPost } from './feed-post.entity.js';
import { type FeedViewer, loadFeedViewer } from './feed-viewer.js';
import type { FeedItem } from './feed.schemas.js';
import {
  findVisiblePostKeys,
  type PostReference,
} from './find-visible-post-keys.js';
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
    const { items: references, nextCursor } = createPage(
      keys,
      limit,
      ({ time, id }) => ({ time, id }),
    );
    const items = await this.renderPosts(viewer, references);

    // Rendering can omit every post of a page, which the app would take for an empty feed.
    if (items.length === 0 && nextCursor !== null) {
      return this.loadPage(viewer, { cursor: nextCursor, limit });
    }
    return { items, nextCursor };
  }

  private async getFeedViewer(userId: string): Promise<FeedViewer> {
    const [viewer, blockedIds] = await Promise.all([
      this.friends.getViewer(this.manager, userId),
      this.friends.listBlockedIds(this.manager, userId),
    ]);
    return loadFeedViewer(this.manager, viewer, blockedIds);
  }

  private async renderPosts(
    viewer: FeedViewer,
    references: PostReference[],
  ): Promise<FeedItem[]> {
    const [resultsBySessionId, posts] = await Promise.all([
      findResultsBySessionId(
        this.manager,
        references.flatMap(({ sessionId }) => sessionId ?? []),
      ),
      this.findPosts(references.map(({ id }) => id)),
    ]);
    for (const session of posts.flatMap(post => post.session ?? [])) {
      session.results = resultsBySessionId.get(session.id) ?? [];
    }
    return posts.flatMap(post => renderPost(post, viewer) ?? []);
  }

  private findPosts(postIds: string[]): Promise<FeedPost[]> {
    return this.manager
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
  }
}
