import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In, MoreThan } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { MatchStarter } from '../matches/match-starter.js';
import {
  type ChallengeFilter,
  selectChallenges,
  selectChallengesForUpdate,
} from './challenge-queries.js';
import { ChallengeWriter } from './challenge-writer.js';
import { Challenge } from './challenge.entity.js';
import {
  ChallengeClosedException,
  ChallengeNotFoundException,
} from './challenge.exceptions.js';
import {
  type ChallengeRequest,
  type ChallengeResponse,
  toChallengeResponse,
} from './challenge.schemas.js';

@Injectable()
export class ChallengesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly challengeWriter: ChallengeWriter,
    private readonly matchStarter: MatchStarter,
  ) {}

  /** Sent and received, oldest first. */
  async listPendingChallenges(userId: string): Promise<ChallengeResponse[]> {
    const now = this.clock.now();
    const isOpen = { status: 'pending', expiresAt: MoreThan(now) } as const;
    const challenges = await selectChallenges(this.dataSource.manager, [
      { challengerId: userId, ...isOpen },
      { opponentId: userId, ...isOpen },
    ]).getMany();
    return challenges.map(challenge => toChallengeResponse(challenge, now));
  }

  getChallenge(userId: string, id: string): Promise<ChallengeResponse> {
    return this.readChallenge([
      { id, challengerId: userId },
      { id, opponentId: userId },
    ]);
  }

  /** Replaces the user's pending challenge. If the opponent has challenged the user too, both are accepted. */
  async createChallenge(
    userId: string,
    { id, opponentId }: ChallengeRequest,
  ): Promise<ChallengeResponse> {
    await this.dataSource.transaction(async manager => {
      await this.matchStarter.lockPlayers(manager, [userId, opponentId]);
      if (await manager.existsBy(Challenge, { id })) {
        return;
      }
      await this.matchStarter.assertCanPlay(
        manager,
        'challenge',
        userId,
        opponentId,
      );

      const crossedChallenge = await selectChallengesForUpdate(manager, {
        challengerId: opponentId,
        opponentId: userId,
        status: 'pending',
        expiresAt: MoreThan(this.clock.now()),
      }).getOne();
      const matchId =
        crossedChallenge && (await this.startMatch(manager, crossedChallenge));
      await this.challengeWriter.resolveChallenges(
        manager,
        { challengerId: userId },
        { status: 'cancelled' },
      );
      await this.challengeWriter.insertChallenge(manager, {
        id,
        challengerId: userId,
        opponentId,
        status: matchId ? 'accepted' : 'pending',
        matchId,
      });
    });
    return this.readChallenge({ id, challengerId: userId });
  }

  async acceptChallenge(
    userId: string,
    id: string,
  ): Promise<ChallengeResponse> {
    const { challenger } = await this.readChallenge({ id, opponentId: userId });
    await this.dataSource.transaction(async manager => {
      await this.matchStarter.lockPlayers(manager, [userId, challenger.id]);
      const challenge = await selectChallengesForUpdate(manager, {
        id,
      }).getOne();
      if (challenge?.status === 'accepted') {
        return;
      }
      if (
        challenge?.status !== 'pending' ||
        challenge.expiresAt <= this.clock.now()
      ) {
        throw new ChallengeClosedException();
      }
      await this.matchStarter.assertCanPlay(
        manager,
        'challenge',
        userId,
        challenger.id,
      );
      await this.startMatch(manager, challenge);
    });
    return this.readChallenge({ id });
  }

  declineChallenge(userId: string, id: string): Promise<ChallengeResponse> {
    return this.closeChallenge({ id, opponentId: userId }, 'declined');
  }

  cancelChallenge(userId: string, id: string): Promise<ChallengeResponse> {
    return this.closeChallenge({ id, challengerId: userId }, 'cancelled');
  }

  /** A challenge that is no longer pending is returned unchanged. */
  private async closeChallenge(
    filter: ChallengeFilter,
    status: 'declined' | 'cancelled',
  ): Promise<ChallengeResponse> {
    await this.dataSource.transaction(manager =>
      this.challengeWriter.resolveChallenges(manager, filter, { status }),
    );
    return this.readChallenge(filter);
  }

  /** Accepts `challenge`, cancels its players' other challenges and returns the match's id. */
  private async startMatch(
    manager: EntityManager,
    { id, challengerId, opponentId }: Challenge,
  ): Promise<string> {
    const matchId = randomUUID();
    await this.matchStarter.startMatch(manager, {
      id: matchId,
      kind: 'challenge',
      player1Id: challengerId,
      player2Id: opponentId,
    });
    await this.challengeWriter.resolveChallenges(
      manager,
      { id },
      { status: 'accepted', matchId },
    );

    const eitherPlayer = In([challengerId, opponentId]);
    await this.challengeWriter.resolveChallenges(
      manager,
      [{ challengerId: eitherPlayer }, { opponentId: eitherPlayer }],
      { status: 'cancelled' },
    );
    return matchId;
  }

  private async readChallenge(
    filter: ChallengeFilter,
  ): Promise<ChallengeResponse> {
    const challenge = await selectChallenges(
      this.dataSource.manager,
      filter,
    ).getOne();
    if (!challenge) {
      throw new ChallengeNotFoundException();
    }
    return toChallengeResponse(challenge, this.clock.now());
  }
}
