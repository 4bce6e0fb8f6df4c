import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { sizes } from '../../theme/metrics';
import LoadingView from '../Feedback/LoadingView';
import SkeletonBlock from '../Feedback/SkeletonBlock';

const FELT_HEIGHT_RATIO = 0.62;

export default function TableSkeleton(): ReactNode {
  const { width, height } = useWindowDimensions();
  return (
    <LoadingView>
      <SkeletonBlock height={height * FELT_HEIGHT_RATIO} radius={width / 2} />
      <SkeletonBlock height={sizes.touchTarget} />
      <SkeletonBlock height={sizes.mainButton} radius={sizes.mainButton / 2} />
    </LoadingView>
  );
}
