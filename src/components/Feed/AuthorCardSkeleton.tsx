import type { ReactNode } from 'react';
import IdentitySkeleton from '../Feedback/IdentitySkeleton';
import Card from '../Layout/Card';

const CARD_COUNT = 4;

interface AuthorCardSkeletonProps {
  /** The blocks below each card's header. */
  children: ReactNode;
}

/** The loading state of a list of cards that start with an `AuthorHeader`. */
export default function AuthorCardSkeleton({
  children,
}: AuthorCardSkeletonProps): ReactNode {
  return Array.from({ length: CARD_COUNT }, (_, cardIndex) => (
    <Card key={cardIndex} className="gap-3">
      <IdentitySkeleton avatarSize={38} titleHeight={13} />
      {children}
    </Card>
  ));
}
