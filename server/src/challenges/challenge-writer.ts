import { CHALLENGE_LIFETIME_MS } from '@homefelt/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { addMilliseconds } from '../clock/durations.js';
import { getUserChannel } from '../events/channels.js';
import { EventPublisher } from '../events/event-publisher.js';
import {
  type ChallengeFilter,
  selectChallenges,
  selectChallengesForUpdate,
} from './challenge-queries.js';
import { Challenge } from './challenge.entity.js';
import { toChallengeResponse } from './challenge.schemas.js';

type NewChallenge = Pick<
  Challenge,
  'id' | 'challengerId' | 'opponentId' | 'status' | 'matchId'
>;
type Resolution =
  | { status: 'declined' | 'cancelled' | 'expired' }
  | { status: 'accepted'; matchId: string };

/** Stores each change to a challenge and tells both of its players. */
@Injectable()
export class ChallengeWriter {
  constructor(
    private readonly clock: Clock,
    private readonly eventPublisher: EventPublisher,
  ) {}

  async insertChallenge(
    manager: EntityManager,
    newChallenge: NewChallenge,
  ): Promise<void> {
    const expiresAt = addMilliseconds(this.clock.now(), CHALLENGE_LIFETIME_MS);
    await manager.insert(Challenge, { ...newChallenge, expiresAt });
    const challenge = await selectChallenges(manager, {
      id: newChallenge.id,
    }).getOneOrFail();
    await this.publishChallenge(manager, challenge);
  }

  /** Applies `resolution` to the challenges that match `filter` and are still pending. */
  async resolveChallenges(
    manager: EntityManager,
    filter: ChallengeFilter,
    resolution: Resolution,
  ): Promise<void> {
    const pendingFilter = [filter]
      .flat()
      .map(where => ({ ...where, status: 'pending' as const }));
    const challenges = await selectChallengesForUpdate(
      manager,
      pendingFilter,
    ).getMany();
    for (const challenge of challenges) {
      await manager.update(Challenge, challenge.id, resolution);
      await this.publishChallenge(manager, { ...challenge, ...resolution });
    }
  }

  private async publishChallenge(
    manager: EntityManager,
    challenge: Challenge,
  ): Promise<void> {
    await this.eventPublisher.publish(
      manager,
      [challenge.challengerId, challenge.opponentId].map(getUserChannel),
      {
        type: 'challenge.updated',
        challenge: toChallengeResponse(challenge, this.clock.now()),
      },
    );
  }
}
