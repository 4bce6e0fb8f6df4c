import type { ReactNode } from 'react';
import HexMedal from '../Artwork/HexMedal';
import PlayerAvatar from '../Player/PlayerAvatar';
import type { TablePlayer } from './tablePlayer';

interface TableAvatarProps {
  player: TablePlayer;
  size: number;
}

export default function TableAvatar({
  player,
  size,
}: TableAvatarProps): ReactNode {
  return player.kind === 'user' ? (
    <PlayerAvatar id={player.userId} name={player.name} size={size} />
  ) : (
    <HexMedal icon={player.icon} color={player.color} size={size} />
  );
}
