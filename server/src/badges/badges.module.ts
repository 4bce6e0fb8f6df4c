import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { FeedModule } from '../feed/feed.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { Badge } from './badge.entity.js';
import { BadgesService } from './badges.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Badge]), FeedModule, NotificationsModule],
  providers: [BadgesService],
  exports: [BadgesService],
})
export class BadgesModule {}
