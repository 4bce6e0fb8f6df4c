import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ChatModule } from '../chat/chat.module.js';
import { FeedModule } from '../feed/feed.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { UsersModule } from '../users/users.module.js';
import { Report } from './report.entity.js';
import { ReportedContentService } from './reported-content.service.js';
import { ReportsController } from './reports.controller.js';
import { ReportsService } from './reports.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([Report]),
    ChatModule,
    FeedModule,
    NotificationsModule,
    UsersModule,
  ],
  controllers: [ReportsController],
  providers: [ReportedContentService, ReportsService],
})
export class ReportsModule {}
