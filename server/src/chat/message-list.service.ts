import { Injectable } from '@nestjs/common';
import { DataSource, In, LessThan } from 'typeorm';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
} from '../common/paging.js';
import { LeagueAccessService } from '../leagues/league-access.service.js';
import {
  type MessageResponse,
  sequenceSchema,
  toMessageResponse,
} from './chat.schemas.js';
import { MessageLike } from './message-like.entity.js';
import { selectVisibleMessages } from './visible-messages.js';

@Injectable()
export class MessageListService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly leagueAccess: LeagueAccessService,
  ) {}

  async listMessages(
    userId: string,
    leagueId: string,
    { cursor, limit }: PageQuery,
  ): Promise<Page<MessageResponse>> {
    const { manager } = this.dataSource;
    await this.leagueAccess.assertActiveMember(manager, userId, leagueId);

    const query = selectVisibleMessages(manager, userId, leagueId)
      .innerJoin('message.author', 'author')
      .addSelect(['author.id', 'author.displayName', 'author.verified'])
      .limit(limit + 1);
    if (cursor !== undefined) {
      query.andWhere({
        sequence: LessThan(decodeCursor(cursor, sequenceSchema)),
      });
    }
    const { items, nextCursor } = createPage(
      await query.getMany(),
      limit,
      message => message.sequence,
    );
    const likes = await manager.findBy(MessageLike, {
      messageId: In(items.map(message => message.id)),
    });
    return {
      items: items.map(message => toMessageResponse(message, likes)),
      nextCursor,
    };
  }
}
