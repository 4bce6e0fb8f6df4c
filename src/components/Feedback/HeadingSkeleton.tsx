import type { ReactNode } from 'react';
import { View } from 'react-native';
import SkeletonBlock from './SkeletonBlock';

/** The skeleton of a `SectionHeading`. */
export default function HeadingSkeleton(): ReactNode {
  return (
    <View className="mt-2">
      <SkeletonBlock height={22} width={130} />
    </View>
  );
}
