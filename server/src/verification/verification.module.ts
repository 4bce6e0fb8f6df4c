import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { UsersModule } from '../users/users.module.js';
import { VerificationRequest } from './verification-request.entity.js';
import { VerificationReviewService } from './verification-review.service.js';
import { VerificationController } from './verification.controller.js';
import { VerificationService } from './verification.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([VerificationRequest]),
    NotificationsModule,
    UsersModule,
  ],
  controllers: [VerificationController],
  providers: [VerificationReviewService, VerificationService],
})
export class VerificationModule {}
