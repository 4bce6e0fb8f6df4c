import { Injectable } from '@nestjs/common';
import { DataSource, LessThan, MoreThan, Not } from 'typeorm';
import { LeagueAccessService } from '../leagues/league-access.service.js';
import { MessageNotFoundException } from './chat.exceptions.js';
import { MAX_UNREAD_COUNT, type UnreadMessages } from './chat.schemas.js';
import { Message } from './message.entity.js';
import { ReadMarker } from './read-marker.entity.js';
import { selectVisibleMessages } from './visible-messages.js';

@Injectable()
export class ReadMarkersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly leagueAccess: LeagueAccessService,
  ) {}

  /** Stops counting at `MAX_UNREAD_COUNT`, so a long backlog costs no more. */
  async countUnreadMessages(
    userId: string,
    leagueId: string,
  ): Promise<UnreadMessages> {
    const { manager } = this.dataSource;
    const { viewerMembershipId: membershipId } =
      await this.leagueAccess.assertActiveMember(manager, userId, leagueId);
    const marker = await manager.findOneBy(ReadMarker, { membershipId });

    const unreadRows = await selectVisibleMessages(manager, userId, leagueId)
      .select('message.id')
      .andWhere({
        authorId: Not(userId),
        sequence: MoreThan(marker?.sequence ?? 0),
      })
      .limit(MAX_UNREAD_COUNT)
      .getRawMany();
    return { count: unreadRows.length };
  }

  /** The marker only moves forward, whichever of the user's phones reports last. */
  async markMessageRead(
    userId: string,
    leagueId: string,
    messageId: string,
  ): Promise<void> {
    const { manager } = this.dataSource;
    const { viewerMembershipId: membershipId } =
      await this.leagueAccess.assertActiveMember(manager, userId, leagueId);
    const message = await manager.findOneBy(Message, {
      id: messageId,
      leagueId,
    });
    if (!message) {
      throw new MessageNotFoundException();
    }

    const { sequence } = message;
    await manager
      .createQueryBuilder()
      .insert()
      .into(ReadMarker)
      .values({ membershipId, sequence })
      .orIgnore()
      .execute();
    await manager.update(
      ReadMarker,
      { membershipId, sequence: LessThan(sequence) },
      { sequence },
    );
  }
}
