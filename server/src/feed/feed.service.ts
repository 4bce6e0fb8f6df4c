import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeCursorSchema,
} from '../common/paging.js';
import { FriendsService } from '../friends/friends.service.js';
import { type FeedViewer, loadFeedViewer } from './feed-viewer.js';
import type { FeedItem } from './feed.schemas.js';
import { findVisiblePostKeys } from './find-visible-post-keys.js';
import { listPostDetails } from './post-details.js';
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
    const posts = await listPostDetails(
      this.manager,
      pageKeys.map(key => key.id),
    );
    const items = posts.flatMap(post => renderPost(post, viewer) ?? []);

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
}
