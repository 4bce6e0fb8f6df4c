import type { ReactNode } from 'react';
import { View } from 'react-native';
import SkeletonBlock from '../Feedback/SkeletonBlock';

export default function MessagesSkeleton(): ReactNode {
  return (
    <View className="grow justify-end gap-3">
      <SkeletonBlock width="70%" height={58} />
      <SkeletonBlock width="55%" height={58} />
      <View className="items-end">
        <SkeletonBlock width="60%" height={38} />
      </View>
      <SkeletonBlock width="75%" height={78} />
    </View>
  );
}
