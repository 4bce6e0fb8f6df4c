import type { ReactNode } from 'react';
import { Line } from 'react-native-svg';
import { colors } from '../../theme/colors';

export default function ZeroLine({ y }: { y: number }): ReactNode {
  return (
    <Line
      x1={0}
      x2="100%"
      y1={y}
      y2={y}
      stroke={colors.foreground}
      strokeOpacity={0.2}
      strokeDasharray="3 4"
    />
  );
}
