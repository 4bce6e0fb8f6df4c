import clsx from 'clsx';
import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Card from './Card';

/** A card with a divider between each of its direct children. */
export default function ListGroup({
  children,
  ...viewProps
}: ViewProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false} {...viewProps}>
      {rows.map((row, index) => (
        <View
          key={row.key}
          className={clsx(index > 0 && 'border-t border-divider')}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}
