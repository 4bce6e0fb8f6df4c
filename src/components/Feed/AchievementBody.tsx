import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BadgeSummary } from '../../store/api/generated/feed';
import BadgeMedal from '../Badge/BadgeMedal';
import AppText from '../Text/AppText';

interface AchievementBodyProps {
  badge: BadgeSummary;
}

export default function AchievementBody({
  badge,
}: AchievementBodyProps): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3">
      <BadgeMedal code={badge.code} size={52} />
      <View className="flex-1">
        <AppText variant="heading">{badge.name}</AppText>
        <AppText variant="caption">{badge.description}</AppText>
      </View>
    </View>
  );
}
