import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getTint, resolveColor, type ThemeColor } from '../../theme/themeColor';

interface IconTileProps {
  icon: LucideIcon;
  color?: ThemeColor;
  size?: number;
}

function IconTile({
  icon: Icon,
  color = 'brandText',
  size = 40,
}: IconTileProps): ReactNode {
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: getTint(color),
      }}
    >
      <Icon size={size / 2} color={resolveColor(color)} />
    </View>
  );
}

export default memo(IconTile);
