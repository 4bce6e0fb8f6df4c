import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useFontScale } from '../../hooks/useFontScale';
import type { ThemeColor } from '../../theme/themeColor';
import Card from '../Layout/Card';
import IconTile from '../Layout/IconTile';
import AppText from '../Text/AppText';

/** At the default text size. Cards that would be narrower wrap into a column. */
const MIN_WIDTH = 112;

interface ModeCardProps {
  icon: LucideIcon;
  color: ThemeColor;
  title: string;
  subtitle: string;
  onPress(): void;
}

export default function ModeCard({
  icon,
  color,
  title,
  subtitle,
  onPress,
}: ModeCardProps): ReactNode {
  const fontScale = useFontScale();
  return (
    <Card
      aria-label={`${title}, ${subtitle}`}
      className="flex-1"
      style={{ minWidth: MIN_WIDTH * fontScale }}
      onPress={onPress}
    >
      <IconTile icon={icon} color={color} />
      <AppText
        weight="bold"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="mt-2.5"
      >
        {title}
      </AppText>
      <AppText variant="caption">{subtitle}</AppText>
    </Card>
  );
}
