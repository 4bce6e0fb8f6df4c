import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type {
  RelatedPlayer,
  Relationship,
} from '../../store/api/generated/friends';
import ActionButton from '../Button/ActionButton';
import IconButton from '../Button/IconButton';
import ListRow from '../Layout/ListRow';
import PlayerAvatar from '../Player/PlayerAvatar';
import PlayerName from '../Player/PlayerName';
import {
  useRelationshipActions,
  type RelationshipAction,
} from './useRelationshipActions';

const STATUS_TEXTS: Partial<Record<Relationship, string>> = {
  requestSent: 'Request sent',
  requestReceived: 'New request',
};

interface RowActionProps {
  action: RelationshipAction;
  playerName: string;
}

function RowAction({ action, playerName }: RowActionProps): ReactNode {
  const { icon, shortLabel, variant, isDisabled, isSubmitting, onPress } =
    action;
  const stateProps = { isDisabled, isSubmitting, onPress };
  const accessibilityLabel = `${action.label}: ${playerName}`;

  if (shortLabel === null) {
    return (
      <IconButton
        {...stateProps}
        icon={icon}
        label={accessibilityLabel}
        variant={variant}
      />
    );
  }
  return (
    <ActionButton
      {...stateProps}
      label={shortLabel}
      accessibilityLabel={accessibilityLabel}
      variant="secondary"
      size="compact"
    />
  );
}

interface RelatedPlayerRowProps {
  player: RelatedPlayer;
  /** Defaults to the state of a request, or else the player's city. */
  subtitle?: string;
}

export default function RelatedPlayerRow({
  player,
  subtitle,
}: RelatedPlayerRowProps): ReactNode {
  const navigation = useNavigation();
  const actions = useRelationshipActions(player);
  const { id, displayName, verified, cityName, relationship } = player;
  // At a large text size, the name needs the avatar's width beside the buttons.
  const hasAvatar = !useHasLargeText();

  return (
    <ListRow
      left={hasAvatar && <PlayerAvatar id={id} name={displayName} />}
      title={
        <PlayerName
          name={displayName}
          isVerified={verified}
          canWrap
          className="mr-1"
        />
      }
      subtitle={subtitle ?? STATUS_TEXTS[relationship] ?? cityName}
      onPress={() => navigation.navigate('PlayerProfile', { userId: id })}
      actions={
        actions.length > 0 &&
        actions.map(action => (
          <RowAction
            key={action.label}
            action={action}
            playerName={displayName}
          />
        ))
      }
    />
  );
}
