import { getOpponentSeatIndex, type SeatView } from '@homefelt/domain';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Anchored from './Anchored';
import BoardCards from './BoardCards';
import Felt from './Felt';
import type { ChipTransfer } from './handFrames';
import MovingChips from './MovingChips';
import PotLabel from './PotLabel';
import Seat from './Seat';
import { getSeatDisplay } from './seatDisplay';
import { findWinningCards } from './showdown';
import type { Point, SeatLayout } from './tableLayout';
import type { TablePlayer } from './tablePlayer';
import type { TurnTimer } from './TurnCountdown';
import type { HandPlayback } from './useHandPlayback';
import { useSurfaceLayout } from './useSurfaceLayout';

interface TableSurfaceProps {
  view: SeatView;
  playback: HandPlayback;
  viewer: TablePlayer;
  opponent: TablePlayer;
  turnTimer: TurnTimer | null;
}

function getChipPath(
  kind: ChipTransfer['kind'],
  seat: SeatLayout,
  pot: Point,
): { from: Point; to: Point } {
  return kind === 'collect'
    ? { from: seat.bet, to: pot }
    : { from: pot, to: seat.plate };
}

export default function TableSurface({
  view,
  playback,
  viewer,
  opponent,
  turnTimer,
}: TableSurfaceProps): ReactNode {
  const { layout, handleLayout } = useSurfaceLayout();
  const { hand } = view;
  const { frame, frameIndex, isCurrent } = playback;
  const winningCards =
    frame.phase === 'decided' ? findWinningCards(hand) : null;

  const getSeatLayout = (seatIndex: number): SeatLayout =>
    seatIndex === hand.seatIndex ? layout.viewer : layout.opponent;

  const renderSeat = (seatIndex: number, player: TablePlayer): ReactNode => (
    <Seat
      player={player}
      display={getSeatDisplay(hand, frame, seatIndex)}
      isActing={isCurrent && hand.actingSeatIndex === seatIndex}
      turnTimer={turnTimer}
      layout={getSeatLayout(seatIndex)}
      deckPoint={layout.board}
      winningCards={winningCards}
    />
  );

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <Felt {...layout.felt} />
      {/* Cards and chips animate when they mount, so each hand mounts its own. */}
      <Fragment key={view.handNumber}>
        {renderSeat(getOpponentSeatIndex(hand.seatIndex), opponent)}
        <Anchored point={layout.pot}>
          <PotLabel hand={hand} frame={frame} opponentName={opponent.name} />
        </Anchored>
        <Anchored point={layout.board}>
          <BoardCards
            cards={hand.boardCards.slice(0, frame.boardCardCount)}
            cardWidth={layout.boardCardWidth}
            winningCards={winningCards}
          />
        </Anchored>
        {renderSeat(hand.seatIndex, viewer)}
        {frame.transfers.map(({ kind, seatIndex }) => (
          <MovingChips
            key={`${frameIndex}-${seatIndex}`}
            {...getChipPath(kind, getSeatLayout(seatIndex), layout.pot)}
          />
        ))}
      </Fragment>
    </View>
  );
}
