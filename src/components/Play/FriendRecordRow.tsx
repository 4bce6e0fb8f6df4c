import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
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
  'subtitle' | 'right' | 'actions'
> {
  record: FriendRecord;
  hasAvatar?: boolean;
  /** What screen readers say after the name and status. */
  detailLabel?: string;
}

/** A friend with their live status. It opens their profile. */
export default function FriendRecordRow({
  record,
  hasAvatar = true,
  detailLabel,
  ...rowProps
}: FriendRecordRowProps): ReactNode {
  const navigation = useNavigation();
  const { friend, isOnline } = record;
  const availability = getAvailability(record);
  // Without a connection, the cached status is stale.
  const isStatusKnown = !useIsOffline();
  const statusLabel = isStatusKnown && AVAILABILITY_LABELS[availability];

  return (
    <ListRow
      left={
        hasAvatar && (
          <PlayerAvatar
            id={friend.id}
            name={friend.displayName}
            dotColor={
              isStatusKnown && isOnline
                ? AVAILABILITY_COLORS[availability]
                : undefined
            }
          />
        )
      }
      title={
        <PlayerName name={friend.displayName} isVerified={friend.verified} />
      }
      subtitle={
        isStatusKnown && (
          <AppText variant="caption" color={AVAILABILITY_COLORS[availability]}>
            {statusLabel}
          </AppText>
        )
      }
      accessibilityLabel={[friend.displayName, statusLabel, detailLabel]
        .filter(Boolean)
        .join('. ')}
      onPress={() =>
        navigation.navigate('PlayerProfile', { userId: friend.id })
      }
      hasChevron={false}
      {...rowProps}
    />
  );
}
