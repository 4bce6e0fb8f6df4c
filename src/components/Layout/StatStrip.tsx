import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { ThemeColor } from '../../theme/themeColor';
import AppText from '../Text/AppText';
import Card from './Card';

export interface Stat {
  label: string;
  value: string;
  color?: ThemeColor;
}

/** Four cells of large text take two rows. Equal widths align their columns. */
const GRID_CELL_WIDTH = 112;

interface StatCellProps extends Stat {
  minWidth: number;
}

function StatCell({ label, value, color, minWidth }: StatCellProps): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className="items-center"
      style={{ minWidth }}
    >
      <AppText variant="heading" color={color} isTabular>
        {value}
      </AppText>
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

/** A row of figures. With too little room, it wraps in the middle. */
export default function StatStrip({
  stats,
}: {
  stats: readonly Stat[];
}): ReactNode {
  const isGrid = useHasLargeText() && stats.length === 4;
  const middleIndex = Math.ceil(stats.length / 2);
  const halves = [stats.slice(0, middleIndex), stats.slice(middleIndex)];

  return (
    <Card isPadded={false} className="flex-row flex-wrap gap-2 px-3 py-3">
      {halves.map((half, index) => (
        <View
          key={index}
          className="max-w-full flex-row flex-wrap justify-around gap-2"
          style={{ flexGrow: half.length }}
        >
          {half.map(stat => (
            <StatCell
              key={stat.label}
              {...stat}
              minWidth={isGrid ? GRID_CELL_WIDTH : 0}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}
