import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RelatedPlayer } from '../../store/api/generated/friends';
import ActionButton from '../Button/ActionButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import Notice from '../Feedback/Notice';
import AppText from '../Text/AppText';
import { useRelationshipActions } from './useRelationshipActions';

/** The actions of `RelatedPlayerRow` at full width, for a profile. */
export default function RelationshipButtons({
  player,
}: {
  player: RelatedPlayer;
}): ReactNode {
  const actions = useRelationshipActions(player);
  if (actions.length === 0) {
    return null;
  }

  return (
    <>
      {player.relationship === 'blocked' && (
        <Notice
          icon={Ban}
          color="loss"
          message="You blocked this player. Their messages and posts are hidden from you."
        />
      )}
      {player.relationship === 'requestReceived' && (
        <AppText weight="semibold" color="highlight">
          {player.displayName} wants to be your friend
        </AppText>
      )}
      <View className="flex-row flex-wrap gap-3">
        {actions.map(action => (
          <ActionButton
            key={action.label}
            {...action}
            size="compact"
            className="min-w-[47%] grow"
          />
        ))}
      </View>
      <ConnectionHint action="This" />
    </>
  );
}
