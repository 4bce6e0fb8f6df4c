import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FriendRecord } from '../../store/api/generated/head2head';
import ListRow, { type ListRowProps } from '../Layout/ListRow';
import PlayerAvatar from '../Player/PlayerAvatar';
import PlayerName from '../Player/PlayerName';
import AppText from '../Text/AppText';
import { AVAILABILITY_LABELS, getAvailability } from './friendRecords';

const AVAILABILITY_COLORS = {
  online: 'profit',
  busy: 'highlight',
  offline: 'foregroundMuted',
} as const;

interface FriendRecordRowProps extends Pick<
  ListRowProps,
  'right' | 'actions' | 'accessibilityLabel'
> {
  record: FriendRecord;
}

/** A friend with their live status. It opens their profile. */
export default function FriendRecordRow({
  record,
  ...rowProps
}: FriendRecordRowProps): ReactNode {
  const navigation = useNavigation();
  const { friend, isOnline } = record;
  const availability = getAvailability(record);

  return (
    <ListRow
      left={
        <PlayerAvatar
          id={friend.id}
          name={friend.displayName}
          isOnline={isOnline}
        />
      }
      title={
        <PlayerName name={friend.displayName} isVerified={friend.verified} />
      }
      subtitle={
        <AppText variant="caption" color={AVAILABILITY_COLORS[availability]}>
          {AVAILABILITY_LABELS[availability]}
        </AppText>
      }
      onPress={() =>
        navigation.navigate('PlayerProfile', { userId: friend.id })
      }
      {...rowProps}
    />
  );
}
