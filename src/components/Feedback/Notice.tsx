import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { fontSizes } from '../../theme/metrics';
import { resolveColor, type ThemeColor } from '../../theme/themeColor';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';

interface NoticeProps {
  title?: string;
  message: string;
  icon?: LucideIcon;
  color?: ThemeColor;
  className?: string;
  /** Rendered below `message`. */
  children?: ReactNode;
}

/** A tinted card that explains or warns. */
export default function Notice({
  title,
  message,
  icon: Icon = Info,
  color = 'info',
  className,
  children,
}: NoticeProps): ReactNode {
  const firstLineHeight =
    fontSizes[title ? 'body' : 'caption'].lineHeight * useFontScale();
  return (
    <Card accentColor={color} className={clsx('flex-row gap-3', className)}>
      <View className="justify-center" style={{ height: firstLineHeight }}>
        <Icon size={19} color={resolveColor(color)} />
      </View>
      <View className="flex-1 gap-0.5">
        {Boolean(title) && <AppText weight="semibold">{title}</AppText>}
        <AppText variant="caption">{message}</AppText>
        {children}
      </View>
    </Card>
  );
}
