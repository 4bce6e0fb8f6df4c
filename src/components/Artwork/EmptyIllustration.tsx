import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { colors } from '../../theme/colors';
import CardFan from './CardFan';
import Glow from './Glow';
import HexMedal from './HexMedal';
import PokerChip from './PokerChip';

interface EmptyIllustrationProps {
  icon: LucideIcon;
  /** Colour of the medal. */
  color?: string;
  /** Width. The height is three quarters of it. */
  size?: number;
}

// All coordinates below are in this view box.
const VIEW_BOX_WIDTH = 200;
const VIEW_BOX_HEIGHT = 150;

const SPARKLE_PATH = 'M0-6Q1-1 6 0 1 1 0 6-1 1-6 0-1-1 0-6Z';
const SPARKLES = [
  { transform: 'translate(30 36)', color: colors.highlight },
  { transform: 'translate(172 30) scale(0.7)', color: colors.brandText },
  { transform: 'translate(62 12) scale(0.5)', color: colors.foreground },
];
const CARDS = [
  { rank: 'A', suit: 'hearts' },
  { rank: 'K', suit: 'spades' },
  { rank: 'Q', suit: 'diamonds' },
] as const;
const CHIPS = [
  { left: 30, top: 94, diameter: 24, color: colors.loss },
  { left: 142, top: 100, diameter: 20, color: colors.brand },
  { left: 153, top: 88, diameter: 24, color: colors.highlight },
];

export default function EmptyIllustration({
  icon,
  color = colors.highlight,
  size = 220,
}: EmptyIllustrationProps): ReactNode {
  const scale = size / VIEW_BOX_WIDTH;

  return (
    <View
      aria-hidden
      className="items-center"
      style={{ width: size, height: VIEW_BOX_HEIGHT * scale }}
    >
      <Glow opacity={0.55} />
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Ellipse
          cx={100}
          cy={102}
          rx={94}
          ry={38}
          fill={colors.brand}
          fillOpacity={0.1}
          stroke={colors.brand}
          strokeOpacity={0.6}
        />
        <Ellipse
          cx={100}
          cy={102}
          rx={82}
          ry={30}
          fill="none"
          stroke={colors.foreground}
          strokeOpacity={0.1}
        />
        {SPARKLES.map(sparkle => (
          <Path
            key={sparkle.transform}
            d={SPARKLE_PATH}
            fill={sparkle.color}
            transform={sparkle.transform}
          />
        ))}
      </Svg>
      <View className="absolute" style={{ top: 22 * scale }}>
        <CardFan
          cards={CARDS}
          cardWidth={44 * scale}
          spreadDegrees={22}
          overlapRatio={0.45}
          hasPips={false}
        />
      </View>
      {CHIPS.map(chip => (
        <View
          key={chip.color}
          className="absolute"
          style={{
            left: Math.round(chip.left * scale),
            top: Math.round(chip.top * scale),
          }}
        >
          <PokerChip
            size={Math.round(chip.diameter * scale)}
            color={chip.color}
          />
        </View>
      ))}
      <View className="absolute" style={{ top: 52 * scale }}>
        <HexMedal icon={icon} color={color} size={76 * scale} />
      </View>
    </View>
  );
}
