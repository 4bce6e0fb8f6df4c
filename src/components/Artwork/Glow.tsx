import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme/colors';

interface GlowProps {
  color?: string;
  /** Opacity at the centre. It falls to 0 at the edges. */
  opacity?: number;
  /** Absolute position and size. Without it the glow fills its parent. */
  style?: StyleProp<ViewStyle>;
}

/** Approximates a Gaussian falloff, because a linear one shows a visible edge. */
const FALLOFF_STOPS = [
  { offset: 0, opacityRatio: 1 },
  { offset: 0.25, opacityRatio: 0.8 },
  { offset: 0.5, opacityRatio: 0.42 },
  { offset: 0.75, opacityRatio: 0.12 },
  { offset: 1, opacityRatio: 0 },
];

export default function Glow({
  color = colors.brand,
  opacity = 0.35,
  style = StyleSheet.absoluteFill,
}: GlowProps): ReactNode {
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient id={gradientId}>
            {FALLOFF_STOPS.map(({ offset, opacityRatio }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity * opacityRatio}
              />
            ))}
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', pointerEvents: 'none' },
});
