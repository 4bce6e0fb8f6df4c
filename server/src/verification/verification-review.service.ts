import { HttpStatus, Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { ApiException } from '../common/api.exception.js';
import { findPageByTime, type Page, type PageQuery } from '../common/paging.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { UsersService } from '../users/users.service.js';
import { VerificationRequest } from './verification-request.entity.js';
import {
  type PendingVerification,
  toPendingVerification,
} from './verification.schemas.js';

const VERIFICATION_LINK = 'homefelt://verification';

async function recordDecision(
  manager: EntityManager,
  userId: string,
  decision: Pick<VerificationRequest, 'status' | 'rejectionReason'>,
): Promise<void> {
  const { affected } = await manager.update(
    VerificationRequest,
    { userId, status: 'pending' },
    decision,
  );
  if (affected === 0) {
    throw new ApiException(
      HttpStatus.NOT_FOUND,
      'VERIFICATION_NOT_PENDING',
      'That request is no longer waiting for review.',
    );
  }
}

@Injectable()
export class VerificationReviewService {
  constructor(
    private readonly manager: EntityManager,
    private readonly users: UsersService,
    private readonly notifications: NotificationsService,
  ) {}

  /** Oldest first. */
  async listPendingRequests(
    pageQuery: PageQuery,
  ): Promise<Page<PendingVerification>> {
    const query = this.manager
      .createQueryBuilder(VerificationRequest, 'request')
      .innerJoinAndSelect('request.user', 'user')
      .leftJoinAndSelect('user.city', 'city')
      .where({ status: 'pending' });
    const page = await findPageByTime(query, pageQuery, {
      timeColumn: 'requestedAt',
      idColumn: 'userId',
      direction: 'ASC',
    });
    return { ...page, items: page.items.map(toPendingVerification) };
  }

  approveRequest(userId: string, reviewedName: string): Promise<void> {
    return this.manager.transaction(async manager => {
      await recordDecision(manager, userId, {
        status: 'approved',
        rejectionReason: null,
      });
      if (!(await this.users.markVerified(manager, userId, reviewedName))) {
        throw new ApiException(
          HttpStatus.CONFLICT,
          'DISPLAY_NAME_CHANGED',
          'This player has changed their name. Review the request again.',
        );
      }
      await this.notifications.notify(manager, [userId], {
        kind: 'verificationApproved',
        title: 'You’re verified',
        body: 'The gold check now appears beside your name.',
        link: VERIFICATION_LINK,
      });
    });
  }

  rejectRequest(userId: string, reason: string): Promise<void> {
    return this.manager.transaction(async manager => {
      await recordDecision(manager, userId, {
        status: 'rejected',
        rejectionReason: reason || null,
      });
      await this.notifications.notify(manager, [userId], {
        kind: 'verificationRejected',
        title: 'Not verified this time',
        body: 'You can add more detail and ask again.',
        link: VERIFICATION_LINK,
      });
    });
  }
}
