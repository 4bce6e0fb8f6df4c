import type { ReactNode } from 'react';
import { radii } from '../../theme/metrics';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import SkeletonRows from '../Feedback/SkeletonRows';
import HeadingSkeleton from '../League/HeadingSkeleton';

export default function StandingsTableSkeleton(): ReactNode {
  return (
    <>
      <HeadingSkeleton />
      <SkeletonBlock height={46} radius={radii.field} />
      <SkeletonRows />
    </>
  );
}
