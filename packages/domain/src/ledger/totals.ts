import { listActiveEntries, type LedgerEntry } from './entry.ts';

export interface LedgerTotals {
  /** Buy-ins and rebuys. */
  buyInTotal: number;
  cashOutTotal: number;
}

export function calculateTotals(entries: readonly LedgerEntry[]): LedgerTotals {
  const totals = { buyInTotal: 0, cashOutTotal: 0 };
  for (const entry of listActiveEntries(entries)) {
    if (entry.type === 'cashout') {
      totals.cashOutTotal += entry.amount;
    } else {
      totals.buyInTotal += entry.amount;
    }
  }
  return totals;
}

/** Cash-outs minus buy-ins, which is the sum of all nets: negative when money is missing. */
export function calculateImbalance(entries: readonly LedgerEntry[]): number {
  const { buyInTotal, cashOutTotal } = calculateTotals(entries);
  return cashOutTotal - buyInTotal;
}
