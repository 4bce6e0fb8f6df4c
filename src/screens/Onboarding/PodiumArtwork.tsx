import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Card from '../../components/Layout/Card';
import PlayerAvatar from '../../components/Player/PlayerAvatar';
import AppText from '../../components/Text/AppText';
import { colors } from '../../theme/colors';

const COLUMNS = [
  { rank: 2, initial: 'T', height: 76, color: 'brandText' },
  { rank: 1, initial: 'M', height: 108, color: 'highlight' },
  { rank: 3, initial: 'P', height: 54, color: 'brandText' },
] as const;

export default function PodiumArtwork(): ReactNode {
  return (
    <View className="flex-row items-end gap-2">
      {COLUMNS.map(({ rank, initial, height, color }) => (
        <View key={rank} className="items-center gap-2">
          {rank === 1 && (
            <Crown size={28} color={colors.highlight} fill={colors.highlight} />
          )}
          <PlayerAvatar
            id={initial}
            name={initial}
            size={60}
            ringColor={color}
          />
          <Card
            variant="hero"
            isPadded={false}
            className="w-[84px] items-center justify-center"
            style={{ height }}
          >
            <AppText variant="title" color={color} allowFontScaling={false}>
              {rank}
            </AppText>
          </Card>
        </View>
      ))}
    </View>
  );
}
