import type { Card } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import DealtCard from './DealtCard';
import { getCardEmphasis } from './showdown';
import type { Point } from './tableLayout';

const CARD_ROTATIONS = ['-5deg', '5deg'];
const CARD_INTERVAL_MS = 140;
/** The part of the way to the deck that folded cards slide while they fade. */
const FOLD_TRAVEL_RATIO = 0.4;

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
  const foldDistance = deckOffset.y * FOLD_TRAVEL_RATIO;
  const foldProgress = useDerivedValue(() => withTiming(isFolded ? 1 : 0));
  const foldStyle = useAnimatedStyle(() => ({
    opacity: 1 - foldProgress.value,
    transform: [{ translateY: foldDistance * foldProgress.value }],
  }));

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
            emphasis={
              cards ? getCardEmphasis(cards[index], winningCards) : 'normal'
            }
            origin={deckOffset}
            delayMs={index * CARD_INTERVAL_MS}
          />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
