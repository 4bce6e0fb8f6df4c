import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { acquireAdvisoryLock } from '../database/advisory-lock.js';
import { FriendsService } from '../friends/friends.service.js';
import { findLiveMatchIds, type HostedMatch } from './hosted-match.js';
import { Match } from './match.entity.js';
import {
  AlreadyInMatchException,
  NotFriendsException,
  OpponentBusyException,
} from './match.exceptions.js';
import { drawSecureRandom } from './secure-random.js';
import { createTableState } from './table-state.js';

type NewMatch = Pick<HostedMatch, 'id' | 'kind' | 'player1Id' | 'player2Id'>;

/** The steps that start a match, in the order in which one transaction calls them. */
@Injectable()
export class MatchStarter {
  constructor(
    private readonly clock: Clock,
    private readonly friendsService: FriendsService,
  ) {}

  /** Until the transaction ends, no other one can start a match or a challenge for these users. */
  async lockPlayers(manager: EntityManager, userIds: string[]): Promise<void> {
    // A fixed order prevents a deadlock between crossed challenges.
    for (const userId of userIds.toSorted()) {
      await acquireAdvisoryLock(manager, `match-player:${userId}`);
    }
  }

  async assertCanPlay(
    manager: EntityManager,
    kind: HostedMatch['kind'],
    userId: string,
    opponentId: string,
  ): Promise<void> {
    if (!(await this.friendsService.areFriends(manager, userId, opponentId))) {
      throw new NotFriendsException();
    }
    const liveMatchIds = await findLiveMatchIds(manager, [userId, opponentId]);
    if (liveMatchIds.has(userId)) {
      throw new AlreadyInMatchException();
    }
    if (kind === 'challenge' && liveMatchIds.has(opponentId)) {
      throw new OpponentBusyException();
    }
  }

  async startMatch(manager: EntityManager, newMatch: NewMatch): Promise<void> {
    const now = this.clock.now();
    await manager.insert(Match, {
      ...newMatch,
      startedAt: now,
      tableState: createTableState(
        newMatch.kind === 'mirror',
        now.getTime(),
        drawSecureRandom,
      ),
      nextDeadlineAt: now,
    });
  }
}
