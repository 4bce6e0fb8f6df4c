import type { ReactNode } from 'react';
import { View } from 'react-native';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';

interface ChartCardProps {
  title: string;
  right?: ReactNode;
  children: ReactNode;
}

/** One page of a `ChartCarousel`. */
export default function ChartCard({
  title,
  right,
  children,
}: ChartCardProps): ReactNode {
  return (
    <Card className="flex-1 gap-2">
      <View className="flex-row items-baseline justify-between gap-3">
        <AppText
          weight="bold"
          role="heading"
          numberOfLines={2}
          className="shrink"
        >
          {title}
        </AppText>
        {right}
      </View>
      <View className="flex-1 justify-center">{children}</View>
    </Card>
  );
}
