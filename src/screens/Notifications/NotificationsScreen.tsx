import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import IconButton from '../../components/Button/IconButton';
import EmptyView from '../../components/Feedback/EmptyView';
import QueryView from '../../components/Feedback/QueryView';
import PagedList from '../../components/Layout/PagedList';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import InboxRow from '../../components/Notifications/InboxRow';
import NotificationBanner from '../../components/Notifications/NotificationBanner';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServerTime } from '../../hooks/useServerTime';
import type { ScreenProps } from '../../navigation/rootStack';
import { getErrorMessage } from '../../store/api/apiError';
import type { InboxNotification } from '../../store/api/generated/notifications';
import {
  useGetInboxSummaryQuery,
  useInboxPagesInfiniteQuery,
  useMarkInboxItemReadMutation,
  useMarkInboxReadMutation,
} from '../../store/api/notificationEndpoints';
import { formatInteger } from '../../utils/formatCount';
import { MINUTE_MS } from '../../utils/formatTime';
import { showErrorToast } from '../../utils/toasts';

export default function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>): ReactNode {
  const openLink = useOpenLink();
  const isOffline = useIsOffline();
  const nowMs = useServerTime(MINUTE_MS);
  const query = useInboxPagesInfiniteQuery();
  const unreadCount = useGetInboxSummaryQuery().data?.unreadCount ?? 0;
  const [markItemRead] = useMarkInboxItemReadMutation();
  const [markInboxRead, { isLoading: isMarkingRead }] =
    useMarkInboxReadMutation();

  const handlePress = ({ id, isRead, link }: InboxNotification): void => {
    if (!isRead) {
      markItemRead({ notificationId: id });
    }
    openLink(link);
  };

  const handleMarkAllRead = async (): Promise<void> => {
    const { error } = await markInboxRead();
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Notifications"
          subtitle={
            unreadCount > 0 ? `${formatInteger(unreadCount)} unread` : undefined
          }
          right={
            unreadCount > 0 && (
              <IconButton
                icon={CheckCheck}
                label="Mark all as read"
                isDisabled={isOffline}
                isSubmitting={isMarkingRead}
                onPress={handleMarkAllRead}
              />
            )
          }
        />
      }
    >
      <QueryView query={query} errorTitle="Couldn’t load notifications">
        {({ pages }) => (
          <PagedList
            isGrouped
            data={pages.flatMap(page => page.items)}
            renderItem={({ item }) => (
              <InboxRow
                notification={item}
                nowMs={nowMs}
                onPress={() => handlePress(item)}
              />
            )}
            paging={query}
            onRefresh={query.refetch}
            header={<NotificationBanner className="mb-3" />}
            ListHeaderComponentStyle={styles.listHeader}
            empty={
              <EmptyView
                icon={Bell}
                title="Nothing yet"
                message="Game nights, join requests and friend requests show up here."
                action={{
                  label: 'Add friends',
                  icon: UserPlus,
                  onPress: () => navigation.navigate('Friends'),
                }}
              />
            }
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  // The banner has its own margin, because it often renders nothing.
  listHeader: { marginBottom: 0 },
});
