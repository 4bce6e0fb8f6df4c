import { convertToMinorUnits, type Currency } from '../money/currency.ts';
import { formatMoney } from '../money/formatMoney.ts';
import type { EntryType } from '../ledger/entry.ts';

export const MAX_ENTRY_WHOLE_UNITS = 10_000_000;
export const MAX_INITIAL_PLAYER_COUNT = 100;
export const MAX_GUEST_NAME_LENGTH = 20;

/** Returns the message to show when `amount` is out of range for `type`, or null. */
export function validateEntryAmount(
  type: EntryType,
  amount: number,
  currency: Currency,
): string | null {
  if (amount === 0 && type !== 'cashout') {
    return 'Enter an amount above zero';
  }
  const maxAmount = convertToMinorUnits(MAX_ENTRY_WHOLE_UNITS, currency);
  if (amount > maxAmount) {
    return `One entry can be at most ${formatMoney(maxAmount, currency)}`;
  }
  return null;
}
