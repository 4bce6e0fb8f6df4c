import type { Card } from '@homefelt/domain';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import CardBack from '../Artwork/CardBack';
import FaceUpCard from './FaceUpCard';
import type { CardEmphasis } from './showdown';
import type { Point } from './tableLayout';

const SLIDE_DURATION_MS = 260;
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

/** Reanimated skips each animation when the system asks for reduced motion. */
export default function DealtCard({
  card,
  width,
  emphasis,
  origin,
  delayMs,
}: DealtCardProps): ReactNode {
  const slideProgress = useSharedValue(0);
  const flipProgress = useSharedValue(0);
  const isFaceUp = card !== null;
  const { x: originX, y: originY } = origin;

  useEffect(() => {
    const slide = withTiming(1, {
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
    });
    slideProgress.value = withDelay(delayMs, slide);
  }, [slideProgress, delayMs]);

  useEffect(() => {
    const flip = withTiming(isFaceUp ? 1 : 0, { duration: FLIP_DURATION_MS });
    flipProgress.value = withDelay(delayMs + FLIP_DELAY_MS, flip);
  }, [flipProgress, isFaceUp, delayMs]);

  const motionStyle = useAnimatedStyle(() => {
    const flipAngle = flipProgress.value * Math.PI;
    return {
      opacity: slideProgress.value,
      transform: [
        { translateX: originX * (1 - slideProgress.value) },
        { translateY: originY * (1 - slideProgress.value) },
        // A 2D flip: on iOS, `rotateY` makes a view intersect its siblings.
        { scaleX: Math.abs(Math.cos(flipAngle)) },
        { scaleY: 1 + Math.sin(flipAngle) / 10 },
      ],
    };
  });
  const backStyle = useAnimatedStyle(() => ({
    opacity: flipProgress.value < 0.5 ? 1 : 0,
  }));
  const faceStyle = useAnimatedStyle(() => ({
    opacity: flipProgress.value < 0.5 ? 0 : 1,
  }));

  return (
    <Animated.View style={motionStyle}>
      <Animated.View style={backStyle}>
        <CardBack width={width} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, faceStyle]}>
        {isFaceUp && (
          <FaceUpCard card={card} width={width} emphasis={emphasis} />
        )}
      </Animated.View>
    </Animated.View>
  );
}
