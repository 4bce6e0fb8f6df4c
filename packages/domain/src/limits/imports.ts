export const MAX_IMPORT_BYTE_COUNT = 5 * 1024 * 1024;
export const MAX_IMPORT_RESULT_COUNT = 50_000;
export const MAX_IMPORT_PLAYER_COUNT = 1_000;
export const MAX_IMPORT_FILE_NAME_LENGTH = 255;
export const MIN_IMPORT_YEAR = 1970;

export const IMPORT_TOO_LARGE_MESSAGE =
  'That file is over 5 MB. Split it by year and import each part.';
export const IMPORT_WORKBOOK_MESSAGE =
  'That is a workbook, not a CSV file. Save the sheet as CSV, or paste its cells.';

const WORKBOOK_FILE_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;

/**
 * `playerNet` and `dateNet` columns hold nets, and their header is the player or the date. Several
 * `buyIn` or `cashOut` columns are added up.
 */
export const IMPORT_COLUMN_ROLES = [
  'date',
  'player',
  'net',
  'buyIn',
  'buyInCount',
  'rebuyCount',
  'cashOut',
  'hours',
  'game',
  'currency',
  'playerNet',
  'dateNet',
  'ignored',
] as const;

export type ImportColumnRole = (typeof IMPORT_COLUMN_ROLES)[number];

/** Returns the message for a file that is not worth reading, or null. */
export function getImportFileError(
  fileName: string,
  byteCount: number | null,
): string | null {
  if (WORKBOOK_FILE_NAME_PATTERN.test(fileName)) {
    return IMPORT_WORKBOOK_MESSAGE;
  }
  if (byteCount !== null && byteCount > MAX_IMPORT_BYTE_COUNT) {
    return IMPORT_TOO_LARGE_MESSAGE;
  }
  return null;
}

/** Returns the message that says what `roles` lacks, or null if a file can be read with them. */
export function getColumnRolesError(
  roles: readonly ImportColumnRole[],
): string | null {
  const hasDateHeaders = roles.includes('dateNet');
  const hasPlayerHeaders = roles.includes('playerNet');
  if (hasDateHeaders && hasPlayerHeaders) {
    return 'Use a column per player or a column per night, not both.';
  }
  if (!hasDateHeaders && !roles.includes('date')) {
    return 'Choose the column with the dates.';
  }
  if (!hasPlayerHeaders && !roles.includes('player')) {
    return 'Choose the column with the players’ names.';
  }

  const hasNets = hasDateHeaders || hasPlayerHeaders || roles.includes('net');
  const hasBuyIns = roles.includes('buyIn') || roles.includes('buyInCount');
  if (!hasNets && !(hasBuyIns && roles.includes('cashOut'))) {
    return 'Choose the net column, or the buy-in and cash-out columns.';
  }
  return null;
}
