import { memo, type ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { artworkColors } from '../../theme/artwork';
import { colors } from '../../theme/colors';

interface PokerChipProps {
  size: number;
  color?: string;
  /** SVG elements drawn over the chip, in a 100 by 100 view box. */
  children?: ReactNode;
}

const EDGE_MARK_COUNT = 6;
const EDGE_MARK_LENGTH = 15;
const EDGE_WIDTH = 13;
const EDGE_RADIUS = 50 - EDGE_WIDTH / 2;
const EDGE_GAP_LENGTH =
  (2 * Math.PI * EDGE_RADIUS) / EDGE_MARK_COUNT - EDGE_MARK_LENGTH;

function PokerChip({
  size,
  color = colors.highlight,
  children,
}: PokerChipProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={color} />
      <Circle
        cx={50}
        cy={50}
        r={EDGE_RADIUS}
        fill="none"
        stroke={artworkColors.chipEdge}
        strokeWidth={EDGE_WIDTH}
        strokeDasharray={[EDGE_MARK_LENGTH, EDGE_GAP_LENGTH]}
      />
      <Circle
        cx={50}
        cy={50}
        r={29}
        fill={colors.background}
        fillOpacity={0.1}
        stroke={artworkColors.chipEdge}
        strokeOpacity={0.55}
        strokeWidth={2}
      />
      {children}
    </Svg>
  );
}

export default memo(PokerChip);
