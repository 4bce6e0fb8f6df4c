import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { ThemeColor } from '../../theme/themeColor';
import AppText from '../Text/AppText';
import Card from './Card';

export interface Stat {
  label: string;
  value: string;
  color?: ThemeColor;
}

/** The cells share this much of a row equally. The rest lets one cell be wider without a wrap. */
const SHARED_WIDTH_PERCENT = 90;

/** The longest value of which four fit across a narrow screen. */
const MAX_NARROW_VALUE_LENGTH = 6;

/** A row of figures in equal columns. With too little room, it wraps. */
export default function StatStrip({
  stats,
}: {
  stats: readonly Stat[];
}): ReactNode {
  const hasLargeText = useHasLargeText();
  const hasLongValue =
    useIsNarrow() &&
    stats.some(({ value }) => value.length > MAX_NARROW_VALUE_LENGTH);
  const isGrid = stats.length === 4 && (hasLargeText || hasLongValue);
  const columnCount = isGrid ? 2 : stats.length;

  return (
    <Card
      isPadded={false}
      className="flex-row flex-wrap justify-around gap-y-2 px-1 py-3"
    >
      {stats.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          className="items-center px-1"
          style={{ minWidth: `${SHARED_WIDTH_PERCENT / columnCount}%` }}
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
