import type { ReactNode } from 'react';
import { View } from 'react-native';
import CardBack from './CardBack';
import PlayingCard, { type CardFace } from './PlayingCard';

interface CardFanProps {
  /** From left to right. `null` is a face-down card. */
  cards: readonly (CardFace | null)[];
  cardWidth: number;
  /** Angle between adjacent cards. */
  spreadDegrees?: number;
  /** Fraction of `cardWidth` that adjacent cards share. */
  overlapRatio?: number;
  /** Set it to false where other artwork would cover a part of each suit symbol. */
  hasPips?: boolean;
}

const ARC_DROP_RATIO = 0.1;

export default function CardFan({
  cards,
  cardWidth,
  spreadDegrees = 22,
  overlapRatio = 0.2,
  hasPips = true,
}: CardFanProps): ReactNode {
  const overlap = cardWidth * overlapRatio;
  const centerIndex = (cards.length - 1) / 2;

  return (
    <View aria-hidden className="flex-row" style={{ paddingLeft: overlap }}>
      {cards.map((card, index) => {
        const centerOffset = index - centerIndex;
        const transform = [
          { translateY: centerOffset ** 2 * cardWidth * ARC_DROP_RATIO },
          { rotate: `${centerOffset * spreadDegrees}deg` },
        ];
        return (
          <View key={index} style={{ marginLeft: -overlap, transform }}>
            {card ? (
              <PlayingCard {...card} width={cardWidth} hasPip={hasPips} />
            ) : (
              <CardBack width={cardWidth} />
            )}
          </View>
        );
      })}
    </View>
  );
}
