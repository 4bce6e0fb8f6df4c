import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { BadgesService } from '../badges/badges.service.js';
import { Clock } from '../clock/clock.js';
import { acquireAdvisoryLock } from '../database/advisory-lock.js';
import { Match } from '../matches/match.entity.js';
import { MirrorsService } from '../mirrors/mirrors.service.js';
import type { TrainingMatch } from './training.schemas.js';

@Injectable()
export class TrainingService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly mirrorsService: MirrorsService,
    private readonly badgesService: BadgesService,
  ) {}

  /** A known `match.id` changes nothing, so the offline queue can replay it. */
  async uploadMatch(userId: string, match: TrainingMatch): Promise<void> {
    await this.dataSource.transaction(async manager => {
      await acquireAdvisoryLock(manager, `training-match:${match.id}`);
      if (await manager.existsBy(Match, { id: match.id })) {
        return;
      }
      await this.insertMatch(manager, userId, match);
      await this.mirrorsService.recordDecisions(
        manager,
        userId,
        match.decisions,
      );
      await this.badgesService.awardDueBadges(manager, [userId]);
    });
  }

  private async insertMatch(
    manager: EntityManager,
    userId: string,
    match: TrainingMatch,
  ): Promise<void> {
    // An offline phone's clock can be wrong.
    const endedAtMs = Math.min(
      Date.parse(match.endedAt),
      this.clock.now().getTime(),
    );
    const startedAtMs = Math.min(Date.parse(match.startedAt), endedAtMs);
    await manager.insert(Match, {
      id: match.id,
      kind: 'training',
      player1Id: userId,
      winnerId: match.isWin ? userId : null,
      endReason: match.endReason,
      startedAt: new Date(startedAtMs),
      endedAt: new Date(endedAtMs),
      handsPlayed: match.handsPlayed,
    });
  }
}
