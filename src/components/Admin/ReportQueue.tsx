import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useOpenReportPagesInfiniteQuery } from '../../store/api/reportEndpoints';
import AuthorCardSkeleton from '../Feed/AuthorCardSkeleton';
import EmptyView from '../Feedback/EmptyView';
import QueryView from '../Feedback/QueryView';
import PagedList from '../Layout/PagedList';
import ReportCard from './ReportCard';

export default function ReportQueue(): ReactNode {
  const query = useOpenReportPagesInfiniteQuery();

  return (
    <QueryView
      query={query}
      errorTitle="Couldn’t load the reports"
      skeleton={<AuthorCardSkeleton />}
    >
      {({ pages }) => (
        <PagedList
          data={pages.flatMap(page => page.items)}
          renderItem={({ item }) => <ReportCard report={item} />}
          paging={query}
          onRefresh={query.refetch}
          empty={
            <EmptyView
              icon={ShieldCheck}
              title="No open reports"
              message="Messages, posts and players that someone reports show up here."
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
