// `toLocaleString` would construct a formatter on each call, which is slow on Hermes.
const decimalFormat = new Intl.NumberFormat('en-US');
const tenthsFormat = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 1,
});

/** "58%" for a `share` of 0.58. */
export function formatPercent(share: number): string {
  return `${Math.round(share * 100)}%`;
}

/** "1,021.5" */
export function formatDecimal(value: number): string {
  return decimalFormat.format(value);
}

/** "21.5 h" or "11.0 h", so that a column of hours aligns. */
export function formatHours(hours: number): string {
  return `${tenthsFormat.format(hours)} h`;
}
