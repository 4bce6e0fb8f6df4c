import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import {
  useFriendPagesInfiniteQuery,
  useFriendRequestPagesInfiniteQuery,
} from '../../store/api/friendEndpoints';
import { formatCount } from '../../utils/formatCount';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import AvatarStack from '../Player/AvatarStack';
import AppText from '../Text/AppText';

const AVATAR_COUNT = 3;

/** The row on the user's own profile that opens their friends. */
export default function FriendsLink(): ReactNode {
  const navigation = useNavigation();
  const friends = useFriendPagesInfiniteQuery().data?.pages[0].items ?? [];
  const requests =
    useFriendRequestPagesInfiniteQuery().data?.pages[0].items ?? [];
  const receivedCount = requests.filter(
    player => player.relationship === 'requestReceived',
  ).length;
  const hasAvatars = !useHasLargeText();
  const avatars = friends
    .slice(0, AVATAR_COUNT)
    .map(({ id, displayName }) => ({ id, name: displayName }));

  return (
    <ListGroup>
      <ListRow
        hasChevron
        icon={Users}
        iconColor="info"
        title="Friends"
        subtitle={
          receivedCount > 0 ? (
            <AppText variant="caption" color="highlight">
              {formatCount(receivedCount, 'new request')}
            </AppText>
          ) : (
            'Find players'
          )
        }
        right={hasAvatars && <AvatarStack players={avatars} />}
        onPress={() => navigation.navigate('Friends')}
      />
    </ListGroup>
  );
}
