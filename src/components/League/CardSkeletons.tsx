import type { ReactNode } from 'react';
import { View } from 'react-native';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import Card from '../Layout/Card';

const CARD_COUNT = 3;

/** The skeleton of a list of cards. */
export default function CardSkeletons({
  height,
}: {
  height: number;
}): ReactNode {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} className="justify-between" style={{ height }}>
      <View className="gap-2.5">
        <SkeletonBlock width="55%" height={20} />
        <SkeletonBlock width="35%" height={12} />
      </View>
      <View className="gap-2.5">
        <SkeletonBlock width="25%" height={12} />
        <SkeletonBlock height={12} />
      </View>
    </Card>
  ));
}
