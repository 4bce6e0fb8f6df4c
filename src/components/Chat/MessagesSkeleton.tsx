import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import SkeletonBlock from '../Feedback/SkeletonBlock';

function IncomingSkeleton(size: {
  width: DimensionValue;
  height: number;
}): ReactNode {
  return (
    <View className="flex-row items-end gap-2">
      <SkeletonBlock width={30} height={30} />
      <SkeletonBlock {...size} />
    </View>
  );
}

export default function MessagesSkeleton(): ReactNode {
  return (
    <View className="grow justify-end gap-3">
      <IncomingSkeleton width="70%" height={58} />
      <IncomingSkeleton width="55%" height={58} />
      <View className="items-end">
        <SkeletonBlock width="60%" height={38} />
      </View>
      <IncomingSkeleton width="75%" height={78} />
    </View>
  );
}
