import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { Block } from '../friends/block.entity.js';
import { Message } from './message.entity.js';

/** A league's messages, newest first, without deleted ones and those of users whom `viewerId` has blocked. */
export function selectVisibleMessages(
  manager: EntityManager,
  viewerId: string,
  leagueId: string,
): SelectQueryBuilder<Message> {
  const blockedIds = manager
    .createQueryBuilder(Block, 'block')
    .select('block.blockedId')
    .where('block.blockerId = :viewerId');

  return manager
    .createQueryBuilder(Message, 'message')
    .where({ leagueId })
    .andWhere('message.text IS NOT NULL')
    .andWhere(`message.authorId NOT IN (${blockedIds.getQuery()})`, {
      viewerId,
    })
    .orderBy('message.sequence', 'DESC');
}
