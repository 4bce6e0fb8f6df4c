import type { HandView } from '@homefelt/domain';
import type { ReactNode } from 'react';
import ControlPanel from './ControlPanel';
import type { HandFrame } from './handFrames';
import { describeFrame } from './tableStatus';
import WinChanceBar from './WinChanceBar';

interface IdleControlsProps {
  hand: HandView;
  frame: HandFrame;
  opponentName: string;
}

/** The controls while the viewer cannot act. */
export default function IdleControls({
  hand,
  frame,
  opponentName,
}: IdleControlsProps): ReactNode {
  const isRunOut =
    frame.phase === 'closed' && Boolean(hand.result?.runOutCardCount);
  return (
    <ControlPanel
      header={
        isRunOut ? (
          <WinChanceBar
            hand={hand}
            boardCardCount={frame.boardCardCount}
            opponentName={opponentName}
          />
        ) : (
          describeFrame(hand, frame, opponentName)
        )
      }
    />
  );
}
