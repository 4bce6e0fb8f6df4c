import type { ReactNode } from 'react';
import { View } from 'react-native';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import Card from '../Layout/Card';

export default function SavedBotSkeleton(): ReactNode {
  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3.5">
        <SkeletonBlock width={56} height={56} radius={28} />
        <View className="flex-1 gap-2.5">
          <SkeletonBlock width="50%" height={14} />
          <SkeletonBlock width="85%" height={10} />
        </View>
      </View>
      <View className="flex-row justify-between">
        <SkeletonBlock width="48%" height={44} radius={22} />
        <SkeletonBlock width="48%" height={44} radius={22} />
      </View>
    </Card>
  );
}
