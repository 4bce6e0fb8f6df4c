import { describe, expect, it } from 'vitest';
import { listPossibleDuplicates, type AuthoredEntry } from '../../src/index.ts';
import { createEntries } from './entryFactories.ts';

type Variation = [string, Partial<AuthoredEntry>];

function createEntryPair(override: Partial<AuthoredEntry>): AuthoredEntry[] {
  return createEntries([
    { authorMembershipId: 'first', createdAt: '2027-04-08T20:00:00Z' },
    { authorMembershipId: 'second', ...override },
  ]);
}

describe('listPossibleDuplicates', () => {
  it.each<Variation>([
    ['10 minutes later', { createdAt: '2027-04-08T20:10:00Z' }],
    [
      'hours later from the offline queue',
      { createdAt: '2027-04-08T23:00:00Z', wasQueuedOffline: true },
    ],
  ])('marks both when another author logs the same entry %s', (_, override) => {
    const entries = createEntryPair(override);

    expect(listPossibleDuplicates(entries)).toEqual(entries);
  });

  it.each<Variation>([
    ['is over 10 minutes later', { createdAt: '2027-04-08T20:10:01Z' }],
    ['has the same author', { authorMembershipId: 'first' }],
    ['has another player', { membershipId: 'second' }],
    ['has another type', { type: 'rebuy' }],
    ['has another amount', { amount: 2001 }],
    ['is deleted', { deleted: true }],
  ])('marks neither when the second entry %s', (_, override) => {
    expect(listPossibleDuplicates(createEntryPair(override))).toEqual([]);
  });
});
