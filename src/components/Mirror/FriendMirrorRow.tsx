import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FriendMirror } from '../../store/api/generated/mirrors';
import { tierColors } from '../../theme/tierColors';
import { formatCount } from '../../utils/formatCount';
import ListRow from '../Layout/ListRow';
import MirrorMatchButton from '../Play/MirrorMatchButton';
import PlayerAvatar from '../Player/PlayerAvatar';
import PlayerName from '../Player/PlayerName';
import AppText from '../Text/AppText';

export default function FriendMirrorRow({
  mirror: { owner, tier, handsTrained },
}: {
  mirror: FriendMirror;
}): ReactNode {
  const navigation = useNavigation();
  // A no-break space, so that a narrow row wraps before the count.
  const hands = formatCount(handsTrained, 'hand').replace(' ', '\u00A0');
  return (
    <ListRow
      left={
        <PlayerAvatar
          id={owner.id}
          name={owner.displayName}
          size={40}
          ringColor={tierColors[tier]}
        />
      }
      title={
        <PlayerName name={owner.displayName} isVerified={owner.verified} />
      }
      subtitle={
        <AppText variant="caption" color={tierColors[tier]}>
          {tier} · {hands}
        </AppText>
      }
      actions={
        <MirrorMatchButton
          ownerId={owner.id}
          label="Play"
          accessibilityLabel={`Play ${owner.displayName}’s mirror`}
          variant="secondary"
          size="compact"
        />
      }
      onPress={() => navigation.navigate('PlayerProfile', { userId: owner.id })}
    />
  );
}
