import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { useFontScale } from '../../hooks/useFontScale';
import type { MonthlyValue } from '../../store/api/generated/profiles';
import { colors, type ColorName } from '../../theme/colors';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/metrics';
import { formatWithPattern } from '../../utils/formatTime';
import AppText from '../Text/AppText';
import ChartCard from './ChartCard';
import { calculateDomain, scaleValue } from './chartScale';
import ChartTouchArea from './ChartTouchArea';
import { useChartWidth } from './useChartWidth';
import ZeroLine from './ZeroLine';

const CHART_HEIGHT = 94;
const PADDING = { top: 1, bottom: 1 };
const UNSELECTED_OPACITY = 0.55;

interface MonthlyBarChartProps {
  title: string;
  /** At least one month, oldest first. */
  months: MonthlyValue[];
  formatValue(value: number): string;
  getColor(value: number): ColorName;
}

export default function MonthlyBarChart({
  title,
  months,
  formatValue,
  getColor,
}: MonthlyBarChartProps): ReactNode {
  const width = useChartWidth();
  const height = CHART_HEIGHT * useFontScale();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);

  const selectedIndex = touchedIndex ?? months.length - 1;
  const selected = months[selectedIndex];
  const selectedMonthName = formatWithPattern(selected.month, 'MMM yyyy');
  const valueDomain = calculateDomain(months.map(({ value }) => value));
  const columnWidth = width / months.length;
  const bars = months.map(({ value }, index) => ({
    x: (index + 0.5) * columnWidth,
    y: value,
    fill: colors[getColor(value)],
    opacity:
      touchedIndex === null || index === touchedIndex ? 1 : UNSELECTED_OPACITY,
  }));

  return (
    <ChartCard
      title={title}
      right={
        <View className="max-w-[58%]">
          <AppText
            weight="bold"
            color={getColor(selected.value)}
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            className="text-right"
          >
            {formatValue(selected.value)}
          </AppText>
          <AppText variant="caption" className="text-right">
            {selectedMonthName}
          </AppText>
        </View>
      }
    >
      <ChartTouchArea
        label={`${title}. ${selectedMonthName}: ${formatValue(selected.value)}`}
        itemOffsets={bars.map(bar => bar.x)}
        selectedIndex={selectedIndex}
        onSelect={setTouchedIndex}
      >
        <Svg width={width} height={height}>
          <Rect
            x={selectedIndex * columnWidth}
            width={columnWidth}
            height={height}
            rx={6}
            fill={colors.brand}
            fillOpacity={0.16}
          />
          <ZeroLine
            y={scaleValue(0, valueDomain, [
              height - PADDING.bottom,
              PADDING.top,
            ])}
          />
          <VictoryBar
            standalone={false}
            width={width}
            height={height}
            padding={PADDING}
            data={bars}
            domain={{ x: [0, width], y: valueDomain }}
            barWidth={columnWidth * 0.6}
            cornerRadius={3}
            style={{
              data: {
                fill: ({ datum }) => datum.fill,
                fillOpacity: ({ datum }) => datum.opacity,
              },
            }}
          />
        </Svg>
        <View className="mt-1.5 flex-row">
          {months.map(({ month }) => (
            <AppText
              key={month}
              variant="pill"
              maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
              color={
                month === selected.month ? 'foreground' : 'foregroundSubtle'
              }
              className="flex-1 text-center"
            >
              {formatWithPattern(month, 'MMMMM')}
            </AppText>
          ))}
        </View>
      </ChartTouchArea>
    </ChartCard>
  );
}
