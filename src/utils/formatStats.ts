/** "58%" for a `winRate` of 0.58. */
export function formatWinRate(winRate: number): string {
  return `${Math.round(winRate * 100)}%`;
}

/** "21.5 h" */
export function formatHours(hours: number): string {
  return `${hours.toLocaleString('en-US')} h`;
}
