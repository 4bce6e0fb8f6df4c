import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryPie } from 'victory-native/lib/components/victory-pie';
import type { LifetimeStats } from '../../store/api/generated/profiles';
import { colors } from '../../theme/colors';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/metrics';
import { formatInteger } from '../../utils/formatCount';
import { formatPercent } from '../../utils/formatStats';
import AppText from '../Text/AppText';
import ChartCard from './ChartCard';

const DIAMETER = 120;
const RING_THICKNESS = 14;

export default function OutcomeChart({
  stats,
}: {
  stats: LifetimeStats;
}): ReactNode {
  const { sessionCount, winCount, lossCount, winRate } = stats;
  const outcomes = [
    { name: 'Won', count: winCount, color: colors.profit },
    {
      name: 'Even',
      count: sessionCount - winCount - lossCount,
      color: colors.foregroundSubtle,
    },
    { name: 'Lost', count: lossCount, color: colors.loss },
  ];
  const slices = outcomes.filter(outcome => outcome.count > 0);

  return (
    <ChartCard title="Session outcomes">
      <View className="flex-row items-center gap-4">
        <View className="items-center justify-center">
          <Svg width={DIAMETER} height={DIAMETER}>
            <VictoryPie
              standalone={false}
              width={DIAMETER}
              height={DIAMETER}
              padding={0}
              innerRadius={DIAMETER / 2 - RING_THICKNESS}
              padAngle={3}
              cornerRadius={4}
              data={slices.map(slice => ({ y: slice.count }))}
              colorScale={slices.map(slice => slice.color)}
              labels={() => null}
            />
          </Svg>
          <View className="absolute items-center">
            <AppText variant="cardTitle" isTabular>
              {formatPercent(winRate)}
            </AppText>
            <AppText variant="caption">wins</AppText>
          </View>
        </View>
        <View className="flex-1 gap-3">
          {outcomes.map(({ name, count, color }) => (
            <View
              key={name}
              accessible
              aria-label={`${name}: ${formatInteger(count)}`}
              className="flex-row items-center gap-1.5"
            >
              <View
                className="h-2.5 w-2.5 rounded-full"
                style={{ backgroundColor: color }}
              />
              <AppText
                color="foregroundMuted"
                maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
                numberOfLines={1}
                className="flex-1"
              >
                {name}
              </AppText>
              <AppText
                weight="bold"
                maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
                isTabular
              >
                {formatInteger(count)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </ChartCard>
  );
}
