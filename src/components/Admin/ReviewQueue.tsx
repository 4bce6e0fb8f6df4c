import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { radii, sizes } from '../../theme/metrics';
import AuthorCardSkeleton from '../Feed/AuthorCardSkeleton';
import ConnectionHint from '../Feedback/ConnectionHint';
import EmptyView from '../Feedback/EmptyView';
import QueryView, { type QueryResult } from '../Feedback/QueryView';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import type { Paging } from '../Layout/NextPageStatus';
import PagedList, { CARDS_PER_SCREEN } from '../Layout/PagedList';

interface ReviewQueueProps<Item> {
  query: QueryResult<{ pages: { items: Item[] }[] }> & Paging;
  errorTitle: string;
  emptyState: { icon: LucideIcon; title: string; message: string };
  getKey(item: Item): string;
  renderCard(item: Item): ReactElement;
}

export default function ReviewQueue<Item>({
  query,
  errorTitle,
  emptyState,
  getKey,
  renderCard,
}: ReviewQueueProps<Item>): ReactNode {
  const isOffline = useIsOffline();
  return (
    <QueryView
      query={query}
      errorTitle={errorTitle}
      skeleton={
        <AuthorCardSkeleton>
          <SkeletonBlock height={106} radius={radii.field} />
          <SkeletonBlock width="60%" height={14} />
          <View className="flex-row justify-between">
            <SkeletonBlock width="48%" height={sizes.touchTarget} />
            <SkeletonBlock width="48%" height={sizes.touchTarget} />
          </View>
        </AuthorCardSkeleton>
      }
    >
      {({ pages }) => (
        <PagedList
          initialNumToRender={CARDS_PER_SCREEN}
          data={pages.flatMap(page => page.items)}
          keyExtractor={getKey}
          renderItem={({ item }) => renderCard(item)}
          paging={query}
          onRefresh={query.refetch}
          header={isOffline && <ConnectionHint action="Reviewing" />}
          empty={
            <EmptyView
              {...emptyState}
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
