import { MAX_REPORT_NOTE_LENGTH } from '@homefelt/domain';
import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../common/common.schemas.js';
import { createPageSchema } from '../common/paging.js';
import {
  playerSummarySchema,
  toPlayerSummary,
} from '../users/player-summary.js';
import {
  type Report,
  REPORT_REASONS,
  REPORT_TARGET_KINDS,
} from './report.entity.js';

const reportReasonSchema = z.enum(REPORT_REASONS).meta({ id: 'ReportReason' });

const reportTargetSchema = z
  .object({ kind: z.enum(REPORT_TARGET_KINDS), id: idSchema })
  .meta({ id: 'ReportTarget' });
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const createReportRequestSchema = z
  .object({
    target: reportTargetSchema,
    reason: reportReasonSchema,
    note: createTextSchema(0, MAX_REPORT_NOTE_LENGTH),
  })
  .meta({ id: 'CreateReportRequest' });
export type CreateReportRequest = z.infer<typeof createReportRequestSchema>;

const openReportSchema = z
  .object({
    id: idSchema,
    target: reportTargetSchema,
    reportedPlayer: playerSummarySchema,
    reportedText: z.string(),
    reporter: playerSummarySchema,
    reason: reportReasonSchema,
    note: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'OpenReport' });
export type OpenReport = z.infer<typeof openReportSchema>;

export const openReportPageSchema = createPageSchema(openReportSchema).meta({
  id: 'OpenReportPage',
});

/** Requires `reporter` and `reportedUser` to be loaded. */
export function toOpenReport(report: Report): OpenReport {
  return {
    id: report.id,
    target: { kind: report.targetKind, id: report.targetId },
    reportedPlayer: toPlayerSummary(report.reportedUser),
    reportedText: report.reportedText,
    reporter: toPlayerSummary(report.reporter),
    reason: report.reason,
    note: report.note,
    createdAt: report.createdAt.toISOString(),
  };
}
