import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getTint, resolveColor, type ThemeColor } from '../../theme/themeColor';
import TableLabel from './TableLabel';

interface TableBannerProps {
  icon: LucideIcon;
  color: ThemeColor;
  message: string;
  /** Follows `message`, and is never truncated or announced. */
  detail?: string;
}

export default function TableBanner({
  icon: Icon,
  color,
  message,
  detail,
}: TableBannerProps): ReactNode {
  useAnnouncement(message);

  return (
    <View
      className="mx-5 mb-1.5 mt-1 h-6 flex-row items-center justify-center gap-1.5 rounded-full px-2"
      style={{ backgroundColor: getTint(color) }}
    >
      <Icon size={14} color={resolveColor(color)} />
      <TableLabel role="alert" variant="pill" color={color} className="shrink">
        {message}
      </TableLabel>
      {detail !== undefined && <TableLabel variant="pill">{detail}</TableLabel>}
    </View>
  );
}
