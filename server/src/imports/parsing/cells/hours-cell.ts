const MINUTES_PER_TENTH = 6;

/** Each captures hours, then minutes: "4.5" and "4,5 h", "4:30", "4h 30m", "90 min". */
const DURATION_PATTERNS = [
  /^(\d{1,3}(?:\.\d+)?) ?(?:h|hrs?|hours?)?()$/,
  /^(\d{1,3}):([0-5]\d)(?::\d\d)?$/,
  /^(\d{1,3}) ?h ?([0-5]?\d) ?(?:m|mins?)?$/,
  /^()(\d{1,4}) ?(?:m|mins?|minutes)$/,
];

/** Returns null if `cellText` is not a duration. */
export function parseHoursTenths(cellText: string): number | null {
  const text = cellText.normalize('NFKC').toLowerCase().replace(',', '.');
  for (const pattern of DURATION_PATTERNS) {
    const match = pattern.exec(text);
    if (match) {
      const [hours, minutes] = match.slice(1).map(Number);
      return Math.round(hours * 10 + minutes / MINUTES_PER_TENTH);
    }
  }
  return null;
}
