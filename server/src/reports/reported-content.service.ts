import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Message } from '../chat/message.entity.js';
import { MessagesService } from '../chat/messages.service.js';
import { FeedPost } from '../feed/feed-post.entity.js';
import { FeedPostsService } from '../feed/feed-posts.service.js';
import { User } from '../users/user.entity.js';
import { UsersService } from '../users/users.service.js';
import type { ReportTarget } from './report.schemas.js';

interface ReportedContent {
  authorId: string;
  /** What the author typed. It is empty for a generated card, whose amounts an admin must not see. */
  text: string;
}

/** Reads and removes the target of a report in the feature that owns it. */
@Injectable()
export class ReportedContentService {
  constructor(
    private readonly feedPosts: FeedPostsService,
    private readonly messages: MessagesService,
    private readonly users: UsersService,
  ) {}

  /**
   * Checks no access: a player who has since been removed or blocked can still
   * report what they saw, and the content is returned only to admins.
   */
  async findContent(
    manager: EntityManager,
    { kind, id }: ReportTarget,
  ): Promise<ReportedContent | null> {
    switch (kind) {
      case 'message': {
        const message = await manager.findOneBy(Message, { id });
        return message?.text
          ? { authorId: message.authorId, text: message.text }
          : null;
      }
      case 'post': {
        const post = await manager.findOneBy(FeedPost, { id });
        return post && { authorId: post.authorId, text: post.body };
      }
      case 'player': {
        const user = await manager.findOneBy(User, { id });
        return user?.displayName
          ? { authorId: id, text: user.displayName }
          : null;
      }
    }
  }

  removeContent(
    manager: EntityManager,
    { kind, id }: ReportTarget,
  ): Promise<void> {
    switch (kind) {
      case 'message':
        return this.messages.removeMessage(manager, id);
      case 'post':
        return this.feedPosts.removePost(manager, id);
      case 'player':
        return this.users.resetDisplayName(manager, id);
    }
  }
}
