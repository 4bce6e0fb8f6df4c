import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { AdminOnly } from '../auth/access.decorators.js';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../common/paging.js';
import { Responds, RespondsNoContent } from '../common/responds.decorator.js';
import { VerificationReviewService } from './verification-review.service.js';
import {
  type PendingVerification,
  pendingVerificationPageSchema,
  type VerificationApproval,
  verificationApprovalSchema,
  type VerificationNote,
  verificationNoteSchema,
  type VerificationRejection,
  verificationRejectionSchema,
  type VerificationState,
  verificationStateSchema,
} from './verification.schemas.js';
import { VerificationService } from './verification.service.js';

@ApiTags('verification')
@Controller()
export class VerificationController {
  constructor(
    private readonly verification: VerificationService,
    private readonly review: VerificationReviewService,
  ) {}

  @Get('me/verification')
  @Responds(verificationStateSchema)
  getVerificationState(
    @CurrentUserId() userId: string,
  ): Promise<VerificationState> {
    return this.verification.getState(userId);
  }

  @Post('me/verification')
  @Responds(verificationStateSchema)
  requestVerification(
    @CurrentUserId() userId: string,
    @Body({ schema: verificationNoteSchema }) { note }: VerificationNote,
  ): Promise<VerificationState> {
    return this.verification.requestVerification(userId, note);
  }

  @Get('admin/verifications')
  @AdminOnly()
  @Responds(pendingVerificationPageSchema)
  listPendingVerifications(
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<PendingVerification>> {
    return this.review.listPendingRequests(query);
  }

  @Post('admin/verifications/:userId/approve')
  @AdminOnly()
  @RespondsNoContent()
  approveVerification(
    @IdParam('userId') userId: string,
    @Body({ schema: verificationApprovalSchema })
    { displayName }: VerificationApproval,
  ): Promise<void> {
    return this.review.approveRequest(userId, displayName);
  }

  @Post('admin/verifications/:userId/reject')
  @AdminOnly()
  @RespondsNoContent()
  rejectVerification(
    @IdParam('userId') userId: string,
    @Body({ schema: verificationRejectionSchema })
    { reason }: VerificationRejection,
  ): Promise<void> {
    return this.review.rejectRequest(userId, reason);
  }
}
