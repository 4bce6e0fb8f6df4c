import { getCompletedHands } from '@homefelt/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { BadgesService } from '../badges/badges.service.js';
import { Clock } from '../clock/clock.js';
import { getUserChannel } from '../events/channels.js';
import { EventPublisher } from '../events/event-publisher.js';
import { MirrorsService } from '../mirrors/mirrors.service.js';
import { RundownsService } from '../rundowns/rundowns.service.js';
import { getSeatedUserIds, type HostedMatch } from './hosted-match.js';
import { Match } from './match.entity.js';
import { toLiveMatch } from './match.schemas.js';
import {
  type MatchOutcome,
  MIRROR_SEAT_INDEX,
  type TableState,
} from './table-state.js';

/** The one path by which a match changes: it stores the table and tells the players. */
@Injectable()
export class MatchWriter {
  constructor(
    private readonly clock: Clock,
    private readonly eventPublisher: EventPublisher,
    private readonly badgesService: BadgesService,
    private readonly mirrorsService: MirrorsService,
    private readonly rundownsService: RundownsService,
  ) {}

  /** `match` must be locked. Returns it with the changes applied. */
  async saveTable(
    manager: EntityManager,
    match: HostedMatch,
    tableState: TableState,
    nextDeadlineAt: Date | null,
  ): Promise<HostedMatch> {
    const changes = {
      tableState,
      nextDeadlineAt,
      revision: match.revision + 1,
    };
    const changedMatch = { ...match, ...changes };
    await manager.update(Match, match.id, changes);
    await this.publishViews(manager, changedMatch);
    if (tableState.outcome) {
      await this.endMatch(manager, changedMatch, tableState.outcome);
    }
    return changedMatch;
  }

  private async publishViews(
    manager: EntityManager,
    match: HostedMatch,
  ): Promise<void> {
    const now = this.clock.now();
    await this.eventPublisher.publishAll(
      manager,
      getSeatedUserIds(match).map((userId, seatIndex) => ({
        channels: [getUserChannel(userId)],
        event: {
          type: 'match.action',
          match: toLiveMatch(match, seatIndex, now),
        },
      })),
    );
  }

  private async endMatch(
    manager: EntityManager,
    match: HostedMatch,
    { winnerSeatIndex, reason }: MatchOutcome,
  ): Promise<void> {
    const { engineState, decisions } = match.tableState;
    const handsPlayed = getCompletedHands(engineState).length;
    await manager.update(Match, match.id, {
      winnerId:
        winnerSeatIndex === null
          ? null
          : [match.player1Id, match.player2Id][winnerSeatIndex],
      endReason: reason,
      endedAt: this.clock.now(),
      handsPlayed,
      nextDeadlineAt: null,
    });

    const userIds = getSeatedUserIds(match);
    for (const [seatIndex, userId] of userIds.entries()) {
      await this.mirrorsService.recordDecisions(
        manager,
        userId,
        decisions[seatIndex],
      );
    }
    if (match.kind === 'mirror') {
      await this.rundownsService.recordMirrorMatch(manager, {
        ownerId: match.player2Id,
        isMirrorWin: winnerSeatIndex === MIRROR_SEAT_INDEX,
        handsPlayed,
      });
    }
    await this.badgesService.awardDueBadges(manager, userIds);
  }
}
