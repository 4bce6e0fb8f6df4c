import { describe, expect, it } from 'vitest';
import { listMissingCashOuts, listParticipants } from '../../src/index.ts';
import { createEntries } from './entryFactories.ts';

describe('listParticipants', () => {
  it('adds rebuys to the buy-in total', () => {
    const entries = createEntries([
      { type: 'buyin', amount: 2000 },
      { type: 'rebuy', amount: 1500 },
    ]);

    expect(listParticipants(entries)).toMatchObject([
      { buyInTotal: 3500, rebuyCount: 1, cashOut: null },
    ]);
  });

  it('omits a membership whose entries are all deleted', () => {
    expect(listParticipants(createEntries([{ deleted: true }]))).toEqual([]);
  });

  it.each([
    ['buyin', 'reentered'],
    ['rebuy', 'cashedOut'],
  ] as const)('reports a %s after the cash-out as %s', (type, status) => {
    const entries = createEntries([
      { type: 'buyin' },
      { type: 'cashout' },
      { type },
    ]);

    expect(listParticipants(entries)).toMatchObject([{ status }]);
  });

  it('nets the whole session once the cash-out is set again', () => {
    const entries = createEntries([
      { type: 'buyin', amount: 2000 },
      { type: 'cashout', amount: 6000, revision: 4 },
      { type: 'buyin', amount: 2000 },
    ]);

    expect(listParticipants(entries)).toMatchObject([
      { status: 'cashedOut', net: 2000 },
    ]);
  });
});

describe('listMissingCashOuts', () => {
  it('distinguishes a cash-out of zero from no cash-out', () => {
    const entries = createEntries([
      { membershipId: 'first' },
      { membershipId: 'second' },
      { membershipId: 'first', type: 'cashout', amount: 0 },
    ]);

    expect(listMissingCashOuts(entries)).toMatchObject([
      { membershipId: 'second' },
    ]);
  });
});
