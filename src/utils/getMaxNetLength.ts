import { formatNet, type Currency } from '@homefelt/domain';

/** The character count of the longest formatted net in `rows`. A list chooses its layout by it. */
export function getMaxNetLength(
  rows: readonly { net: number }[],
  currency: Currency,
): number {
  return Math.max(0, ...rows.map(({ net }) => formatNet(net, currency).length));
}
