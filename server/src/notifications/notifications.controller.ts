import { Controller, Get, Post, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../common/paging.js';
import { Responds, RespondsNoContent } from '../common/responds.decorator.js';
import { InboxService } from './inbox.service.js';
import {
  type InboxNotification,
  inboxPageSchema,
  type InboxSummary,
  inboxSummarySchema,
} from './notification.schemas.js';

@ApiTags('notifications')
@Controller('notifications')
export class NotificationsController {
  constructor(private readonly inboxService: InboxService) {}

  @Get()
  @Responds(inboxPageSchema)
  listNotifications(
    @CurrentUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<InboxNotification>> {
    return this.inboxService.listNotifications(userId, query);
  }

  @Get('summary')
  @Responds(inboxSummarySchema)
  getInboxSummary(@CurrentUserId() userId: string): Promise<InboxSummary> {
    return this.inboxService.getSummary(userId);
  }

  @Post('read')
  @RespondsNoContent()
  markInboxRead(@CurrentUserId() userId: string): Promise<void> {
    return this.inboxService.markAllRead(userId);
  }

  @Post(':notificationId/read')
  @RespondsNoContent()
  markInboxItemRead(
    @CurrentUserId() userId: string,
    @IdParam('notificationId') notificationId: string,
  ): Promise<void> {
    return this.inboxService.markRead(userId, notificationId);
  }
}
