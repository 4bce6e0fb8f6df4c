import { listActiveEntries, type LedgerEntry } from './entry.ts';
import { calculateImbalance } from './totals.ts';

export interface CashOutAdjustment<Entry extends LedgerEntry> {
  cashOut: Entry;
  adjustedAmount: number;
}

/**
 * Returns the cash-out edits that bring the imbalance to zero, largest cash-out first.
 *
 * The difference goes to `membershipId`, or without one in equal shares to every cash-out above
 * zero. Returns null when those cash-outs cannot absorb it without going below zero.
 */
export function distributeImbalance<Entry extends LedgerEntry>(
  entries: readonly Entry[],
  membershipId?: string,
): CashOutAdjustment<Entry>[] | null {
  const cashOuts = listActiveEntries(entries)
    .filter(entry => entry.type === 'cashout')
    .filter(entry =>
      membershipId ? entry.membershipId === membershipId : entry.amount > 0,
    )
    .sort((first, second) => second.amount - first.amount);

  // Smallest first, so that remainders and uncovered shares pass to the larger cash-outs.
  const adjustments: CashOutAdjustment<Entry>[] = [];
  let remainingDifference = -calculateImbalance(entries);
  for (const cashOut of cashOuts.reverse()) {
    const remainingCount = cashOuts.length - adjustments.length;
    const share = Math.trunc(remainingDifference / remainingCount);
    const adjustedAmount = Math.max(0, cashOut.amount + share);
    remainingDifference -= adjustedAmount - cashOut.amount;
    adjustments.unshift({ cashOut, adjustedAmount });
  }

  if (remainingDifference !== 0) {
    return null;
  }
  return adjustments.filter(
    ({ cashOut, adjustedAmount }) => adjustedAmount !== cashOut.amount,
  );
}
