import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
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
  const isNarrow = useIsNarrow();
  const hasAvatar = !useHasLargeText();
  return (
    <ListRow
      left={
        hasAvatar && (
          <PlayerAvatar
            id={owner.id}
            name={owner.displayName}
            size={40}
            ringColor={tierColors[tier]}
          />
        )
      }
      title={
        <PlayerName name={owner.displayName} isVerified={owner.verified} />
      }
      subtitle={
        <AppText variant="caption" color={tierColors[tier]}>
          {isNarrow ? tier : `${tier} · ${formatCount(handsTrained, 'hand')}`}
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
