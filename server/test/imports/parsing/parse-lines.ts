import {
  parseHistory,
  type ParsedHistory,
  type ParseOptions,
} from '../../../src/imports/parsing/parse-history.js';

export function parseLines(
  lines: string[],
  options: Partial<ParseOptions> = {},
): ParsedHistory {
  return parseHistory(lines.join('\n'), {
    currency: { code: 'USD', exponent: 2 },
    leagueBuyIn: 2000,
    timeZone: 'America/Chicago',
    today: '2025-12-31',
    ...options,
  });
}

/** Returns one line per session, as in "2025-06-14 Ana 1000, Ben -1000". */
export function describeSessions({
  sessions,
}: ParsedHistory): string[] | undefined {
  return sessions?.map(({ localDate, results }) => {
    const nets = results.map(result => `${result.playerName} ${result.net}`);
    return `${localDate} ${nets.join(', ')}`;
  });
}

/** Returns one line per warning, as in "3: This row names no player, so it is skipped." */
export function describeWarnings({ warningLog }: ParsedHistory): string[] {
  return warningLog
    .listWarnings()
    .map(({ rowNumber, message }) => `${rowNumber}: ${message}`);
}
