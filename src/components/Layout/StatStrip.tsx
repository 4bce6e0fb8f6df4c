import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ThemeColor } from '../../theme/themeColor';
import AppText from '../Text/AppText';
import Card from './Card';

export interface Stat {
  label: string;
  value: string;
  color?: ThemeColor;
}

export default function StatStrip({
  stats,
}: {
  stats: readonly Stat[];
}): ReactNode {
  return (
    <Card isPadded={false} className="flex-row flex-wrap gap-2 px-3 py-3">
      {stats.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          className="grow items-center"
        >
          <AppText variant="heading" color={color} isTabular>
            {value}
          </AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </Card>
  );
}
