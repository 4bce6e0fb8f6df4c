import type { ReactNode } from 'react';
import { View } from 'react-native';
import IdentitySkeleton from '../Feedback/IdentitySkeleton';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import Card from '../Layout/Card';

const CARD_COUNT = 3;

export default function PublicLeagueSkeletons(): ReactNode {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} className="gap-2">
      <IdentitySkeleton avatarSize={44} titleHeight={18} />
      <View className="flex-row items-center justify-between">
        <SkeletonBlock width={90} height={12} />
        <SkeletonBlock width={124} height={44} radius={22} />
      </View>
    </Card>
  ));
}
