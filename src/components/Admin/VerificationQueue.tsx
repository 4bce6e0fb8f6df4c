import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { usePendingVerificationPagesInfiniteQuery } from '../../store/api/verificationEndpoints';
import AuthorCardSkeleton from '../Feed/AuthorCardSkeleton';
import EmptyView from '../Feedback/EmptyView';
import QueryView from '../Feedback/QueryView';
import PagedList from '../Layout/PagedList';
import VerificationRequestCard from './VerificationRequestCard';

export default function VerificationQueue(): ReactNode {
  const query = usePendingVerificationPagesInfiniteQuery();

  return (
    <QueryView
      query={query}
      errorTitle="Couldn’t load the requests"
      skeleton={<AuthorCardSkeleton />}
    >
      {({ pages }) => (
        <PagedList
          data={pages.flatMap(page => page.items)}
          keyExtractor={request => request.player.id}
          renderItem={({ item }) => <VerificationRequestCard request={item} />}
          paging={query}
          onRefresh={query.refetch}
          empty={
            <EmptyView
              icon={BadgeCheck}
              title="No one is waiting"
              message="New requests for the gold check show up here."
              action={{
                label: 'Check again',
                variant: 'secondary',
                isSubmitting: query.isFetching,
                onPress: query.refetch,
              }}
            />
          }
        />
      )}
    </QueryView>
  );
}
