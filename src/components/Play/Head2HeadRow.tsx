import type { ReactNode } from 'react';
import { View } from 'react-native';
import type {
  FriendRecord,
  WinLossRecord,
} from '../../store/api/generated/head2head';
import { getNetColor } from '../../theme/themeColor';
import AppText from '../Text/AppText';
import FriendRecordRow from './FriendRecordRow';
import { describeWinLoss, formatWinLoss } from './friendRecords';

function RecordColumn({
  label,
  record,
}: {
  label: string;
  record: WinLossRecord;
}): ReactNode {
  return (
    <View className="min-w-11 items-center">
      <AppText
        weight="bold"
        color={getNetColor(record.winCount - record.lossCount)}
        isTabular
      >
        {formatWinLoss(record)}
      </AppText>
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

export default function Head2HeadRow({
  record,
}: {
  record: FriendRecord;
}): ReactNode {
  return (
    <FriendRecordRow
      record={record}
      rightLabel={`Real: ${describeWinLoss(record.real)}. Mirror: ${describeWinLoss(record.mirror)}`}
      right={
        <View className="flex-row gap-2">
          <RecordColumn label="Real" record={record.real} />
          <RecordColumn label="Mirror" record={record.mirror} />
        </View>
      }
    />
  );
}
