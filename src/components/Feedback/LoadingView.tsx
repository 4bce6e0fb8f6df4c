import type { ReactNode } from 'react';
import { View } from 'react-native';
import ScreenBody from '../Layout/ScreenBody';
import SkeletonRows from './SkeletonRows';

interface LoadingViewProps {
  /** Set it inside a scroll view or a sheet, which already has margins. */
  isInline?: boolean;
  /** Skeleton blocks in the shape of the final layout. */
  children?: ReactNode;
}

export default function LoadingView({
  isInline = false,
  children = <SkeletonRows />,
}: LoadingViewProps): ReactNode {
  const Container = isInline ? View : ScreenBody;
  return (
    <Container
      accessible
      aria-label="Loading"
      aria-busy
      className="gap-3 overflow-hidden"
    >
      {children}
    </Container>
  );
}
