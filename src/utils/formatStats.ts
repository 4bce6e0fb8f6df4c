// `toLocaleString` would construct a formatter on each call, which is slow on Hermes.
const hoursFormat = new Intl.NumberFormat('en-US');

/** "58%" for a `winRate` of 0.58. */
export function formatPercent(share: number): string {
  return `${Math.round(share * 100)}%`;
}

/** "21.5 h" */
export function formatHours(hours: number): string {
  return `${hoursFormat.format(hours)} h`;
}
