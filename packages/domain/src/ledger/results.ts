import type { Currency } from '../money/currency.ts';
import { formatGroupedAmount } from '../money/formatMoney.ts';
import type { LedgerEntry } from './entry.ts';
import { listMissingCashOuts, listParticipants } from './participants.ts';
import { calculateImbalance } from './totals.ts';

const MS_PER_TENTH_OF_HOUR = 6 * 60 * 1000;

export interface LedgerResult {
  membershipId: string;
  buyInTotal: number;
  cashOut: number | null;
  net: number;
  isDinner: boolean;
}

export function isSessionLockable(entries: readonly LedgerEntry[]): boolean {
  return (
    calculateImbalance(entries) === 0 &&
    listMissingCashOuts(entries).length === 0
  );
}

/** "Off by 10" or "Off by 1,240.50", in either direction. */
export function formatImbalance(imbalance: number, currency: Currency): string {
  return `Off by ${formatGroupedAmount(Math.abs(imbalance), currency)}`;
}

/** Adds `isDinner`, which is true for every row tied for the highest net. */
export function markDinners<Row extends { net: number }>(
  rows: readonly Row[],
): (Row & { isDinner: boolean })[] {
  const highestNet = Math.max(...rows.map(row => row.net));
  return rows.map(row => ({ ...row, isDinner: row.net === highestNet }));
}

/** Requires `isSessionLockable(entries)`. */
export function calculateResults(
  entries: readonly LedgerEntry[],
): LedgerResult[] {
  const rows = listParticipants(entries).map(
    ({ membershipId, buyInTotal, cashOut, net }) => ({
      membershipId,
      buyInTotal,
      cashOut,
      net,
    }),
  );
  return markDinners(rows);
}

export function calculateHoursTenths(startedAt: Date, endedAt: Date): number {
  const durationMs = endedAt.getTime() - startedAt.getTime();
  return Math.round(durationMs / MS_PER_TENTH_OF_HOUR);
}
