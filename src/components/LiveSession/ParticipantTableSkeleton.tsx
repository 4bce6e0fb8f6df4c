import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import ListGroup from '../Layout/ListGroup';
import { COLUMN_LABELS } from './useTableLayout';

const ROW_COUNT = 5;
const COLUMNS = (
  <View className="flex-row gap-5">
    {COLUMN_LABELS.map(label => (
      <SkeletonBlock key={label} width={30} height={10} />
    ))}
  </View>
);

export default function ParticipantTableSkeleton(): ReactNode {
  const hasAvatars = !useIsNarrow();
  return (
    <ListGroup>
      <View className="h-[38px] flex-row items-center justify-between px-3.5">
        <SkeletonBlock width={40} height={10} />
        {COLUMNS}
      </View>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View
          key={index}
          className="h-[58px] flex-row items-center gap-2.5 px-3.5"
        >
          {hasAvatars && <SkeletonBlock width={36} height={36} />}
          <View className="flex-1 gap-2">
            <SkeletonBlock width={72} height={12} />
            <SkeletonBlock width={48} height={10} />
          </View>
          {COLUMNS}
        </View>
      ))}
    </ListGroup>
  );
}
