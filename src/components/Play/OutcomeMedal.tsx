import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Glow from '../Artwork/Glow';
import HexMedal from '../Artwork/HexMedal';

const INITIAL_SCALE = 0.4;

interface OutcomeMedalProps {
  icon: LucideIcon;
  color: string;
}

export default function OutcomeMedal({
  icon,
  color,
}: OutcomeMedalProps): ReactNode {
  const scale = useSharedValue(INITIAL_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 600, dampingRatio: 0.5 }));
  }, [scale]);

  return (
    <Animated.View style={scaleStyle}>
      <Glow color={color} opacity={0.45} style={styles.glow} />
      <HexMedal icon={icon} color={color} size={100} />
    </Animated.View>
  );
}

// The scroll view clips at its top edge, so the glow must have faded by then.
const styles = StyleSheet.create({ glow: { inset: -20 } });
