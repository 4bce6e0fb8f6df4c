import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import History from 'lucide-react-native/icons/history';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useCountUnreadMessagesQuery } from '../../store/api/chatEndpoints';
import { colors } from '../../theme/colors';
import AppText from '../Text/AppText';
import CountBadge from '../Text/CountBadge';

const LINKS = [
  { routeName: 'Chat', label: 'Chat', icon: MessageCircle },
  { routeName: 'Sessions', label: 'Sessions', icon: History },
  { routeName: 'LeagueArchive', label: 'Archive', icon: Archive },
] as const;

interface LeagueLinksProps {
  leagueId: string;
}

function LeagueLinks({ leagueId }: LeagueLinksProps): ReactNode {
  const navigation = useNavigation();
  const unreadCount =
    useCountUnreadMessagesQuery({ leagueId }).data?.count ?? 0;

  return (
    <View className="flex-row flex-wrap gap-2">
      {LINKS.map(({ routeName, label, icon: Icon }) => {
        const badgeCount = routeName === 'Chat' ? unreadCount : 0;
        return (
          <Pressable
            key={routeName}
            role="button"
            aria-label={
              badgeCount > 0 ? `${label}, ${badgeCount} unread` : label
            }
            className="min-h-11 min-w-[28%] grow flex-row items-center justify-center gap-1.5 rounded-field border border-divider bg-card px-1.5 active:opacity-70"
            onPress={() => navigation.navigate(routeName, { leagueId })}
          >
            <Icon size={17} color={colors.brandText} />
            <AppText variant="caption" weight="semibold" color="foreground">
              {label}
            </AppText>
            <CountBadge count={badgeCount} />
          </Pressable>
        );
      })}
    </View>
  );
}

export default memo(LeagueLinks);
