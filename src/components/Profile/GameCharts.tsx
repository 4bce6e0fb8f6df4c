import { formatNet } from '@homefelt/domain';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { memo, type ReactNode } from 'react';
import type {
  MoneyStats,
  PlayerProfile,
} from '../../store/api/generated/profiles';
import { getNetColor } from '../../theme/themeColor';
import { formatHours } from '../../utils/formatStats';
import ChartCarousel from '../Chart/ChartCarousel';
import LeagueNetChart from '../Chart/LeagueNetChart';
import MonthlyBarChart from '../Chart/MonthlyBarChart';
import OutcomeChart from '../Chart/OutcomeChart';
import EmptyView from '../Feedback/EmptyView';
import Card from '../Layout/Card';
import Head2HeadChart from '../Play/Head2HeadChart';
import SectionHeading from '../Text/SectionHeading';

interface GameChartsProps {
  profile: PlayerProfile;
  /** Undefined when money is hidden or the player has no session. */
  moneyStats: MoneyStats | undefined;
}

function GameCharts({ profile, moneyStats }: GameChartsProps): ReactNode {
  const navigation = useNavigation();
  const { stats } = profile;
  const isViewer = profile.relationship === 'self';
  const hasSessions = stats.sessionCount > 0;
  if (!hasSessions && !isViewer) {
    return null;
  }

  return (
    <>
      <SectionHeading title={isViewer ? 'Your Game' : 'Their Game'} />
      <ChartCarousel>
        {!hasSessions && (
          <Card className="flex-1">
            <EmptyView
              isCompact
              icon={ChartColumn}
              title="Play a night to fill your charts"
              action={{
                label: 'Go to Leagues',
                onPress: () =>
                  navigation.navigate(
                    'Home',
                    { screen: 'Leagues' },
                    { pop: true },
                  ),
              }}
            />
          </Card>
        )}
        {moneyStats && (
          <MonthlyBarChart
            title="Monthly results"
            months={moneyStats.monthlyNets}
            formatValue={net => formatNet(net, moneyStats.currency)}
            getColor={getNetColor}
          />
        )}
        {hasSessions && <OutcomeChart stats={stats} />}
        {hasSessions && (
          <MonthlyBarChart
            title="Hours played"
            months={stats.monthlyHours}
            formatValue={formatHours}
            getColor={() => 'brandText'}
          />
        )}
        {moneyStats && <LeagueNetChart stats={moneyStats} />}
        {isViewer && <Head2HeadChart />}
      </ChartCarousel>
    </>
  );
}

export default memo(GameCharts);
