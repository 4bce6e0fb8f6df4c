import type { Card } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import FaceUpCard from '../Table/FaceUpCard';

interface CardRowProps {
  cards: readonly Card[];
  cardWidth: number;
}

export default function CardRow({ cards, cardWidth }: CardRowProps): ReactNode {
  return (
    <View className="flex-row gap-[3px]">
      {cards.map(card => (
        <FaceUpCard key={card} card={card} width={cardWidth} />
      ))}
    </View>
  );
}
