import { Injectable } from '@nestjs/common';
import { DataSource, In } from 'typeorm';
import { FriendsService } from '../friends/friends.service.js';
import { findLiveMatchIds } from '../matches/hosted-match.js';
import { Match, type MatchKind } from '../matches/match.entity.js';
import { Presence } from '../presence/presence.entity.js';
import { toPlayerSummary } from '../users/player-summary.js';
import { User } from '../users/user.entity.js';
import type { FriendRecord, WinLossRecord } from './head2head.schemas.js';

interface RecordRow extends WinLossRecord {
  opponentId: string;
  kind: MatchKind;
}

function getRecord(
  rows: RecordRow[],
  opponentId: string,
  kind: MatchKind,
): WinLossRecord {
  const record = rows.find(
    row => row.opponentId === opponentId && row.kind === kind,
  );
  return { winCount: record?.winCount ?? 0, lossCount: record?.lossCount ?? 0 };
}

@Injectable()
export class Head2HeadService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly friendsService: FriendsService,
  ) {}

  /** Online friends first, then by name. */
  async listFriendRecords(userId: string): Promise<FriendRecord[]> {
    const { manager } = this.dataSource;
    const friendIds = await this.friendsService.listFriendIds(manager, userId);
    const friends = await manager.find(User, {
      where: { id: In(friendIds) },
      order: { normalizedName: 'ASC' },
    });
    const presences = await manager.findBy(Presence, { userId: In(friendIds) });
    const presenceByUserId = new Map(
      presences.map(presence => [presence.userId, presence]),
    );
    const liveMatchIds = await findLiveMatchIds(manager, friendIds);
    const recordRows = await this.countWinsAndLosses(userId);

    return friends
      .map(friend => {
        const presence = presenceByUserId.get(friend.id);
        return {
          friend: toPlayerSummary(friend),
          isOnline: presence?.isOnline ?? false,
          lastSeenAt: presence?.lastSeenAt.toISOString() ?? null,
          isInMatch: liveMatchIds.has(friend.id),
          real: getRecord(recordRows, friend.id, 'challenge'),
          mirror: getRecord(recordRows, friend.id, 'mirror'),
        };
      })
      .sort(
        (first, second) => Number(second.isOnline) - Number(first.isOnline),
      );
  }

  /** Counts the decided matches that the user played. Those of the user's own mirror are not among them. */
  private countWinsAndLosses(userId: string): Promise<RecordRow[]> {
    return this.dataSource
      .createQueryBuilder(Match, 'match')
      .select(
        'CASE WHEN match.player1Id = :userId THEN match.player2Id ELSE match.player1Id END',
        'opponentId',
      )
      .addSelect('match.kind', 'kind')
      .addSelect(
        'count(*) FILTER (WHERE match.winnerId = :userId)::integer',
        'winCount',
      )
      .addSelect(
        'count(*) FILTER (WHERE match.winnerId <> :userId)::integer',
        'lossCount',
      )
      .where([
        { player1Id: userId, kind: In(['challenge', 'mirror']) },
        { player2Id: userId, kind: 'challenge' },
      ])
      .setParameter('userId', userId)
      .groupBy('"opponentId"')
      .addGroupBy('match.kind')
      .getRawMany<RecordRow>();
  }
}
