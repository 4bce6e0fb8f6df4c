import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PlayerBadge } from '../../store/api/generated/profiles';
import { formatInteger } from '../../utils/formatCount';
import ProgressBar from '../Feedback/ProgressBar';
import AppText from '../Text/AppText';
import { getBadgeArtwork } from './badgeArtwork';

export default function BadgeProgress({
  badge,
}: {
  badge: PlayerBadge;
}): ReactNode {
  const { code, progress, target } = badge;
  return (
    <View className="flex-row items-center gap-3 self-stretch">
      <ProgressBar
        progress={progress / target}
        color={getBadgeArtwork(code).color}
        className="flex-1"
      />
      <AppText variant="pill" color="foregroundMuted" isTabular>
        {formatInteger(progress)} of {formatInteger(target)}
      </AppText>
    </View>
  );
}
