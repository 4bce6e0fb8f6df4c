import { memo, useId, type ReactNode } from 'react';
import { Defs, G, LinearGradient, Stop } from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import type { ProfitPoint } from '../../store/api/generated/profiles';
import { calculateDomain } from './chartScale';

interface ProfitAreaProps {
  points: ProfitPoint[];
  color: string;
  width: number;
  height: number;
  padding: number;
}

function ProfitArea({ points, color, ...frame }: ProfitAreaProps): ReactNode {
  const gradientId = useId();
  const netDomain = calculateDomain(points.map(point => point.totalNet));
  // Starting from zero gives a single session a line.
  const data = [{ sessionNumber: 0, totalNet: 0 }, ...points].map(point => ({
    x: point.sessionNumber,
    y: point.totalNet,
    y0: netDomain[0],
  }));

  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={color} stopOpacity={0.35} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <VictoryArea
        {...frame}
        standalone={false}
        // The default group clips the stroke at the highest and lowest points.
        groupComponent={<G />}
        data={data}
        domain={{ y: netDomain }}
        style={{
          data: {
            fill: `url(#${gradientId})`,
            stroke: color,
            strokeWidth: 2,
            strokeLinejoin: 'round',
            strokeLinecap: 'round',
          },
        }}
      />
    </G>
  );
}

// Moving a finger over the chart redraws only the marker.
export default memo(ProfitArea);
