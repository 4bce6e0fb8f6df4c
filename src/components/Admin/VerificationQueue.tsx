import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { usePendingVerificationPagesInfiniteQuery } from '../../store/api/verificationEndpoints';
import ReviewQueue from './ReviewQueue';
import VerificationRequestCard from './VerificationRequestCard';

export default function VerificationQueue(): ReactNode {
  const query = usePendingVerificationPagesInfiniteQuery();

  return (
    <ReviewQueue
      query={query}
      errorTitle="Couldn’t load the requests"
      emptyState={{
        icon: BadgeCheck,
        title: 'Nobody is waiting',
        message: 'Gold check requests show up here.',
      }}
      getKey={request => request.player.id}
      renderCard={request => <VerificationRequestCard request={request} />}
    />
  );
}
