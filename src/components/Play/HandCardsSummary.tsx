import { BOARD_CARD_COUNTS, type HandView } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import CardBack from '../Artwork/CardBack';
import CardSlot from '../Artwork/CardSlot';
import FaceUpCard from '../Table/FaceUpCard';
import AppText from '../Text/AppText';
import CardRow from './CardRow';

const CARDS_PER_ROW = 9;
/** The screen's margins, the card's padding and the gaps within the row. */
const RESERVED_WIDTH = 116;

function CardGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="items-center gap-1">
      <AppText variant="pill" color="foregroundSubtle">
        {label}
      </AppText>
      <View className="flex-row gap-[3px]">{children}</View>
    </View>
  );
}

/** Both players' cards and the board, in one row. */
export default function HandCardsSummary({
  hand,
}: {
  hand: HandView;
}): ReactNode {
  const { width } = useWindowDimensions();
  const cardWidth = Math.floor((width - RESERVED_WIDTH) / CARDS_PER_ROW);

  return (
    <View className="flex-row justify-between">
      <CardGroup label="You">
        <CardRow cards={hand.holeCards} cardWidth={cardWidth} />
      </CardGroup>
      <CardGroup label="Board">
        {Array.from({ length: BOARD_CARD_COUNTS.river }, (_, index) =>
          index < hand.boardCards.length ? (
            <FaceUpCard
              key={index}
              card={hand.boardCards[index]}
              width={cardWidth}
            />
          ) : (
            <CardSlot key={index} width={cardWidth} />
          ),
        )}
      </CardGroup>
      <CardGroup label="Them">
        {hand.opponentHoleCards ? (
          <CardRow cards={hand.opponentHoleCards} cardWidth={cardWidth} />
        ) : (
          <>
            <CardBack width={cardWidth} />
            <CardBack width={cardWidth} />
          </>
        )}
      </CardGroup>
    </View>
  );
}
