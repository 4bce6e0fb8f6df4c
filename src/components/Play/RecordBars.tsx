import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FriendRecord } from '../../store/api/generated/head2head';
import AppText from '../Text/AppText';
import { describeWinLoss, formatWinLoss, sumRecords } from './friendRecords';
import WinLossBar from './WinLossBar';

/** The totals of `records`, split into real and mirror matches. */
export default function RecordBars({
  records,
}: {
  records: readonly FriendRecord[];
}): ReactNode {
  const rows = [
    {
      label: 'Real opponents',
      total: sumRecords(records.map(({ real }) => real)),
    },
    {
      label: 'Their mirrors',
      total: sumRecords(records.map(({ mirror }) => mirror)),
    },
  ];

  return (
    <View className="gap-2.5">
      {rows.map(({ label, total }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${describeWinLoss(total)}`}
          className="gap-1"
        >
          <View className="flex-row justify-between">
            <AppText variant="caption">{label}</AppText>
            <AppText
              variant="caption"
              weight="bold"
              color="foreground"
              isTabular
            >
              {formatWinLoss(total)}
            </AppText>
          </View>
          <WinLossBar {...total} />
        </View>
      ))}
    </View>
  );
}
