import type { Currency } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { selectSessionWrites } from '../../store/ledger/sessionWrites';
import type { QueuedWrite } from '../../store/slices/writeQueueSlice';
import { useAppSelector } from '../../store/storeHooks';
import RefusedWriteNotice from '../Feedback/RefusedWriteNotice';
import { describeWrite } from './describeWrite';

interface RefusedSessionWriteProps {
  write: QueuedWrite;
  currency: Currency;
}

function RefusedSessionWrite({
  write,
  currency,
}: RefusedSessionWriteProps): ReactNode {
  const description = useAppSelector(state =>
    describeWrite(state, write, currency),
  );
  return <RefusedWriteNotice write={write} description={description} />;
}

interface RefusedWriteListProps {
  /** A session's id, or a league's id for all of its sessions. */
  scopeId: string;
  currency: Currency;
}

export default function RefusedWriteList({
  scopeId,
  currency,
}: RefusedWriteListProps): ReactNode {
  const writes = useAppSelector(state => selectSessionWrites(state, scopeId));
  return writes
    .filter(write => write.refusalMessage !== null)
    .map(write => (
      <RefusedSessionWrite key={write.id} write={write} currency={currency} />
    ));
}
