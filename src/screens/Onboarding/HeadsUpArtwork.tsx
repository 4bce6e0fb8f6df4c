import Swords from 'lucide-react-native/icons/swords';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import CardFan from '../../components/Artwork/CardFan';
import HexMedal from '../../components/Artwork/HexMedal';
import { colors } from '../../theme/colors';

const CARD_WIDTH = 68;
const PLAYER_CARDS = [
  { rank: 'A', suit: 'spades' },
  { rank: 'A', suit: 'hearts' },
] as const;
const OPPONENT_CARDS = [null, null];

export default function HeadsUpArtwork(): ReactNode {
  return (
    <View className="items-center">
      <View className="flex-row gap-8">
        <CardFan cards={PLAYER_CARDS} cardWidth={CARD_WIDTH} />
        <CardFan cards={OPPONENT_CARDS} cardWidth={CARD_WIDTH} />
      </View>
      <View className="-mt-7">
        <HexMedal icon={Swords} color={colors.info} size={104} />
      </View>
    </View>
  );
}
