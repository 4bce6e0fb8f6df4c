import { useNavigation } from '@react-navigation/native';
import type { LeaguePlayer } from '../../store/api/generated/leagues';

/** The props of a `PlayerAvatar`. */
export function toAvatar(player: LeaguePlayer): { id: string; name: string } {
  return { id: player.userId ?? player.membershipId, name: player.displayName };
}

/** The press handler of a player's name. Undefined for a guest or a deleted account. */
export function useOpenProfile({
  userId,
}: LeaguePlayer): (() => void) | undefined {
  const navigation = useNavigation();
  return userId === null
    ? undefined
    : () => navigation.navigate('PlayerProfile', { userId });
}
