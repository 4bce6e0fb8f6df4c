import type { ReactNode } from 'react';
import { radii } from '../../theme/metrics';
import HeadingSkeleton from '../Feedback/HeadingSkeleton';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import SkeletonRows from '../Feedback/SkeletonRows';

export default function StandingsTableSkeleton(): ReactNode {
  return (
    <>
      <HeadingSkeleton />
      <SkeletonBlock height={46} radius={radii.field} />
      <SkeletonRows />
    </>
  );
}
