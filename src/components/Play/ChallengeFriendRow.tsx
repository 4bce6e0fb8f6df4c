import type { ReactNode } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { FriendRecord } from '../../store/api/generated/head2head';
import ChallengeButton from './ChallengeButton';
import FriendRecordRow from './FriendRecordRow';
import { getAvailability } from './friendRecords';

/** An offline friend can be challenged too: they may open the app before the challenge expires. */
export default function ChallengeFriendRow({
  record,
}: {
  record: FriendRecord;
}): ReactNode {
  // At a large text size, the name needs the avatar's width beside the button.
  const hasAvatar = !useHasLargeText();
  const availability = getAvailability(record);
  const isAvailable = !useIsOffline() && availability === 'online';
  return (
    <FriendRecordRow
      record={record}
      hasAvatar={hasAvatar}
      actions={
        <ChallengeButton
          opponentId={record.friend.id}
          label="Challenge"
          accessibilityLabel={`Challenge ${record.friend.displayName}`}
          size="compact"
          isDisabled={availability === 'busy'}
          variant={isAvailable ? 'primary' : 'secondary'}
        />
      }
    />
  );
}
