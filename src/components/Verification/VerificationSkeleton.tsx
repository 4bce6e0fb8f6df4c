import type { ReactNode } from 'react';
import { View } from 'react-native';
import SkeletonBlock from '../Feedback/SkeletonBlock';

export default function VerificationSkeleton(): ReactNode {
  return (
    <>
      <View className="items-center gap-3 pb-6 pt-3">
        <SkeletonBlock width={88} height={88} radius={44} />
        <SkeletonBlock width={180} height={24} />
        <SkeletonBlock width={250} height={16} />
      </View>
      <SkeletonBlock height={140} />
    </>
  );
}
