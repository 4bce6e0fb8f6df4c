import type { AuthoredEntry } from '../../src/index.ts';

/** Creates entries with consecutive revisions, in the given order. */
export function createEntries(
  overrides: Partial<AuthoredEntry>[],
): AuthoredEntry[] {
  return overrides.map((override, index) => ({
    id: `entry-${index}`,
    membershipId: 'first',
    authorMembershipId: 'first',
    type: 'buyin',
    amount: 2000,
    deleted: false,
    wasQueuedOffline: false,
    createdAt: '2027-04-08T20:00:00Z',
    createdRevision: index + 1,
    revision: index + 1,
    ...override,
  }));
}

/** Creates a buy-in and a cash-out for each of `player-0`, `player-1` and so on. */
export function createCashedOutEntries(
  players: { buyIn: number; cashOut: number }[],
): AuthoredEntry[] {
  return createEntries(
    players.flatMap(({ buyIn, cashOut }, index) => [
      { membershipId: `player-${index}`, type: 'buyin', amount: buyIn },
      { membershipId: `player-${index}`, type: 'cashout', amount: cashOut },
    ]),
  );
}
