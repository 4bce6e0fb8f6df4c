import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateImbalance, distributeImbalance } from '../../src/index.ts';
import { createCashedOutEntries } from './entryFactories.ts';

describe('distributeImbalance', () => {
  it('splits 100 three ways as 34, 33 and 33', () => {
    const entries = createCashedOutEntries([
      { buyIn: 2100, cashOut: 2000 },
      { buyIn: 2000, cashOut: 2000 },
      { buyIn: 2000, cashOut: 2000 },
    ]);

    expect(distributeImbalance(entries)).toMatchObject([
      { adjustedAmount: 2034 },
      { adjustedAmount: 2033 },
      { adjustedAmount: 2033 },
    ]);
  });

  it('gives no share to a cash-out of zero', () => {
    const entries = createCashedOutEntries([
      { buyIn: 2000, cashOut: 0 },
      { buyIn: 2000, cashOut: 3850 },
    ]);

    expect(distributeImbalance(entries)).toMatchObject([
      { cashOut: { membershipId: 'player-1' }, adjustedAmount: 4000 },
    ]);
  });

  it('stops a small cash-out at zero and takes the rest from the others', () => {
    const entries = createCashedOutEntries([
      { buyIn: 2000, cashOut: 50 },
      { buyIn: 2000, cashOut: 4000 },
      { buyIn: 2000, cashOut: 3000 },
    ]);

    expect(distributeImbalance(entries)).toMatchObject([
      { adjustedAmount: 3500 },
      { adjustedAmount: 2500 },
      { adjustedAmount: 0 },
    ]);
  });

  it('assigns the whole difference to the given membership', () => {
    const entries = createCashedOutEntries([
      { buyIn: 2000, cashOut: 0 },
      { buyIn: 2000, cashOut: 3850 },
    ]);

    expect(distributeImbalance(entries, 'player-0')).toMatchObject([
      { cashOut: { membershipId: 'player-0' }, adjustedAmount: 150 },
    ]);
  });

  it('returns null when the given cash-out would go below zero', () => {
    const entries = createCashedOutEntries([
      { buyIn: 2000, cashOut: 100 },
      { buyIn: 2000, cashOut: 4500 },
    ]);

    expect(distributeImbalance(entries, 'player-0')).toBeNull();
  });

  it('cancels any imbalance exactly', () => {
    const amount = fc.integer({ min: 1, max: 50_000 });
    const arbitraryPlayers = fc.array(
      fc.record({ buyIn: amount, cashOut: amount }),
      { minLength: 1, maxLength: 12 },
    );
    const exactDistribution = fc.property(arbitraryPlayers, players => {
      const entries = createCashedOutEntries(players);

      for (const adjustment of distributeImbalance(entries) ?? []) {
        adjustment.cashOut.amount = adjustment.adjustedAmount;
      }

      expect(calculateImbalance(entries)).toBe(0);
    });

    fc.assert(exactDistribution, { seed: 2027, numRuns: 500 });
  });
});
