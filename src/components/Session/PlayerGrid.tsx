import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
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

/** Several players a row, so that a whole league fits in a sheet. */
export default function PlayerGrid({
  players,
  role,
  selectedIds,
  onPress,
}: PlayerGridProps): ReactNode {
  const widthClass = useHasLargeText() ? 'w-1/2' : 'w-1/3';

  return (
    <View className="-mx-1 -mb-1 flex-row flex-wrap gap-y-1.5">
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
                'grow items-center rounded-2xl border px-1.5 pb-2.5 pt-3.5 active:opacity-60',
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
              {isGuest && (
                <View className="absolute -top-[9px] rounded-full border border-outlineStrong bg-cardRaised px-1.5">
                  <AppText
                    variant="pill"
                    color="foregroundMuted"
                    allowFontScaling={false}
                    style={styles.guestLabel}
                  >
                    Guest
                  </AppText>
                </View>
              )}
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

const styles = StyleSheet.create({
  guestLabel: { fontSize: 11, lineHeight: 13 },
});
