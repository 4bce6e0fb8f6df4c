import { formatMoney, type Currency, type EntryType } from '@homefelt/domain';

export const ENTRY_TYPE_LABELS: Record<EntryType, string> = {
  buyin: 'Buy-in',
  rebuy: 'Rebuy',
  cashout: 'Cash-out',
};

const ENTRY_VERBS: Record<EntryType, string> = {
  buyin: 'bought in for',
  rebuy: 'rebought for',
  cashout: 'cashed out',
};

/** "Maya cashed out $65" */
export function describeEntry(
  playerName: string,
  { type, amount }: { type: EntryType; amount: number },
  currency: Currency,
): string {
  return `${playerName} ${ENTRY_VERBS[type]} ${formatMoney(amount, currency)}`;
}

/** "Maya’s cash-out" */
export function formatEntryName(playerName: string, type: EntryType): string {
  return `${playerName}’s ${ENTRY_TYPE_LABELS[type].toLowerCase()}`;
}

/** "$65 → $66.50". It wraps only before the arrow. */
export function formatAmountChange(
  previousAmount: number,
  amount: number,
  currency: Currency,
): string {
  return `${formatMoney(previousAmount, currency)} →\u00a0${formatMoney(amount, currency)}`;
}
