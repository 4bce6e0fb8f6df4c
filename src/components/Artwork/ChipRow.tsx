import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme/colors';
import PokerChip from './PokerChip';

interface ChipRowProps {
  /** Diameter of one chip. */
  size?: number;
  /** From left to right. Each chip overlaps the previous one. */
  chipColors?: readonly string[];
}

const DEFAULT_CHIP_COLORS = [colors.loss, colors.highlight, colors.brand];
const OVERLAP_RATIO = 0.32;

function ChipRow({
  size = 44,
  chipColors = DEFAULT_CHIP_COLORS,
}: ChipRowProps): ReactNode {
  const overlap = size * OVERLAP_RATIO;

  return (
    <View aria-hidden className="flex-row" style={{ paddingLeft: overlap }}>
      {chipColors.map((color, index) => (
        <View key={index} style={{ marginLeft: -overlap }}>
          <PokerChip size={size} color={color} />
        </View>
      ))}
    </View>
  );
}

export default memo(ChipRow);
