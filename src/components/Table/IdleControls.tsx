import type { ReactNode } from 'react';
import BetButton from './BetButton';
import ControlPanel from './ControlPanel';

export default function IdleControls({
  status,
}: {
  status: string;
}): ReactNode {
  return (
    <ControlPanel status={status}>
      <BetButton kind="fold" label="Fold" />
      <BetButton kind="call" label="Check" />
      <BetButton kind="raise" label="Bet" />
    </ControlPanel>
  );
}
