import { HttpStatus, Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { ApiException } from '../common/api.exception.js';
import { VerificationRequest } from './verification-request.entity.js';
import {
  toVerificationState,
  type VerificationState,
} from './verification.schemas.js';

async function loadState(
  manager: EntityManager,
  userId: string,
): Promise<VerificationState> {
  const [request] = await manager.find(VerificationRequest, {
    where: { userId },
    relations: { user: true },
  });
  return request ? toVerificationState(request) : { status: 'none' };
}

@Injectable()
export class VerificationService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  getState(userId: string): Promise<VerificationState> {
    return loadState(this.manager, userId);
  }

  /** Repeating a pending request leaves it unchanged. */
  requestVerification(
    userId: string,
    note: string,
  ): Promise<VerificationState> {
    return this.manager.transaction(async manager => {
      // A review takes the same row lock, so a request cannot overwrite an approval.
      await manager.findOne(VerificationRequest, {
        where: { userId },
        lock: { mode: 'pessimistic_write' },
      });
      const state = await loadState(manager, userId);
      if (state.status === 'approved') {
        throw new ApiException(
          HttpStatus.CONFLICT,
          'ALREADY_VERIFIED',
          'You already have the gold check.',
        );
      }
      if (state.status === 'pending') {
        return state;
      }

      await manager.upsert(
        VerificationRequest,
        {
          userId,
          note,
          status: 'pending',
          rejectionReason: null,
          requestedAt: this.clock.now(),
        },
        ['userId'],
      );
      return loadState(manager, userId);
    });
  }
}
