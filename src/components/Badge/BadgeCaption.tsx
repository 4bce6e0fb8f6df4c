import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BadgeSummary } from '../../store/api/generated/realtime';
import AppText from '../Text/AppText';

export default function BadgeCaption({
  badge,
}: {
  badge: BadgeSummary;
}): ReactNode {
  return (
    <View className="gap-0.5">
      <AppText variant="cardTitle" role="heading" className="text-center">
        {badge.name}
      </AppText>
      <AppText color="foregroundMuted" className="text-center">
        {badge.description}
      </AppText>
    </View>
  );
}
