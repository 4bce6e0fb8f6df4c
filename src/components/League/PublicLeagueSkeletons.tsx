import type { ReactNode } from 'react';
import { View } from 'react-native';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import Card from '../Layout/Card';

const CARD_COUNT = 3;

export default function PublicLeagueSkeletons(): ReactNode {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} className="gap-2">
      <View className="flex-row items-center gap-3">
        <SkeletonBlock width={44} height={44} radius={22} />
        <View className="flex-1 gap-2">
          <SkeletonBlock width="65%" height={18} />
          <SkeletonBlock width="45%" height={12} />
        </View>
      </View>
      <View className="flex-row items-center justify-between">
        <SkeletonBlock width={90} height={12} />
        <SkeletonBlock width={124} height={44} radius={22} />
      </View>
    </Card>
  ));
}
