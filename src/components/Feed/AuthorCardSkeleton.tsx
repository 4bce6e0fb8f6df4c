import type { ReactNode } from 'react';
import { View } from 'react-native';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import Card from '../Layout/Card';

const CARD_COUNT = 4;

interface AuthorCardSkeletonProps {
  /** The blocks below each card's header. */
  children: ReactNode;
}

/** The loading state of a list of cards that start with an `AuthorHeader`. */
export default function AuthorCardSkeleton({
  children,
}: AuthorCardSkeletonProps): ReactNode {
  return Array.from({ length: CARD_COUNT }, (_, cardIndex) => (
    <Card key={cardIndex} className="gap-3">
      <View className="h-11 flex-row items-center gap-2.5">
        <SkeletonBlock width={38} height={38} />
        <View className="flex-1 gap-2">
          <SkeletonBlock width="30%" height={13} />
          <SkeletonBlock width="50%" height={11} />
        </View>
      </View>
      {children}
    </Card>
  ));
}
