import { memo, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { resolveColor, type ThemeColor } from '../../theme/themeColor';

// Violet is darker than the other accents, so it needs more opacity to glow as much.
const BRAND_OPACITY = 0.3;
const ACCENT_OPACITY = 0.17;

function ScreenGlow({ color }: { color: ThemeColor }): ReactNode {
  const gradientId = useId();
  const stopColor = resolveColor(color);
  const opacity = color === 'brand' ? BRAND_OPACITY : ACCENT_OPACITY;

  return (
    <View aria-hidden className="absolute left-0 right-0 top-0 h-72">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 70"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={50}
            cy={0}
            r={70}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={stopColor} stopOpacity={opacity} />
            <Stop
              offset={0.5}
              stopColor={stopColor}
              stopOpacity={opacity * 0.35}
            />
            <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={70} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export default memo(ScreenGlow);
