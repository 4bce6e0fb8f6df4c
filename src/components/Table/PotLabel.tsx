import { getTotalPot, type HandView } from '@homefelt/domain';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatInteger } from '../../utils/formatCount';
import PokerChip from '../Artwork/PokerChip';
import type { HandFrame } from './handFrames';
import TableLabel from './TableLabel';
import { describeHandWinner } from './tableText';

const PILL_CLASS =
  'h-7 max-w-[248px] flex-row items-center gap-1.5 rounded-full border pl-1 pr-3.5';

interface PotLabelProps {
  hand: HandView;
  frame: HandFrame;
  opponentName: string;
}

/** The pot with the current bets, and then who won it. */
export default function PotLabel({
  hand,
  frame,
  opponentName,
}: PotLabelProps): ReactNode {
  if (hand.result === null || frame.phase !== 'decided') {
    const amount = formatInteger(getTotalPot(frame));
    return (
      <View
        accessible
        aria-label={`Pot ${amount}`}
        className={clsx(PILL_CLASS, 'border-foreground/5 bg-background/50')}
      >
        <PokerChip size={20} />
        <View className="flex-row items-baseline gap-1.5">
          <TableLabel color="foregroundMuted">Pot</TableLabel>
          <TableLabel variant="heading">{amount}</TableLabel>
        </View>
      </View>
    );
  }

  const isViewerWinner = hand.result.winnerSeatIndex === hand.seatIndex;
  const color = isViewerWinner ? 'profit' : 'foreground';
  const { subject, verb } = describeHandWinner(hand, hand.result, opponentName);
  const predicate = `${verb} ${formatInteger(hand.result.pot)}`;
  return (
    <View
      accessible
      className={clsx(
        PILL_CLASS,
        'bg-background/80',
        isViewerWinner ? 'border-profit/60' : 'border-foreground/20',
      )}
    >
      <View className="shrink-0">
        <PokerChip size={20} />
      </View>
      <TableLabel variant="heading" color={color} className="-mr-0.5 shrink">
        {subject}
      </TableLabel>
      <TableLabel variant="heading" color={color} className="shrink-0">
        {predicate}
      </TableLabel>
    </View>
  );
}
