import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import type { LeaguePlayer } from '../../store/api/generated/leagues';
import ListRow, { type ListRowProps } from '../Layout/ListRow';
import PlayerAvatar from '../Player/PlayerAvatar';
import PlayerName from '../Player/PlayerName';
import { toAvatar, useOpenProfile } from './leaguePlayers';

interface LeaguePlayerRowProps extends Omit<ListRowProps, 'title' | 'onPress'> {
  player: LeaguePlayer;
  hasAvatar?: boolean;
  hasPills?: boolean;
}

/** A `ListRow` with a player's avatar and name, which opens their profile. `left` precedes the avatar. */
export default function LeaguePlayerRow({
  player,
  hasAvatar = true,
  hasPills = true,
  left,
  ...rowProps
}: LeaguePlayerRowProps): ReactNode {
  const account = useAccount();
  const isViewer = player.userId === account.id;
  const openProfile = useOpenProfile(player);

  return (
    <ListRow
      left={
        (hasAvatar || left) && (
          <View className="flex-row items-center gap-2">
            {left}
            {hasAvatar && <PlayerAvatar {...toAvatar(player)} />}
          </View>
        )
      }
      title={
        <PlayerName
          name={player.displayName}
          isVerified={player.verified}
          color={isViewer && !hasPills ? 'brandText' : 'foreground'}
          isViewer={hasPills && isViewer}
          isGuest={hasPills && player.kind === 'guest'}
        />
      }
      onPress={openProfile}
      {...rowProps}
    />
  );
}
