import type { ReactNode } from 'react';
import { CHART_PAGE_HEIGHT } from '../Chart/ChartCarousel';
import IdentitySkeleton from '../Feedback/IdentitySkeleton';
import SkeletonBlock from '../Feedback/SkeletonBlock';

interface ProfileSkeletonProps {
  /** The Profile tab has the identity in its header, and a row that opens Friends. */
  variant: 'tab' | 'player';
}

export default function ProfileSkeleton({
  variant,
}: ProfileSkeletonProps): ReactNode {
  return (
    <>
      {variant === 'player' && (
        <IdentitySkeleton avatarSize={68} titleHeight={18} />
      )}
      {variant === 'player' && <SkeletonBlock height={44} radius={22} />}
      <SkeletonBlock height={230} />
      <SkeletonBlock height={66} />
      {variant === 'tab' && <SkeletonBlock height={60} />}
      <SkeletonBlock width={110} height={20} />
      <SkeletonBlock height={CHART_PAGE_HEIGHT} />
    </>
  );
}
