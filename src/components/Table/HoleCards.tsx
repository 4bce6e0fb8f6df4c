import type { Card } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import DealtCard from './DealtCard';
import { getCardEmphasis, type CardEmphasis } from './showdown';
import type { Point } from './tableLayout';

const CARD_ROTATIONS = ['-5deg', '5deg'];
const CARD_INTERVAL_MS = 140;
const FOLDED_SCALE = 0.85;

interface HoleCardsProps {
  /** Null while they are face down. */
  cards: readonly Card[] | null;
  cardWidth: number;
  /** The deck's position, relative to the cards. */
  deckOffset: Point;
  isFolded: boolean;
  winningCards: readonly Card[] | null;
}

export default function HoleCards({
  cards,
  cardWidth,
  deckOffset,
  isFolded,
  winningCards,
}: HoleCardsProps): ReactNode {
  // Folded face-up cards stay, dimmed. Translucent ones would show the table's rail.
  const isHidden = isFolded && cards === null;
  const foldStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isHidden ? 0 : 1),
    transform: [{ scale: withTiming(isFolded ? FOLDED_SCALE : 1) }],
  }));

  const getEmphasis = (card: Card): CardEmphasis =>
    isFolded ? 'dimmed' : getCardEmphasis(card, winningCards);

  return (
    <Animated.View style={[styles.row, foldStyle]}>
      {CARD_ROTATIONS.map((rotate, index) => (
        <View
          key={rotate}
          className="mx-0.5"
          style={{ transform: [{ rotate }] }}
        >
          <DealtCard
            card={cards ? cards[index] : null}
            width={cardWidth}
            emphasis={cards ? getEmphasis(cards[index]) : 'normal'}
            origin={deckOffset}
            delayMs={index * CARD_INTERVAL_MS}
          />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
