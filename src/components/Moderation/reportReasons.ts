import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import UserX from 'lucide-react-native/icons/user-x';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReportReason } from '../../store/api/generated/reports';

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Harassment',
  offensive: 'Offensive content',
  spam: 'Spam or a scam',
  impersonation: 'Impersonation',
  other: 'Something else',
};

export const REPORT_REASON_ICONS: Record<ReportReason, LucideIcon> = {
  harassment: UserX,
  offensive: MessageSquareWarning,
  spam: MailWarning,
  impersonation: VenetianMask,
  other: Ellipsis,
};

export const REPORT_REASONS = Object.keys(
  REPORT_REASON_LABELS,
) as ReportReason[];
