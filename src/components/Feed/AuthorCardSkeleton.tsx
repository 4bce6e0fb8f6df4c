import type { ReactNode } from 'react';
import { View } from 'react-native';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import Card from '../Layout/Card';

const CARD_COUNT = 4;

/** The loading state of a list of cards that start with an `AuthorHeader`. */
export default function AuthorCardSkeleton(): ReactNode {
  return Array.from({ length: CARD_COUNT }, (_, cardIndex) => (
    <Card key={cardIndex} className="gap-3">
      <View className="mb-1 flex-row items-center gap-2.5">
        <SkeletonBlock width={38} height={38} />
        <View className="flex-1 gap-2">
          <SkeletonBlock width="40%" height={13} />
          <SkeletonBlock width="65%" height={11} />
        </View>
        <SkeletonBlock width={76} height={22} />
      </View>
      <SkeletonBlock height={14} />
      <SkeletonBlock width="70%" height={14} />
    </Card>
  ));
}
