import { convertToWholeUnits, type Currency } from './currency.ts';

const LOCALE = 'en-US';
const MINUS_SIGN = '\u2212';

// Constructing a NumberFormat is a slow native call on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const cacheKey = JSON.stringify(options);
  const numberFormat =
    numberFormats.get(cacheKey) ?? new Intl.NumberFormat(LOCALE, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
}

function formatMinorUnits(
  amount: number,
  currency: Currency,
  options: Intl.NumberFormatOptions,
): string {
  const wholeUnits = convertToWholeUnits(Math.abs(amount), currency);
  const fractionDigitCount = Number.isInteger(wholeUnits)
    ? 0
    : currency.exponent;
  const magnitude = getNumberFormat({
    ...options,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(wholeUnits);
  return amount < 0 ? `${MINUS_SIGN}${magnitude}` : magnitude;
}

/** Formats minor units with the currency symbol: "$1,240", "$86.40". */
export function formatMoney(amount: number, currency: Currency): string {
  return formatMinorUnits(amount, currency, {
    style: 'currency',
    currency: currency.code,
  });
}

/** Formats minor units with a sign: "+$185", "−$60", "$0". */
export function formatNet(net: number, currency: Currency): string {
  // NumberFormat on iOS Hermes cannot print a plus sign.
  const plusSign = net > 0 ? '+' : '';
  return `${plusSign}${formatMoney(net, currency)}`;
}

/** Formats minor units without a symbol: "10", "0.50", "1,240". */
export function formatGroupedAmount(
  amount: number,
  currency: Currency,
): string {
  return formatMinorUnits(amount, currency, {});
}

/** Formats minor units without symbol or grouping: "10", "0.50", "1240". */
export function formatPlainAmount(amount: number, currency: Currency): string {
  return formatMinorUnits(amount, currency, { useGrouping: false });
}

/** Returns the prefix that `formatMoney` prints: "$", "CA$", "KWD". */
export function getCurrencySymbol(currency: Currency): string {
  return formatMoney(0, currency).replace('0', '').trim();
}
