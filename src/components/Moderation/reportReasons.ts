import type { ReportReason } from '../../store/api/generated/reports';

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Harassment',
  offensive: 'Offensive content',
  spam: 'Spam or a scam',
  impersonation: 'Impersonation',
  other: 'Something else',
};

export const REPORT_REASONS = Object.keys(
  REPORT_REASON_LABELS,
) as ReportReason[];
