import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import AuthorCardSkeleton from '../../components/Feed/AuthorCardSkeleton';
import EmptyView from '../../components/Feedback/EmptyView';
import QueryView from '../../components/Feedback/QueryView';
import PagedList from '../../components/Layout/PagedList';
import { usePendingVerificationPagesInfiniteQuery } from '../../store/api/verificationEndpoints';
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
