import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useGetInboxSummaryQuery } from '../../store/api/notificationEndpoints';
import IconButton from '../Button/IconButton';

export default function NotificationBell(): ReactNode {
  const navigation = useNavigation();
  const { data: summary } = useGetInboxSummaryQuery();

  return (
    <IconButton
      icon={Bell}
      label="Notifications"
      badgeCount={summary?.unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
