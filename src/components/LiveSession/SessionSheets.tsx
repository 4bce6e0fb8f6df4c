import { memo, type ReactNode } from 'react';
import AddPlayerSheet from './AddPlayerSheet';
import BalanceSheet from './BalanceSheet';
import BuyInSheet from './BuyInSheet';
import CashOutSheet from './CashOutSheet';
import DeleteEntrySheet from './DeleteEntrySheet';
import EditEntrySheet from './EditEntrySheet';
import EndSheet from './EndSheet';
import PlayerSheet from './PlayerSheet';
import type { SessionSheetProps } from './useSheetStack';

function SessionSheets(props: SessionSheetProps): ReactNode {
  return (
    <>
      <PlayerSheet {...props} />
      <AddPlayerSheet {...props} />
      <BuyInSheet {...props} />
      <CashOutSheet {...props} />
      <EditEntrySheet {...props} />
      <DeleteEntrySheet {...props} />
      <EndSheet {...props} />
      <BalanceSheet {...props} />
    </>
  );
}

// While every sheet is closed, an entry need not re-render them.
export default memo(
  SessionSheets,
  (previousProps, nextProps) =>
    !previousProps.sheets.topSheet && !nextProps.sheets.topSheet,
);
