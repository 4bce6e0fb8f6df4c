import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CHART_PAGE_HEIGHT } from '../Chart/ChartCarousel';
import SkeletonBlock from '../Feedback/SkeletonBlock';

interface ProfileSkeletonProps {
  /** The Profile tab has the identity in its header, and a row that opens Friends. */
  variant: 'tab' | 'player';
}

export default function ProfileSkeleton({
  variant,
}: ProfileSkeletonProps): ReactNode {
  return (
    <>
      {variant === 'player' && (
        <View className="flex-row items-center gap-3">
          <SkeletonBlock width={68} height={68} radius={34} />
          <View className="flex-1 gap-2">
            <SkeletonBlock width="45%" height={18} />
            <SkeletonBlock width="70%" height={12} />
          </View>
        </View>
      )}
      {variant === 'player' && <SkeletonBlock height={44} radius={22} />}
      <SkeletonBlock height={230} />
      <SkeletonBlock height={66} />
      {variant === 'tab' && <SkeletonBlock height={60} />}
      <SkeletonBlock width={110} height={20} />
      <SkeletonBlock height={CHART_PAGE_HEIGHT} />
    </>
  );
}
