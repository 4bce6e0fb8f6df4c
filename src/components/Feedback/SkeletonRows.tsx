import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sizes } from '../../theme/metrics';
import ListGroup from '../Layout/ListGroup';
import IdentitySkeleton from './IdentitySkeleton';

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
          className="justify-center px-3.5"
          style={{ height: rowHeight }}
        >
          <IdentitySkeleton
            avatarSize={36}
            titleHeight={12}
            titleWidth={index % 2 === 0 ? '45%' : '35%'}
          />
        </View>
      ))}
    </ListGroup>
  );
}
