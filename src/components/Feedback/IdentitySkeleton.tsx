import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import SkeletonBlock from './SkeletonBlock';

interface IdentitySkeletonProps {
  avatarSize: number;
  titleHeight: number;
  titleWidth?: DimensionValue;
}

/** The skeleton of an avatar beside a title and a caption. */
export default function IdentitySkeleton({
  avatarSize,
  titleHeight,
  titleWidth = '45%',
}: IdentitySkeletonProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <SkeletonBlock
        width={avatarSize}
        height={avatarSize}
        radius={avatarSize / 2}
      />
      <View className="flex-1 gap-2">
        <SkeletonBlock width={titleWidth} height={titleHeight} />
        <SkeletonBlock width="65%" height={10} />
      </View>
    </View>
  );
}
