import { formatNet } from '@homefelt/domain';
import { useState, type ReactNode } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import type { MoneyStats } from '../../store/api/generated/profiles';
import { colors } from '../../theme/colors';
import { getNetColor } from '../../theme/themeColor';
import { formatDay } from '../../utils/formatTime';
import { calculateDomain, scaleValue } from './chartScale';
import ChartTouchArea from './ChartTouchArea';
import ProfitArea from './ProfitArea';
import ProfitChartCaption from './ProfitChartCaption';
import { useChartWidth } from './useChartWidth';
import ZeroLine from './ZeroLine';

const CHART_HEIGHT = 108;
/** Leaves room for the marker at the chart's edges. */
const PADDING = 6;

/** The running total in one currency. A touch shows that session's own net. */
export default function ProfitChart({
  stats,
}: {
  stats: MoneyStats;
}): ReactNode {
  const { currency, net, profitPoints, sessionCount } = stats;
  const width = useChartWidth();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);

  const color = colors[getNetColor(net)];
  const netDomain = calculateDomain(profitPoints.map(point => point.totalNet));
  const getY = (totalNet: number): number =>
    scaleValue(totalNet, netDomain, [CHART_HEIGHT - PADDING, PADDING]);
  const offsets = profitPoints.map(point =>
    scaleValue(
      point.sessionNumber,
      [0, sessionCount],
      [PADDING, width - PADDING],
    ),
  );

  const isTouched = touchedIndex !== null;
  const markedIndex = touchedIndex ?? profitPoints.length - 1;
  const markedPoint = profitPoints[markedIndex];
  const markerX = offsets[markedIndex];

  return (
    <ChartTouchArea
      label={`Profit graph. ${formatDay(markedPoint.date)}: ${formatNet(markedPoint.net, currency)}`}
      itemOffsets={offsets}
      selectedIndex={markedIndex}
      onSelect={setTouchedIndex}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <ZeroLine y={getY(0)} />
        <ProfitArea
          points={profitPoints}
          color={color}
          width={width}
          height={CHART_HEIGHT}
          padding={PADDING}
        />
        {isTouched && (
          <Line
            x1={markerX}
            x2={markerX}
            y1={0}
            y2={CHART_HEIGHT}
            stroke={colors.foregroundSubtle}
          />
        )}
        <Circle
          cx={markerX}
          cy={getY(markedPoint.totalNet)}
          r={4.5}
          fill={isTouched ? colors.foreground : color}
        />
      </Svg>
      <ProfitChartCaption
        points={profitPoints}
        touchedPoint={isTouched ? markedPoint : null}
        currency={currency}
      />
    </ChartTouchArea>
  );
}
