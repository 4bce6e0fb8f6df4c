import type { PlayerAction, SeatView } from '@homefelt/domain';
import type { ReactNode } from 'react';
import BlindLevel from './BlindLevel';
import IdleControls from './IdleControls';
import MatchTimer from './MatchTimer';
import OvertimeBanner from './OvertimeBanner';
import type { TablePlayer } from './tablePlayer';
import TableScreenLayout from './TableScreenLayout';
import { describeFrame } from './tableStatus';
import TableSurface from './TableSurface';
import TurnControls from './TurnControls';
import type { TurnTimer } from './TurnCountdown';
import { useHandPlayback } from './useHandPlayback';
import { MatchTimeOffsetContext } from './useMatchTime';
import { useTableFeedback } from './useTableFeedback';

interface HeadsUpTableProps {
  view: SeatView;
  viewer: TablePlayer;
  opponent: TablePlayer;
  /** The time source of `view.clock` minus phone time. */
  timeOffsetMs?: number;
  turnTimer?: TurnTimer | null;
  /** A `TableBanner` that replaces the overtime banner. */
  banner?: ReactNode;
  /** The viewer has acted, and `view` does not show the action yet. */
  isSubmitting?: boolean;
  /** An action cannot be sent. */
  isOffline?: boolean;
  /** Replaces the table once the current hand has played out. */
  resultView?: ReactNode;
  onAction(action: PlayerAction): void;
  onLeave(): void;
}

/** Renders a seat view and emits actions. It does not know where the match runs. */
export default function HeadsUpTable({
  view,
  viewer,
  opponent,
  timeOffsetMs = 0,
  turnTimer = null,
  banner,
  isSubmitting = false,
  isOffline = false,
  resultView,
  onAction,
  onLeave,
}: HeadsUpTableProps): ReactNode {
  const { hand, handNumber, clock } = view;
  const playback = useHandPlayback(hand, handNumber);
  const legalActions = playback.isCurrent ? hand.legalActions : null;
  const status = describeFrame(hand, playback.frame, opponent.name);

  useTableFeedback({
    status,
    isViewerTurn: legalActions !== null,
    hasViewerWonHand:
      playback.frame.phase === 'decided' &&
      hand.result?.winnerSeatIndex === hand.seatIndex,
  });

  if (resultView && playback.isIdle) {
    return resultView;
  }
  return (
    <MatchTimeOffsetContext value={timeOffsetMs}>
      <TableScreenLayout
        closeLabel="Leave match"
        onClose={onLeave}
        header={
          <>
            <BlindLevel clock={clock} handBlinds={hand} />
            <MatchTimer clock={clock} />
          </>
        }
        banner={
          banner ?? (
            <OvertimeBanner
              clock={clock}
              isOvertimeHand={view.isOvertimeHand}
            />
          )
        }
      >
        <TableSurface
          view={view}
          playback={playback}
          viewer={viewer}
          opponent={opponent}
          turnTimer={turnTimer}
        />
        {legalActions !== null ? (
          <TurnControls
            key={`${handNumber}-${hand.actions.length}`}
            view={view}
            legalActions={legalActions}
            status={status}
            isSubmitting={isSubmitting}
            isOffline={isOffline}
            onAction={onAction}
          />
        ) : (
          <IdleControls
            hand={hand}
            frame={playback.frame}
            opponentName={opponent.name}
          />
        )}
      </TableScreenLayout>
    </MatchTimeOffsetContext>
  );
}
