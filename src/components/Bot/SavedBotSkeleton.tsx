import type { ReactNode } from 'react';
import { View } from 'react-native';
import IdentitySkeleton from '../Feedback/IdentitySkeleton';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import Card from '../Layout/Card';

export default function SavedBotSkeleton(): ReactNode {
  return (
    <Card className="gap-3.5">
      <IdentitySkeleton avatarSize={56} titleHeight={14} />
      <View className="flex-row justify-between">
        <SkeletonBlock width="48%" height={44} radius={22} />
        <SkeletonBlock width="48%" height={44} radius={22} />
      </View>
    </Card>
  );
}
