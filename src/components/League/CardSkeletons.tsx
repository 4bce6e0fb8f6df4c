import type { ReactNode } from 'react';
import SkeletonBlock from '../Feedback/SkeletonBlock';

/** The skeleton of a list of cards. */
export default function CardSkeletons({
  height,
}: {
  height: number;
}): ReactNode {
  return (
    <>
      <SkeletonBlock height={height} />
      <SkeletonBlock height={height} />
      <SkeletonBlock height={height} />
    </>
  );
}
