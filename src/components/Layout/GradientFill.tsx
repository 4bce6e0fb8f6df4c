import { memo, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { resolveColor, type ThemeColor } from '../../theme/themeColor';

interface GradientFillProps {
  startColor: ThemeColor;
  endColor: ThemeColor;
}

/** Fills its parent from the top left to the bottom right, behind its siblings. */
function GradientFill({ startColor, endColor }: GradientFillProps): ReactNode {
  const gradientId = useId();
  // Yoga resolves an absolute view's percentages against its parent's content box, hence the wrapper.
  return (
    <View aria-hidden className="absolute bottom-0 left-0 right-0 top-0 -z-10">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={resolveColor(startColor)} />
            <Stop offset={0.85} stopColor={resolveColor(endColor)} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export default memo(GradientFill);
