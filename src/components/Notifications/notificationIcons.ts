import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import CircleX from 'lucide-react-native/icons/circle-x';
import Crown from 'lucide-react-native/icons/crown';
import Medal from 'lucide-react-native/icons/medal';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Spade from 'lucide-react-native/icons/spade';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Trophy from 'lucide-react-native/icons/trophy';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { InboxNotification } from '../../store/api/generated/notifications';
import type { ThemeColor } from '../../theme/themeColor';

interface NotificationIcon {
  icon: LucideIcon;
  color: ThemeColor;
}

export const NOTIFICATION_ICONS: Record<
  InboxNotification['kind'],
  NotificationIcon
> = {
  joinRequested: { icon: Armchair, color: 'brandText' },
  joinApproved: { icon: Trophy, color: 'profit' },
  joinDeclined: { icon: CircleX, color: 'foregroundMuted' },
  commissionerAssigned: { icon: Crown, color: 'highlight' },
  sessionStarted: { icon: Spade, color: 'profit' },
  friendRequested: { icon: UserPlus, color: 'info' },
  friendAccepted: { icon: UserCheck, color: 'info' },
  badgeEarned: { icon: Medal, color: 'highlight' },
  rundown: { icon: Sunrise, color: 'highlight' },
  verificationApproved: { icon: BadgeCheck, color: 'highlight' },
  verificationRejected: { icon: BadgeX, color: 'loss' },
  contentRemoved: { icon: ShieldAlert, color: 'loss' },
};
