import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import EmptyView from '../../components/Feedback/EmptyView';
import QueryView from '../../components/Feedback/QueryView';
import SkeletonRows from '../../components/Feedback/SkeletonRows';
import PagedList from '../../components/Layout/PagedList';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import EntryHistoryRow from '../../components/Session/EntryHistoryRow';
import type { ScreenProps } from '../../navigation/rootStack';
import { useChannel } from '../../realtime/useChannel';
import { useGetEntryHistoryQuery } from '../../store/api/entryEndpoints';
import { formatDay } from '../../utils/formatTime';

export default function EntryHistoryScreen({
  navigation,
  route,
}: ScreenProps<'EntryHistory'>): ReactNode {
  const { sessionId } = route.params;
  const query = useGetEntryHistoryQuery({ sessionId });
  useChannel(`session:${sessionId}`);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="All entries"
          subtitle={query.data && formatDay(query.data.localDate)}
        />
      }
    >
      <QueryView
        query={query}
        errorTitle="Couldn’t load the entries"
        skeleton={<SkeletonRows rowCount={8} />}
      >
        {({ items, currency, localDate }) => (
          <PagedList
            isGrouped
            data={items}
            keyExtractor={item => String(item.revision)}
            renderItem={({ item }) => (
              <EntryHistoryRow
                item={item}
                currency={currency}
                sessionDate={localDate}
              />
            )}
            onRefresh={query.refetch}
            empty={
              <EmptyView
                icon={History}
                title="Nothing logged yet"
                message="Every buy-in, cash-out and correction shows here, with who made it."
                action={{
                  label: 'Back to the session',
                  onPress: navigation.goBack,
                }}
              />
            }
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
