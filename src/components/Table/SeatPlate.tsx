import clsx from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { artworkShadows } from '../../theme/artwork';
import { formatCount, formatInteger } from '../../utils/formatCount';
import type { SeatDisplay } from './seatDisplay';
import TableAvatar from './TableAvatar';
import TableLabel from './TableLabel';
import type { TablePlayer } from './tablePlayer';
import TurnCountdown, { type TurnTimer } from './TurnCountdown';

const AVATAR_SIZE = 36;

export interface SeatPlateProps {
  player: TablePlayer;
  display: SeatDisplay;
  isActing: boolean;
  turnTimer: TurnTimer | null;
}

export default function SeatPlate({
  player,
  display,
  isActing,
  turnTimer,
}: SeatPlateProps): ReactNode {
  const { isViewer, stack, outcome } = display;
  const isHighlighted = isActing || outcome === 'won';
  const isAllIn = stack === 0 && outcome !== 'lost';
  const title = isActing && isViewer ? 'Your turn' : player.name;

  return (
    <View
      className={clsx(
        'h-12 min-w-[118px] max-w-[152px] flex-row items-center gap-2 rounded-full border bg-card pl-1.5 pr-4',
        isHighlighted ? 'border-highlight' : 'border-outlineStrong',
      )}
      style={isHighlighted && styles.highlighted}
    >
      {isActing && turnTimer ? (
        <TurnCountdown
          timer={turnTimer}
          size={AVATAR_SIZE}
          isViewer={isViewer}
        />
      ) : (
        <TableAvatar player={player} size={AVATAR_SIZE} />
      )}
      <View
        accessible
        aria-label={`${title}, ${formatCount(stack, 'chip')}`}
        className="shrink"
      >
        <TableLabel
          variant="caption"
          color={isHighlighted ? 'highlight' : 'foregroundMuted'}
        >
          {title}
        </TableLabel>
        <TableLabel weight="bold" className="-mt-0.5">
          {isAllIn ? 'All-in' : formatInteger(stack)}
        </TableLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  highlighted: { boxShadow: artworkShadows.highlight },
});
