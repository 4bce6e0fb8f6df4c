import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { colors } from '../../theme/colors';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/metrics';
import TableAvatar from '../Table/TableAvatar';
import type { TablePlayer } from '../Table/tablePlayer';
import AppText from '../Text/AppText';

interface ContenderProps {
  player: TablePlayer;
  isWinner?: boolean;
  canOpenProfile?: boolean;
}

/** One of the two players of a challenge or a result. */
export default function Contender({
  player,
  isWinner = false,
  canOpenProfile = true,
}: ContenderProps): ReactNode {
  const navigation = useNavigation();
  const content = (
    <>
      <View className="h-5">
        {isWinner && (
          <Crown size={22} color={colors.highlight} fill={colors.highlight} />
        )}
      </View>
      <TableAvatar player={player} size={56} />
      <AppText
        variant="caption"
        weight="semibold"
        color={isWinner ? 'highlight' : 'foregroundMuted'}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        numberOfLines={1}
      >
        {player.name}
      </AppText>
    </>
  );

  if (player.kind === 'bot' || !canOpenProfile) {
    return <View className="flex-1 items-center gap-1">{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={`${player.name}’s profile`}
      className="flex-1 items-center gap-1 active:opacity-70"
      onPress={() =>
        navigation.navigate('PlayerProfile', { userId: player.userId })
      }
    >
      {content}
    </Pressable>
  );
}
