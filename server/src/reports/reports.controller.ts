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
import {
  type CreateReportRequest,
  createReportRequestSchema,
  type OpenReport,
  openReportPageSchema,
} from './report.schemas.js';
import { ReportsService } from './reports.service.js';

@ApiTags('reports')
@Controller()
export class ReportsController {
  constructor(private readonly reportsService: ReportsService) {}

  @Post('reports')
  @RespondsNoContent()
  createReport(
    @CurrentUserId() userId: string,
    @Body({ schema: createReportRequestSchema }) request: CreateReportRequest,
  ): Promise<void> {
    return this.reportsService.createReport(userId, request);
  }

  @Get('admin/reports')
  @AdminOnly()
  @Responds(openReportPageSchema)
  listOpenReports(
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<OpenReport>> {
    return this.reportsService.listOpenReports(query);
  }

  @Post('admin/reports/:reportId/dismiss')
  @AdminOnly()
  @RespondsNoContent()
  dismissReport(@IdParam('reportId') reportId: string): Promise<void> {
    return this.reportsService.dismissReport(reportId);
  }

  @Post('admin/reports/:reportId/uphold')
  @AdminOnly()
  @RespondsNoContent()
  upholdReport(@IdParam('reportId') reportId: string): Promise<void> {
    return this.reportsService.upholdReport(reportId);
  }
}
