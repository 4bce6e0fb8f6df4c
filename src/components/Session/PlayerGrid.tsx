import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { LeaguePlayer } from '../../store/api/generated/entries';
import { colors } from '../../theme/colors';
import AppText from '../Text/AppText';
import SessionPlayerAvatar from './SessionPlayerAvatar';

interface PlayerGridProps {
  players: readonly LeaguePlayer[];
  role: 'button' | 'checkbox' | 'radio';
  selectedIds?: readonly string[];
  onPress(player: LeaguePlayer): void;
}

function PlayerTiles({
  players,
  role,
  selectedIds,
  onPress,
}: PlayerGridProps): ReactNode {
  const widthClass = useHasLargeText() ? 'w-1/2' : 'w-1/3';

  return (
    <View className="-m-1 flex-row flex-wrap">
      {players.map(player => {
        const isSelected = selectedIds?.includes(player.membershipId);
        const isGuest = player.kind === 'guest';
        return (
          <View key={player.membershipId} className={clsx('p-1', widthClass)}>
            <Pressable
              role={role}
              aria-label={
                isGuest ? `${player.displayName}, guest` : player.displayName
              }
              aria-checked={isSelected}
              onPress={() => onPress(player)}
              className={clsx(
                'grow items-center rounded-2xl border px-1.5 py-2 active:opacity-60',
                isSelected
                  ? 'border-brand bg-brand/20'
                  : 'border-divider bg-card',
              )}
            >
              <SessionPlayerAvatar player={player} />
              <AppText
                variant="caption"
                weight="semibold"
                color="foreground"
                numberOfLines={1}
                className="mt-1"
              >
                {player.displayName}
              </AppText>
              {isSelected && (
                <View className="absolute right-1 top-1 h-4 w-4 items-center justify-center rounded-full bg-brand">
                  <Check size={10} strokeWidth={4} color={colors.foreground} />
                </View>
              )}
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}

/** Several players a row, so that a whole league fits in a sheet. Guests form a group of their own. */
export default function PlayerGrid({
  players,
  ...tileProps
}: PlayerGridProps): ReactNode {
  const members = players.filter(player => player.kind !== 'guest');
  const guests = players.filter(player => player.kind === 'guest');
  if (guests.length === 0) {
    return <PlayerTiles players={members} {...tileProps} />;
  }
  const groups = [
    { title: 'Members', players: members },
    { title: 'Guests', players: guests },
  ].filter(group => group.players.length > 0);

  return (
    <View className="gap-3">
      {groups.map(group => (
        <View key={group.title} className="gap-1.5">
          <AppText variant="caption" weight="semibold">
            {group.title}
          </AppText>
          <PlayerTiles players={group.players} {...tileProps} />
        </View>
      ))}
    </View>
  );
}
