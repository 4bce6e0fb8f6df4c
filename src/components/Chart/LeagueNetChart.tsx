import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import type { MoneyStats } from '../../store/api/generated/profiles';
import { colors } from '../../theme/colors';
import { getNetColor } from '../../theme/themeColor';
import AppText from '../Text/AppText';
import NetText from '../Text/NetText';
import ChartCard from './ChartCard';
import { calculateDomain } from './chartScale';
import { listLeagueBars } from './leagueBars';
import { useChartWidth } from './useChartWidth';

const BAR_HEIGHT = 6;

export default function LeagueNetChart({
  stats,
}: {
  stats: MoneyStats;
}): ReactNode {
  const width = useChartWidth();
  const bars = listLeagueBars(stats.leagueNets);
  const magnitudeDomain = calculateDomain(bars.map(bar => Math.abs(bar.net)));

  return (
    <ChartCard title="Results by league">
      <View className="flex-1 justify-around">
        {bars.map(({ key, name, net }) => (
          <View key={key} accessible className="gap-0.5">
            <View className="flex-row justify-between gap-3">
              <AppText variant="caption" numberOfLines={1} className="flex-1">
                {name}
              </AppText>
              <NetText variant="caption" net={net} currency={stats.currency} />
            </View>
            <View className="overflow-hidden rounded-full bg-track">
              <Svg width={width} height={BAR_HEIGHT}>
                <VictoryBar
                  horizontal
                  standalone={false}
                  width={width}
                  height={BAR_HEIGHT}
                  padding={0}
                  data={[{ x: 0, y: Math.abs(net) }]}
                  domain={{ x: [-1, 1], y: magnitudeDomain }}
                  barWidth={BAR_HEIGHT}
                  cornerRadius={BAR_HEIGHT / 2}
                  style={{ data: { fill: colors[getNetColor(net)] } }}
                />
              </Svg>
            </View>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}
