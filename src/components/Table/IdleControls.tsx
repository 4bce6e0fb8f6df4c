import type { HandView } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { useIsSlow } from '../../hooks/useIsSlow';
import ControlPanel from './ControlPanel';
import type { HandFrame } from './handFrames';
import { describeFrame } from './tableStatus';
import WinChanceBar from './WinChanceBar';

interface IdleControlsProps {
  hand: HandView;
  frame: HandFrame;
  opponentName: string;
  isSubmitting: boolean;
}

/** The controls while the viewer cannot act. */
export default function IdleControls({
  hand,
  frame,
  opponentName,
  isSubmitting,
}: IdleControlsProps): ReactNode {
  const isSubmissionSlow = useIsSlow(isSubmitting);

  const renderHeader = (): ReactNode => {
    if (isSubmissionSlow) {
      return 'Sending your move…';
    }
    if (frame.phase === 'closed' && hand.result?.runOutCardCount) {
      return (
        <WinChanceBar
          hand={hand}
          boardCardCount={frame.boardCardCount}
          opponentName={opponentName}
        />
      );
    }
    return isSubmitting ? null : describeFrame(hand, frame, opponentName);
  };

  return <ControlPanel header={renderHeader()} />;
}
