import { type EntryType, getEntryAmountError } from '@homefelt/domain';
import { type EntityManager, Not } from 'typeorm';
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
  PlayerNotFoundException,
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
    throw new PlayerNotFoundException();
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

/** Refuses a deletion that would leave a cash-out without a buy-in. */
export async function assertCanDelete(
  manager: EntityManager,
  { id, sessionId, membershipId }: Entry,
): Promise<void> {
  const otherEntries = await manager.findBy(Entry, {
    id: Not(id),
    sessionId,
    membershipId,
    deleted: false,
  });
  if (otherEntries.length === 1 && otherEntries[0].type === 'cashout') {
    throw new BuyInRequiredException();
  }
}
