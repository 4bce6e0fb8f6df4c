import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import User from 'lucide-react-native/icons/user';
import type { ReportTarget } from '../../store/api/generated/reports';
import type { AuthorHeaderTag } from '../Feed/AuthorHeader';

interface ReportTargetLabels {
  tag: AuthorHeaderTag;
  quoteLabel: string;
  actionLabel: string;
  confirmLabel: string;
  consequence: string;
}

export const REPORT_TARGET_LABELS: Record<
  ReportTarget['kind'],
  ReportTargetLabels
> = {
  message: {
    tag: { label: 'Message', icon: MessageCircle, color: 'info' },
    quoteLabel: 'They wrote',
    actionLabel: 'Remove',
    confirmLabel: 'Remove message',
    consequence:
      'It disappears from the chat for good, and its author is told.',
  },
  post: {
    tag: { label: 'Post', icon: Newspaper, color: 'brandText' },
    quoteLabel: 'They posted',
    actionLabel: 'Remove',
    confirmLabel: 'Remove post',
    consequence:
      'It disappears from every feed for good, and its author is told.',
  },
  player: {
    tag: { label: 'Player', icon: User, color: 'highlight' },
    quoteLabel: 'Name when reported',
    actionLabel: 'Reset name',
    confirmLabel: 'Reset display name',
    consequence:
      'They get a neutral name, lose any gold check and are asked to pick a new name.',
  },
};
