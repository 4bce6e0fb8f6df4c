import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a `ListGroup`, for virtualized lists, whose rows have no common card. */
export default function ListGroupItem({
  isFirst,
  isLast,
  children,
}: ListGroupItemProps): ReactNode {
  return (
    <View
      className={clsx(
        'overflow-hidden border-l border-r border-t border-divider bg-card',
        isFirst && 'rounded-t-card',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {children}
    </View>
  );
}
