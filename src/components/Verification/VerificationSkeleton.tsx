import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../../theme/metrics';
import SkeletonBlock from '../Feedback/SkeletonBlock';

export default function VerificationSkeleton({
  isCompact,
}: {
  isCompact: boolean;
}): ReactNode {
  return (
    <>
      {isCompact ? (
        <View className="mb-7 flex-row items-center gap-4">
          <SkeletonBlock width={60} height={60} radius={30} />
          <View className="flex-1 gap-2">
            <SkeletonBlock width="70%" height={18} />
            <SkeletonBlock height={12} />
          </View>
        </View>
      ) : (
        <View className="items-center gap-3 pb-14 pt-3">
          <SkeletonBlock width={88} height={88} radius={44} />
          <SkeletonBlock width={180} height={24} />
          <SkeletonBlock width={250} height={16} />
        </View>
      )}
      <SkeletonBlock height={122} radius={radii.field} />
    </>
  );
}
