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
    <View className="mt-1 gap-1 self-stretch">
      <ProgressBar
        progress={progress / target}
        color={getBadgeArtwork(code).color}
      />
      <AppText
        variant="pill"
        color="foregroundMuted"
        isTabular
        className="text-right"
      >
        {formatInteger(progress)} of {formatInteger(target)}
      </AppText>
    </View>
  );
}
