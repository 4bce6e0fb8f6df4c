import type { ReactNode } from 'react';
import { View } from 'react-native';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import CardSkeletons from './CardSkeletons';

export default function LeaguesTabSkeleton(): ReactNode {
  return (
    <>
      <View className="flex-row justify-between">
        <SkeletonBlock height={71} width="31%" />
        <SkeletonBlock height={71} width="31%" />
        <SkeletonBlock height={71} width="31%" />
      </View>
      <CardSkeletons height={172} />
    </>
  );
}
