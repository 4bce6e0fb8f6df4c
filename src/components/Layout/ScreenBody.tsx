import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useContentStyle } from './useContentStyle';

/** A screen's body that does not scroll, with the margins of `ScreenScrollView`. */
export default function ScreenBody({
  className,
  style,
  ...viewProps
}: ViewProps): ReactNode {
  const contentStyle = useContentStyle();
  return (
    <View
      className={clsx('flex-1', className)}
      style={[contentStyle, style]}
      {...viewProps}
    />
  );
}
