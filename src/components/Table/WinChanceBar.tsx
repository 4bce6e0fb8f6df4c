import type { HandView } from '@homefelt/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import WinLossBar from '../Play/WinLossBar';
import TableLabel from './TableLabel';
import { calculateWinChance } from './winChance';

interface WinChanceBarProps {
  hand: HandView;
  boardCardCount: number;
  opponentName: string;
}

/** Each player's chance to win during an all-in run-out. */
function WinChanceBar({
  hand,
  boardCardCount,
  opponentName,
}: WinChanceBarProps): ReactNode {
  if (hand.opponentHoleCards === null) {
    return null;
  }
  const boardCards = hand.boardCards.slice(0, boardCardCount);
  const percent = Math.round(
    100 *
      calculateWinChance(hand.holeCards, hand.opponentHoleCards, boardCards),
  );

  return (
    <View
      accessible
      aria-label={`Your chance to win: ${percent}%`}
      className="gap-2"
    >
      <View className="flex-row items-baseline gap-1.5">
        <TableLabel variant="cardTitle" color="profit">
          {percent}%
        </TableLabel>
        <TableLabel variant="caption">You</TableLabel>
        <TableLabel variant="caption" className="flex-1 text-right">
          {opponentName}
        </TableLabel>
        <TableLabel variant="cardTitle" color="loss">
          {100 - percent}%
        </TableLabel>
      </View>
      <WinLossBar winCount={percent} lossCount={100 - percent} />
    </View>
  );
}

export default memo(WinChanceBar);
