import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import type { BadgeCode } from '../../store/api/generated/profiles';
import { colors } from '../../theme/colors';
import { resolveColor } from '../../theme/themeColor';
import Glow from '../Artwork/Glow';
import PokerChip from '../Artwork/PokerChip';
import { getBadgeArtwork } from './badgeArtwork';
import BadgeMedal from './BadgeMedal';

const START_DELAY_MS = 150;
const SPRING = { duration: 700, dampingRatio: 0.55 };

/** `x` and `y` are final offsets from the medal's centre. */
const CHIPS = [
  { x: -92, y: -34, size: 24, color: colors.brand },
  { x: -58, y: -58, size: 14, color: colors.highlight },
  { x: -108, y: 14, size: 13, color: colors.profit },
  { x: -72, y: 42, size: 19, color: colors.loss },
  { x: 66, y: -52, size: 20, color: colors.profit },
  { x: 106, y: -18, size: 14, color: colors.loss },
  { x: 84, y: 28, size: 25, color: colors.highlight },
  { x: 52, y: 58, size: 13, color: colors.info },
];

interface BurstChipProps {
  chip: (typeof CHIPS)[number];
  progress: SharedValue<number>;
}

function BurstChip({ chip, progress }: BurstChipProps): ReactNode {
  const flightStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: chip.x * progress.get() },
      { translateY: chip.y * progress.get() },
      { rotate: `${chip.x * progress.get()}deg` },
      { scale: progress.get() },
    ],
  }));
  return (
    <Animated.View style={[styles.chip, flightStyle]}>
      <PokerChip size={chip.size} color={chip.color} />
    </Animated.View>
  );
}

/** An earned medal that pops in and throws chips around itself. */
export default function BadgeBurst({ code }: { code: BadgeCode }): ReactNode {
  const progress = useSharedValue(0);
  const medalStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.4 + 0.6 * progress.get() }],
  }));

  useEffect(() => {
    progress.set(withDelay(START_DELAY_MS, withSpring(1, SPRING)));
  }, [progress]);

  return (
    <View className="h-36 w-60 items-center justify-center">
      <Glow color={resolveColor(getBadgeArtwork(code).color)} />
      {CHIPS.map(chip => (
        <BurstChip key={chip.x} chip={chip} progress={progress} />
      ))}
      <Animated.View style={medalStyle}>
        <BadgeMedal code={code} size={104} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ chip: { position: 'absolute' } });
