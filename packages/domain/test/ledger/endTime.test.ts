import { describe, expect, it } from 'vitest';
import { suggestEndTime } from '../../src/index.ts';
import { createEntries } from './entryFactories.ts';

describe('suggestEndTime', () => {
  const entries = createEntries([
    { type: 'buyin', createdAt: '2027-04-08T19:00:00Z' },
    { type: 'cashout', createdAt: '2027-04-08T21:30:00Z' },
    { type: 'rebuy', createdAt: '2027-04-08T22:00:00Z' },
  ]);

  it('returns null until the last entry is over an hour old', () => {
    const now = new Date('2027-04-08T23:00:00Z');

    expect(suggestEndTime(entries, now)).toBeNull();
  });

  it('returns the time of the last cash-out after that', () => {
    const now = new Date('2027-04-08T23:00:01Z');

    expect(suggestEndTime(entries, now)).toEqual(
      new Date('2027-04-08T21:30:00Z'),
    );
  });
});
