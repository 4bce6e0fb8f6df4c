import type { ReactNode } from 'react';
import { View } from 'react-native';
import BrandMark from '../Artwork/BrandMark';
import CardFan from '../Artwork/CardFan';

interface BrandHeroProps {
  cardWidth: number;
}

export default function BrandHero({ cardWidth }: BrandHeroProps): ReactNode {
  return (
    <View aria-hidden className="items-center">
      <CardFan
        cards={[
          { rank: 'A', suit: 'spades' },
          { rank: 'K', suit: 'hearts' },
        ]}
        cardWidth={cardWidth}
        spreadDegrees={26}
        overlapRatio={0.06}
      />
      <View style={{ marginTop: Math.round(-0.4 * cardWidth) }}>
        <BrandMark size={cardWidth} />
      </View>
    </View>
  );
}
