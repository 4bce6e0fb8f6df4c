import { HttpStatus, Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { ApiException } from '../common/api.exception.js';
import { findPageByTime, type Page, type PageQuery } from '../common/paging.js';
import {
  type NotificationContent,
  NotificationsService,
} from '../notifications/notifications.service.js';
import {
  Report,
  type ReportStatus,
  type ReportTargetKind,
} from './report.entity.js';
import {
  type CreateReportRequest,
  type OpenReport,
  toOpenReport,
} from './report.schemas.js';
import { ReportedContentService } from './reported-content.service.js';

const REMOVAL_NOTICES: Record<
  ReportTargetKind,
  Omit<NotificationContent, 'kind'>
> = {
  message: {
    title: 'Message removed',
    body: 'One of your chat messages was removed after a report.',
    link: 'homefelt://leagues',
  },
  post: {
    title: 'Post removed',
    body: 'One of your posts was removed after a report.',
    link: 'homefelt://feed',
  },
  player: {
    title: 'Display name reset',
    body: 'Your name was reset after a report. You can pick a new one.',
    link: 'homefelt://profile',
  },
};

/** Gives `status` to every open report about the target of `reportId`, and returns that report. */
async function closeReports(
  manager: EntityManager,
  reportId: string,
  status: ReportStatus,
): Promise<Report> {
  const report = await manager.findOneBy(Report, {
    id: reportId,
    status: 'open',
  });
  if (!report) {
    throw new ApiException(
      HttpStatus.NOT_FOUND,
      'REPORT_NOT_OPEN',
      'That report has already been handled.',
    );
  }
  const { targetKind, targetId } = report;
  await manager.update(
    Report,
    { targetKind, targetId, status: 'open' },
    { status },
  );
  return report;
}

@Injectable()
export class ReportsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly reportedContent: ReportedContentService,
    private readonly notifications: NotificationsService,
  ) {}

  /** A reporter has one open report per target, so a repeat changes nothing. */
  async createReport(
    reporterId: string,
    { target, reason, note }: CreateReportRequest,
  ): Promise<void> {
    const content = await this.reportedContent.findContent(
      this.manager,
      target,
    );
    if (!content) {
      throw new ApiException(
        HttpStatus.NOT_FOUND,
        'REPORT_TARGET_NOT_FOUND',
        `That ${target.kind} is no longer here.`,
      );
    }
    if (content.authorId === reporterId) {
      throw new ApiException(
        HttpStatus.BAD_REQUEST,
        'CANNOT_REPORT_SELF',
        'You can’t report yourself.',
      );
    }

    await this.manager
      .createQueryBuilder()
      .insert()
      .into(Report)
      .values({
        reporterId,
        reportedUserId: content.authorId,
        reportedText: content.text,
        targetKind: target.kind,
        targetId: target.id,
        reason,
        note,
        createdAt: this.clock.now(),
      })
      .orIgnore()
      .execute();
  }

  /** Oldest first. */
  async listOpenReports(pageQuery: PageQuery): Promise<Page<OpenReport>> {
    const query = this.manager
      .createQueryBuilder(Report, 'report')
      .innerJoinAndSelect('report.reporter', 'reporter')
      .innerJoinAndSelect('report.reportedUser', 'reportedUser')
      .where({ status: 'open' });
    const page = await findPageByTime(query, pageQuery, {
      timeColumn: 'createdAt',
      direction: 'ASC',
    });
    return { ...page, items: page.items.map(toOpenReport) };
  }

  async dismissReport(reportId: string): Promise<void> {
    await closeReports(this.manager, reportId, 'dismissed');
  }

  /** Removes the content and tells its author, without naming the reporter. */
  upholdReport(reportId: string): Promise<void> {
    return this.manager.transaction(async manager => {
      const { targetKind, targetId, reportedUserId } = await closeReports(
        manager,
        reportId,
        'upheld',
      );
      await this.reportedContent.removeContent(manager, {
        kind: targetKind,
        id: targetId,
      });
      await this.notifications.notify(manager, [reportedUserId], {
        kind: 'contentRemoved',
        ...REMOVAL_NOTICES[targetKind],
      });
    });
  }
}
