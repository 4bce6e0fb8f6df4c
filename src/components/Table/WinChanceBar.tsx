import type { HandView } from '@homefelt/domain';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import WinLossBar from '../Play/WinLossBar';
import TableLabel from './TableLabel';
import { useValueAfterFlip } from './useValueAfterFlip';
import { calculateWinChance, toWinPercent } from './winChance';

interface WinChanceBarProps {
  hand: HandView;
  boardCardCount: number;
  opponentName: string;
}

/** Each player's chance to win during an all-in run-out. */
export default function WinChanceBar({
  hand,
  boardCardCount,
  opponentName,
}: WinChanceBarProps): ReactNode {
  const { holeCards, opponentHoleCards, boardCards } = hand;
  const flippedCardCount = useValueAfterFlip(boardCardCount);
  const winChance = useMemo(() => {
    if (opponentHoleCards === null || flippedCardCount === null) {
      return null;
    }
    return calculateWinChance(
      holeCards,
      opponentHoleCards,
      boardCards.slice(0, flippedCardCount),
    );
  }, [holeCards, opponentHoleCards, boardCards, flippedCardCount]);

  if (winChance === null) {
    return null;
  }
  const percent = toWinPercent(winChance);

  return (
    <View
      accessible
      aria-label={`Your chance to win: ${percent}%`}
      className="gap-1.5"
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
      <TableLabel variant="caption" className="text-center">
        Chance to win
      </TableLabel>
    </View>
  );
}
