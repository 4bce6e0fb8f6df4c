import { getClockStatus, type Blinds, type MatchClock } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import TableLabel from './TableLabel';
import { describeBlindLevel, formatBlinds } from './tableText';
import { useMatchTime } from './useMatchTime';

interface BlindLevelProps {
  clock: MatchClock;
  handBlinds: Blinds;
}

export default function BlindLevel({
  clock,
  handBlinds,
}: BlindLevelProps): ReactNode {
  const clockStatus = getClockStatus(clock, useMatchTime());

  return (
    <View accessible className="flex-1 items-center">
      <TableLabel weight="bold">Blinds {formatBlinds(handBlinds)}</TableLabel>
      <TableLabel variant="caption" adjustsFontSizeToFit>
        {describeBlindLevel(clockStatus, handBlinds)}
      </TableLabel>
    </View>
  );
}
