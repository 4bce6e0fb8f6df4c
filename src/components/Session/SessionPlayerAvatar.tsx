import type { ReactNode } from 'react';
import type { LeaguePlayer } from '../../store/api/generated/entries';
import type { ThemeColor } from '../../theme/themeColor';
import { toAvatar } from '../League/leaguePlayers';
import PlayerAvatar from '../Player/PlayerAvatar';

interface SessionPlayerAvatarProps {
  player: LeaguePlayer;
  size?: number;
  ringColor?: ThemeColor;
}

export default function SessionPlayerAvatar({
  player,
  ...avatarProps
}: SessionPlayerAvatarProps): ReactNode {
  return <PlayerAvatar {...toAvatar(player)} {...avatarProps} />;
}
