import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sizes } from '../../theme/metrics';
import ListGroup from '../Layout/ListGroup';
import SkeletonBlock from './SkeletonBlock';

/** The skeleton of a `ListGroup` of rows with an avatar and two lines. */
export default function SkeletonRows({
  rowCount = 5,
  rowHeight = sizes.row,
}: {
  rowCount?: number;
  rowHeight?: number;
}): ReactNode {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          className="flex-row items-center gap-3 px-3.5"
          style={{ height: rowHeight }}
        >
          <SkeletonBlock width={36} height={36} />
          <View className="flex-1 gap-2">
            <SkeletonBlock
              width={index % 2 === 0 ? '45%' : '35%'}
              height={12}
            />
            <SkeletonBlock width="65%" height={10} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}
