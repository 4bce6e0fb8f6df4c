import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type {
  FriendRecord,
  WinLossRecord,
} from '../../store/api/generated/head2head';
import { getNetColor } from '../../theme/themeColor';
import AppText from '../Text/AppText';
import FriendRecordRow from './FriendRecordRow';
import { describeWinLoss, formatWinLoss } from './friendRecords';

interface RecordFigureProps {
  label: string;
  record: WinLossRecord;
  isInline: boolean;
}

function RecordFigure({
  label,
  record,
  isInline,
}: RecordFigureProps): ReactNode {
  return (
    <View
      className={
        isInline ? 'flex-row items-baseline gap-1' : 'min-w-11 items-end'
      }
    >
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

/** In a narrow row the figures replace the status text, which the avatar's dot repeats. */
export default function Head2HeadRow({
  record,
}: {
  record: FriendRecord;
}): ReactNode {
  const isNarrow = useIsNarrow();
  const figures = (
    <View className="flex-row flex-wrap gap-x-3">
      <RecordFigure label="Real" record={record.real} isInline={isNarrow} />
      <RecordFigure label="Mirror" record={record.mirror} isInline={isNarrow} />
    </View>
  );

  return (
    <FriendRecordRow
      record={record}
      detailLabel={`Real: ${describeWinLoss(record.real)}. Mirror: ${describeWinLoss(record.mirror)}`}
      {...(isNarrow ? { subtitle: figures } : { right: figures })}
    />
  );
}
