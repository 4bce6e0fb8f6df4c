import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BadgeCode } from '../../store/api/generated/profiles';
import { colors } from '../../theme/colors';
import { resolveColor } from '../../theme/themeColor';
import HexMedal from '../Artwork/HexMedal';
import { getBadgeArtwork } from './badgeArtwork';

const LOCK_SIZE_RATIO = 0.2;

interface BadgeMedalProps {
  code: BadgeCode;
  size?: number;
  isLocked?: boolean;
}

export default function BadgeMedal({
  code,
  size = 48,
  isLocked = false,
}: BadgeMedalProps): ReactNode {
  const { icon, color } = getBadgeArtwork(code);
  if (!isLocked) {
    return <HexMedal icon={icon} color={resolveColor(color)} size={size} />;
  }
  return (
    <View>
      <HexMedal icon={icon} color={colors.foregroundSubtle} size={size} />
      <View className="absolute bottom-0 right-0 h-[36%] w-[36%] items-center justify-center rounded-full border border-foregroundSubtle bg-card">
        <Lock size={size * LOCK_SIZE_RATIO} color={colors.foregroundMuted} />
      </View>
    </View>
  );
}
