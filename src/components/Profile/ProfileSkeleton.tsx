import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CHART_PAGE_HEIGHT } from '../Chart/ChartCarousel';
import SkeletonBlock from '../Feedback/SkeletonBlock';

export default function ProfileSkeleton({
  hasIdentity = false,
}: {
  hasIdentity?: boolean;
}): ReactNode {
  return (
    <>
      {hasIdentity && (
        <View className="flex-row items-center gap-3">
          <SkeletonBlock width={68} height={68} radius={34} />
          <View className="flex-1 gap-2">
            <SkeletonBlock width="45%" height={18} />
            <SkeletonBlock width="70%" height={12} />
          </View>
        </View>
      )}
      <SkeletonBlock height={230} />
      <SkeletonBlock height={66} />
      <SkeletonBlock width={110} height={20} />
      <SkeletonBlock height={CHART_PAGE_HEIGHT} />
    </>
  );
}
