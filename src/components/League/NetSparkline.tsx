import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
} from 'react-native-svg';
import { colors } from '../../theme/colors';
import { getNetColor } from '../../theme/themeColor';
import {
  calculateDomain,
  scaleValue,
  type Interval,
} from '../Chart/chartScale';

const WIDTH = 92;
/** With less room in its row, the line wraps to the next one. */
const MIN_WIDTH = 40;
const HEIGHT = 40;
const DOT_RADIUS = 4;
const X_RANGE: Interval = [1, WIDTH - DOT_RADIUS];
const Y_RANGE: Interval = [HEIGHT - 2 * DOT_RADIUS, DOT_RADIUS];

interface NetSparklineProps {
  /** At least two running totals, oldest first. */
  nets: number[];
}

export default function NetSparkline({ nets }: NetSparklineProps): ReactNode {
  const gradientId = useId();
  const lastIndex = nets.length - 1;
  const color = colors[getNetColor(nets[lastIndex])];
  const netDomain = calculateDomain(nets);
  const points = nets.map((net, index) => ({
    x: scaleValue(index, [0, lastIndex], X_RANGE),
    y: scaleValue(net, netDomain, Y_RANGE),
  }));
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const areaPoints = `${X_RANGE[0]},${HEIGHT} ${linePoints} ${X_RANGE[1]},${HEIGHT}`;

  return (
    <View aria-hidden className="ml-auto grow" style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={color} stopOpacity={0.35} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Polygon points={areaPoints} fill={`url(#${gradientId})`} />
        <Polyline
          points={linePoints}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={points[lastIndex].x}
          cy={points[lastIndex].y}
          r={DOT_RADIUS}
          fill={color}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: MIN_WIDTH, maxWidth: WIDTH, height: HEIGHT },
});
