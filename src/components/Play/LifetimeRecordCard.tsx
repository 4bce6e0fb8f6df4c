import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FriendRecord } from '../../store/api/generated/head2head';
import { formatPercent } from '../../utils/formatStats';
import ProgressRing from '../Feedback/ProgressRing';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';
import {
  calculateLifetimeRecord,
  calculateMatchWinRate,
  describeWinLoss,
  formatWinLoss,
} from './friendRecords';
import RecordBars from './RecordBars';

export default function LifetimeRecordCard({
  records,
}: {
  records: readonly FriendRecord[];
}): ReactNode {
  const total = calculateLifetimeRecord(records);
  const winRate = calculateMatchWinRate(total);

  return (
    <Card variant="hero" className="gap-3.5">
      <View
        accessible
        aria-label={`Lifetime record: ${describeWinLoss(total)}`}
        className="flex-row items-center gap-3"
      >
        <View className="flex-1">
          <AppText variant="caption">Lifetime record</AppText>
          <AppText
            variant="hero"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatWinLoss(total)}
          </AppText>
        </View>
        {winRate !== null && (
          <ProgressRing progress={winRate} size={68} thickness={5}>
            <AppText weight="bold" isTabular allowFontScaling={false}>
              {formatPercent(winRate)}
            </AppText>
            <AppText
              variant="pill"
              color="foregroundMuted"
              allowFontScaling={false}
              className="-mt-1"
            >
              wins
            </AppText>
          </ProgressRing>
        )}
      </View>
      <RecordBars records={records} />
    </Card>
  );
}
