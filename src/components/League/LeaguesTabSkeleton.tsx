import type { ReactNode } from 'react';
import { View } from 'react-native';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import Card from '../Layout/Card';
import CardSkeletons from './CardSkeletons';

const ACTION_COUNT = 3;

export default function LeaguesTabSkeleton(): ReactNode {
  return (
    <>
      <View className="flex-row gap-2.5">
        {Array.from({ length: ACTION_COUNT }, (_, index) => (
          <Card
            key={index}
            isPadded={false}
            className="h-[71px] flex-1 items-center justify-center gap-2.5"
          >
            <SkeletonBlock width={21} height={21} />
            <SkeletonBlock width="55%" height={10} />
          </Card>
        ))}
      </View>
      <CardSkeletons height={172} />
    </>
  );
}
