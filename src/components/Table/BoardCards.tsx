import { BOARD_CARD_COUNTS, type Card } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import CardSlot from '../Artwork/CardSlot';
import DealtCard from './DealtCard';
import { getCardEmphasis } from './showdown';

const FLOP_CARD_INTERVAL_MS = 90;
const DEAL_ORIGIN = { x: 0, y: -36 };

interface BoardCardsProps {
  cards: readonly Card[];
  cardWidth: number;
  winningCards: readonly Card[] | null;
}

export default function BoardCards({
  cards,
  cardWidth,
  winningCards,
}: BoardCardsProps): ReactNode {
  return (
    <View testID="board" className="flex-row gap-1.5">
      {Array.from({ length: BOARD_CARD_COUNTS.river }, (_, index) => (
        <CardSlot key={index} width={cardWidth} />
      ))}
      <View className="absolute left-0 top-0 flex-row gap-1.5">
        {cards.map((card, index) => (
          <DealtCard
            key={card}
            card={card}
            width={cardWidth}
            emphasis={getCardEmphasis(card, winningCards)}
            origin={DEAL_ORIGIN}
            delayMs={
              index < BOARD_CARD_COUNTS.flop ? index * FLOP_CARD_INTERVAL_MS : 0
            }
          />
        ))}
      </View>
    </View>
  );
}
