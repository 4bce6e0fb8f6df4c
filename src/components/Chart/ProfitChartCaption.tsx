import { formatNet, type Currency } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { ProfitPoint } from '../../store/api/generated/profiles';
import { formatDay, formatWithPattern } from '../../utils/formatTime';
import AppText from '../Text/AppText';
import NetText from '../Text/NetText';

const ROW_CLASS = 'mt-1.5 flex-row flex-wrap justify-between gap-x-3';

interface ProfitChartCaptionProps {
  points: ProfitPoint[];
  touchedPoint: ProfitPoint | null;
  currency: Currency;
}

/** The months of the first, middle and last sessions, without repeats. */
function listAxisLabels(points: ProfitPoint[], isNarrow: boolean): string[] {
  const lastIndex = points.length - 1;
  const indexes = isNarrow
    ? [0, lastIndex]
    : [0, Math.floor(points.length / 2), lastIndex];
  const months = new Set(
    indexes.map(index => formatWithPattern(points[index].date, 'MMM yyyy')),
  );
  return months.size === 1 ? ['Start', ...months] : [...months];
}

/** The time axis, or the touched session's figures in its place. */
export default function ProfitChartCaption({
  points,
  touchedPoint,
  currency,
}: ProfitChartCaptionProps): ReactNode {
  const isNarrow = useIsNarrow();
  if (touchedPoint === null) {
    return (
      <View className={ROW_CLASS}>
        {listAxisLabels(points, isNarrow).map(label => (
          <AppText key={label} variant="caption">
            {label}
          </AppText>
        ))}
      </View>
    );
  }
  return (
    <View className={ROW_CLASS}>
      <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
        <AppText variant="caption" color="foreground">
          {formatDay(touchedPoint.date)}
        </AppText>
        <NetText variant="caption" net={touchedPoint.net} currency={currency} />
      </View>
      <AppText variant="caption" isTabular>
        Total {formatNet(touchedPoint.totalNet, currency)}
      </AppText>
    </View>
  );
}
