import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import EmptyView from '../Feedback/EmptyView';

interface NoFriendsViewProps {
  icon: LucideIcon;
  message: string;
}

export default function NoFriendsView({
  icon,
  message,
}: NoFriendsViewProps): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyView
      icon={icon}
      title="No rivals yet"
      message={message}
      action={{
        label: 'Add friends',
        icon: UserPlus,
        onPress: () => navigation.navigate('Friends'),
      }}
    />
  );
}
