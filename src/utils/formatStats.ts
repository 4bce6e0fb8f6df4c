// `toLocaleString` would construct a formatter on each call, which is slow on Hermes.
const decimalFormat = new Intl.NumberFormat('en-US');

/** "58%" for a `share` of 0.58. */
export function formatPercent(share: number): string {
  return `${Math.round(share * 100)}%`;
}

/** "1,021.5" */
export function formatDecimal(value: number): string {
  return decimalFormat.format(value);
}

/** "21.5 h" */
export function formatHours(hours: number): string {
  return `${formatDecimal(hours)} h`;
}
