import type { EntryType } from '../ledger/entry.ts';
import { convertToMinorUnits, type Currency } from '../money/currency.ts';
import { formatMoney } from '../money/formatMoney.ts';
import {
  cleanDisplayName,
  MAX_DISPLAY_NAME_LENGTH,
  toVisibleName,
} from './accounts.ts';

export const MAX_ENTRY_WHOLE_UNITS = 10_000_000;

/** Returns the message to show beside the field, or null if `amount` is valid for `type`. */
export function getEntryAmountError(
  type: EntryType,
  amount: number,
  currency: Currency,
): string | null {
  if (amount === 0 && type !== 'cashout') {
    return 'Enter an amount above zero.';
  }
  const maxAmount = convertToMinorUnits(MAX_ENTRY_WHOLE_UNITS, currency);
  if (amount > maxAmount) {
    return `One entry can be at most ${formatMoney(maxAmount, currency)}.`;
  }
  return null;
}

/** Returns the message to show beside the field, or null if `guestName` is valid. */
export function getGuestNameError(guestName: string): string | null {
  const codePointCount = [...cleanDisplayName(guestName)].length;
  if (
    toVisibleName(guestName) === '' ||
    codePointCount > MAX_DISPLAY_NAME_LENGTH
  ) {
    return `Use 1 to ${MAX_DISPLAY_NAME_LENGTH} characters.`;
  }
  return null;
}
