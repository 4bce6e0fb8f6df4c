import type { Currency } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ImportPlayer } from '../../store/api/generated/imports';
import { formatCount } from '../../utils/formatCount';
import ListRow from '../Layout/ListRow';
import PlayerAvatar from '../Player/PlayerAvatar';
import PlayerName from '../Player/PlayerName';
import AppText from '../Text/AppText';
import NetText from '../Text/NetText';
import { listAliases } from './importLabels';
import { toMatchTarget } from './playerAssignments';

interface ImportPlayerRowProps {
  player: ImportPlayer;
  currency: Currency;
  /** When false, the net shares the name's line. */
  hasNetColumn: boolean;
  onPress(): void;
}

function describeFileNames(player: ImportPlayer): string | null {
  const { filePlayers } = player;
  const aliases = listAliases(player);
  if (filePlayers.length > 1) {
    return aliases.length > 0
      ? `Merged with “${aliases.join('”, “')}”`
      : `${filePlayers.length} players merged`;
  }
  return aliases.length > 0 ? `From “${aliases.join('”, “')}”` : null;
}

export default function ImportPlayerRow({
  player,
  currency,
  hasNetColumn,
  onPress,
}: ImportPlayerRowProps): ReactNode {
  const { avatarId, kindLabel } = toMatchTarget(player);
  const fileNames = describeFileNames(player);
  const netText = <NetText net={player.net} currency={currency} />;

  return (
    <ListRow
      left={<PlayerAvatar id={avatarId} name={player.name} />}
      title={
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <PlayerName
            name={player.name}
            isVerified={player.leaguePlayer?.verified}
          />
          {!hasNetColumn && netText}
        </View>
      }
      subtitle={
        <>
          <AppText variant="caption" numberOfLines={1}>
            <AppText
              variant="caption"
              color={player.leaguePlayer ? 'foregroundMuted' : 'info'}
            >
              {kindLabel}
            </AppText>
            {` · ${formatCount(player.sessionCount, 'session')}`}
          </AppText>
          {fileNames !== null && (
            <AppText variant="caption" color="highlight" numberOfLines={1}>
              {fileNames}
            </AppText>
          )}
        </>
      }
      right={hasNetColumn && netText}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
