import {
  canDeleteEntry,
  type EntryType,
  getEntryAmountError,
} from '@homefelt/domain';
import type { EntityManager } from 'typeorm';
import { toCurrency } from '../leagues/currency.schemas.js';
import { Membership } from '../memberships/membership.entity.js';
import type { SessionAccess } from '../sessions/session-access.service.js';
import { assertSessionOpen } from '../sessions/session-assertions.js';
import { Entry } from './entry.entity.js';
import {
  AlreadyCashedOutException,
  BuyInRequiredException,
  InvalidAmountException,
  OwnEntriesOnlyException,
  PlayerNotInLeagueException,
} from './entry.exceptions.js';

export function assertWriteAccess(
  { session, viewerMembershipId, isCommissioner }: SessionAccess,
  membershipId: string,
): void {
  if (!isCommissioner && membershipId !== viewerMembershipId) {
    throw new OwnEntriesOnlyException();
  }
  assertSessionOpen(session);
}

export function assertValidAmount(
  { league }: SessionAccess,
  type: EntryType,
  amount: number,
): void {
  const message = getEntryAmountError(type, amount, toCurrency(league));
  if (message) {
    throw new InvalidAmountException(message);
  }
}

export async function assertCanBuyIn(
  manager: EntityManager,
  { league, viewerMembershipId }: SessionAccess,
  membershipId: string,
): Promise<void> {
  const isActivePlayer =
    membershipId === viewerMembershipId ||
    (await manager.existsBy(Membership, {
      id: membershipId,
      leagueId: league.id,
      status: 'active',
    }));
  if (!isActivePlayer) {
    throw new PlayerNotInLeagueException();
  }
}

/** Ignores the membership's status, so that a removed participant can be cashed out. */
export async function assertCanCashOut(
  manager: EntityManager,
  { session }: SessionAccess,
  membershipId: string,
): Promise<void> {
  const ownEntries = await manager.findBy(Entry, {
    sessionId: session.id,
    membershipId,
    deleted: false,
  });
  if (ownEntries.length === 0) {
    throw new BuyInRequiredException();
  }
  if (ownEntries.some(entry => entry.type === 'cashout')) {
    throw new AlreadyCashedOutException();
  }
}

export async function assertCanDelete(
  manager: EntityManager,
  entry: Entry,
): Promise<void> {
  const { sessionId, membershipId } = entry;
  const ownEntries = await manager.findBy(Entry, { sessionId, membershipId });
  if (!canDeleteEntry(ownEntries, entry)) {
    throw new BuyInRequiredException();
  }
}
