export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const AMOUNT_UNITS = ['cents', 'wholeUnits'] as const;
export type AmountUnit = (typeof AMOUNT_UNITS)[number];

export interface ImportAnswers {
  dateOrder?: DateOrder;
  year?: number;
  amountUnit?: AmountUnit;
}

/** `kind` is the key of the answer. `cellText` is an example of what is ambiguous. */
export type ImportQuestion =
  | { kind: 'dateOrder'; cellText: string; readings: Record<DateOrder, string> }
  | { kind: 'year'; cellText: string }
  | {
      kind: 'amountUnit';
      cellText: string;
      readings: Record<AmountUnit, string>;
    };

/** Amounts are in minor units. Null means that the file does not say. */
export interface ResultFigures {
  net: number;
  buyInTotal: number | null;
  cashOut: number | null;
  hoursTenths: number | null;
}

export interface ParsedResult extends ResultFigures {
  rowNumber: number;
  /** Identifies a player within one file. */
  playerKey: string;
  playerName: string;
}

export interface ParsedSession {
  rowNumber: number;
  localDate: string;
  startedAt: Date | null;
  /** A player can have several, which are added up. */
  results: ParsedResult[];
}

export function sumNets(results: readonly { net: number }[]): number {
  return results.reduce((total, result) => total + result.net, 0);
}
