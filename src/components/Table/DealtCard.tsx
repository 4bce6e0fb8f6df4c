import type { Card } from '@homefelt/domain';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import CardBack from '../Artwork/CardBack';
import FaceUpCard from './FaceUpCard';
import type { CardEmphasis } from './showdown';
import SlideIn from './SlideIn';
import type { Point } from './tableLayout';

const FLIP_DURATION_MS = 260;
/** The flip starts just before the slide ends. */
const FLIP_DELAY_MS = 160;

interface DealtCardProps {
  /** Null is face down. The card flips when it becomes known. */
  card: Card | null;
  width: number;
  emphasis: CardEmphasis;
  /** Where the slide starts, relative to the card's own position. */
  origin: Point;
  delayMs: number;
}

export default function DealtCard({
  card,
  width,
  emphasis,
  origin,
  delayMs,
}: DealtCardProps): ReactNode {
  const flipProgress = useSharedValue(0);
  const isFaceUp = card !== null;

  useEffect(() => {
    const flip = withTiming(isFaceUp ? 1 : 0, { duration: FLIP_DURATION_MS });
    flipProgress.set(withDelay(delayMs + FLIP_DELAY_MS, flip));
  }, [flipProgress, isFaceUp, delayMs]);

  const flipStyle = useAnimatedStyle(() => {
    const flipAngle = flipProgress.get() * Math.PI;
    return {
      transform: [
        // A 2D flip: on iOS, `rotateY` makes a view intersect its siblings.
        { scaleX: Math.abs(Math.cos(flipAngle)) },
        { scaleY: 1 + Math.sin(flipAngle) / 10 },
      ],
    };
  });
  const backStyle = useAnimatedStyle(() => ({
    opacity: flipProgress.get() < 0.5 ? 1 : 0,
  }));
  const faceStyle = useAnimatedStyle(() => ({
    opacity: flipProgress.get() < 0.5 ? 0 : 1,
  }));

  return (
    <SlideIn origin={origin} delayMs={delayMs}>
      <Animated.View style={flipStyle}>
        <Animated.View style={backStyle}>
          <CardBack width={width} />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, faceStyle]}>
          {isFaceUp && (
            <FaceUpCard card={card} width={width} emphasis={emphasis} />
          )}
        </Animated.View>
      </Animated.View>
    </SlideIn>
  );
}
