export interface Currency {
  /** ISO 4217 code. */
  code: string;
  /** ISO 4217 number of decimal places: JPY 0, USD 2, KWD 3. */
  exponent: number;
}

export function convertToMinorUnits(
  wholeUnits: number,
  currency: Currency,
): number {
  return wholeUnits * 10 ** currency.exponent;
}

/** The result is fractional, so it is for display only. */
export function convertToWholeUnits(
  amount: number,
  currency: Currency,
): number {
  return amount / 10 ** currency.exponent;
}
