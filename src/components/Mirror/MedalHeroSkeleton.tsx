import type { ReactNode } from 'react';
import { View } from 'react-native';
import SkeletonBlock from '../Feedback/SkeletonBlock';

export default function MedalHeroSkeleton(): ReactNode {
  return (
    <View className="items-center gap-2.5 pb-1 pt-2">
      <SkeletonBlock height={100} width={100} radius={50} />
      <SkeletonBlock height={26} width={170} />
      <SkeletonBlock height={15} width={120} />
    </View>
  );
}
