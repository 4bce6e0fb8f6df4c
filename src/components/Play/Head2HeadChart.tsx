import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { WinLossRecord } from '../../store/api/generated/head2head';
import { useListFriendRecordsQuery } from '../../store/api/head2headEndpoints';
import { formatPercent } from '../../utils/formatStats';
import LinkButton from '../Button/LinkButton';
import ChartCard from '../Chart/ChartCard';
import SectionQueryView from '../Feedback/SectionQueryView';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import AppText from '../Text/AppText';
import {
  calculateLifetimeRecord,
  calculateMatchWinRate,
  describeWinLoss,
  formatWinLoss,
} from './friendRecords';
import RecordBars from './RecordBars';

function LifetimeTotal({ total }: { total: WinLossRecord }): ReactNode {
  const winRate = calculateMatchWinRate(total);
  return (
    <View
      accessible
      aria-label={`Lifetime record: ${describeWinLoss(total)}`}
      className="flex-row flex-wrap items-baseline gap-x-2"
    >
      <AppText variant="title" isTabular>
        {formatWinLoss(total)}
      </AppText>
      <AppText variant="caption">
        {winRate === null ? 'No matches yet' : `${formatPercent(winRate)} wins`}
      </AppText>
    </View>
  );
}

/** The viewer's record against friends and their mirrors, as a page of Your Game. */
export default function Head2HeadChart(): ReactNode {
  const navigation = useNavigation();
  const recordsQuery = useListFriendRecordsQuery();

  return (
    <ChartCard
      title="Head2Head"
      right={
        <LinkButton
          label="By friend"
          className="-my-3"
          onPress={() => navigation.navigate('Head2Head')}
        />
      }
    >
      <SectionQueryView
        query={recordsQuery}
        errorMessage="Couldn’t load your record."
        skeleton={<SkeletonBlock height={120} />}
      >
        {records => (
          <View className="grow justify-evenly">
            <LifetimeTotal total={calculateLifetimeRecord(records)} />
            <RecordBars records={records} />
          </View>
        )}
      </SectionQueryView>
    </ChartCard>
  );
}
