import { type LedgerEntry, listMissingCashOuts } from '@homefelt/domain';
import { CommissionerOnlyException } from '../leagues/league.exceptions.js';
import type { SessionAccess } from './session-access.service.js';
import type { SessionRow } from './session.entity.js';
import {
  MissingCashOutException,
  SessionLockedException,
  StaleRevisionException,
} from './session.exceptions.js';

export function assertCommissioner({ isCommissioner }: SessionAccess): void {
  if (!isCommissioner) {
    throw new CommissionerOnlyException();
  }
}

export function assertSessionOpen(session: SessionRow): void {
  if (session.status !== 'open') {
    throw new SessionLockedException();
  }
}

export function assertCurrentRevision(
  session: SessionRow,
  revision: number,
): void {
  if (session.revision !== revision) {
    throw new StaleRevisionException();
  }
}

export function assertAllCashedOut(entries: LedgerEntry[]): void {
  if (listMissingCashOuts(entries).length > 0) {
    throw new MissingCashOutException();
  }
}
