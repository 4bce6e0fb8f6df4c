import {
  convertToMinorUnits,
  MAX_ENTRY_WHOLE_UNITS,
  parseAmount,
  type Currency,
} from '@homefelt/domain';

export type DecimalSeparator = '.' | ',';

export interface AmountFormat {
  currency: Currency;
  /** Null when no cell of the file shows it. */
  decimalSeparator: DecimalSeparator | null;
  /** Whether the file counts hundredths of a currency unit. */
  isInCents: boolean;
}

/** `amount` is in minor units. `reason` completes a sentence that starts with the cell. */
export type ParsedAmountCell =
  | { isValid: true; amount: number; isRounded: boolean }
  | { isValid: false; reason: string };

/** Cells are parsed with this many decimals, then rounded to the currency's. */
const PARSE_EXPONENT = 6;
const CENTS_EXPONENT = 2;
const GROUP_DIGIT_COUNT = 3;

const BLANK_PATTERN = /^([-–—−x]|n\/?a|dnp)?$/i;
const AMOUNT_LIKE_PATTERN =
  /^(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3} )? ?[.,]?\d[\d.,'’ ]*(?:[eE][+-]?\d+)?(?:\p{Sc}|[A-Z]{3})?$/u;
/** Each captures the text before and after the sign: (60), -$60 and $-60, 60-. */
const NEGATIVE_PATTERNS = [/^(\D*)\((.*)\)$/, /^(\D*)-(.*)$/, /^(.*)-()$/];
const ACCOUNTING_ZERO_PATTERN = /^\p{Sc}$/u;
const EXPONENT_NOTATION_PATTERN = /^\d+([.,]\d+)?e[+-]?\d+$/i;
const EXCESS_DECIMALS_PATTERN = /(?<=[.,]\d{6})\d+/;
const SINGLE_GROUP_PATTERN = /^[^\d.,]*[1-9]\d{0,2}([.,])\d{3}[^\d.,]*$/;
const DECIMALS_PATTERN = /([.,])(?:\d{1,2}|\d{4,})[^\d.,]*$/;

function splitSign(cellText: string): { sign: number; magnitude: string } {
  const text = cellText
    .normalize('NFKC')
    .replace(/[−–—]/g, '-')
    .replace(/^'/, '');
  for (const pattern of NEGATIVE_PATTERNS) {
    const match = pattern.exec(text);
    if (match) {
      return { sign: -1, magnitude: match[1].trim() + match[2].trim() };
    }
  }
  return {
    sign: 1,
    magnitude: text.replace(/^(\D*)\+/, '$1').replace(/ +/g, ' '),
  };
}

export function isBlankAmount(cellText: string): boolean {
  return BLANK_PATTERN.test(cellText);
}

export function isAmountLike(cellText: string): boolean {
  return AMOUNT_LIKE_PATTERN.test(splitSign(cellText).magnitude);
}

export function isCountLike(cellText: string): boolean {
  return /^\d+$/.test(cellText);
}

export function isNegativeAmount(cellText: string): boolean {
  return isAmountLike(cellText) && splitSign(cellText).sign < 0;
}

export function isAmountTooLarge(amount: number, currency: Currency): boolean {
  return amount > convertToMinorUnits(MAX_ENTRY_WHOLE_UNITS, currency);
}

/** Finds how the file's other amounts say that a cell such as "1.500" is read. */
export function detectDecimalSeparator(
  cells: string[],
  currency: Currency,
): DecimalSeparator | null {
  const amounts = [...new Set(cells)].filter(isAmountLike);
  // Only these write 1.5 as "1.500". Elsewhere, a final zero shows a group of thousands.
  const mayPadDecimals =
    currency.exponent >= GROUP_DIGIT_COUNT ||
    amounts.every(amount => /[.,]/.test(amount));
  const separators = new Set<DecimalSeparator>();

  for (const amount of amounts) {
    const decimalSeparator = DECIMALS_PATTERN.exec(amount)?.[1];
    const groupSeparator = SINGLE_GROUP_PATTERN.exec(amount)?.[1];
    if (decimalSeparator) {
      separators.add(decimalSeparator === '.' ? '.' : ',');
    } else if (groupSeparator && !mayPadDecimals && /0\D*$/.test(amount)) {
      separators.add(groupSeparator === '.' ? ',' : '.');
    }
  }
  return separators.size === 1 ? [...separators][0] : null;
}

/** Rewrites the spellings that only spreadsheets produce. Returns null if it is ambiguous. */
function simplifyMagnitude(
  magnitude: string,
  { currency, decimalSeparator }: AmountFormat,
): string | null {
  if (ACCOUNTING_ZERO_PATTERN.test(magnitude)) {
    return '0';
  }
  if (EXPONENT_NOTATION_PATTERN.test(magnitude)) {
    return Number(magnitude.replace(',', '.')).toFixed(PARSE_EXPONENT);
  }

  const separator = SINGLE_GROUP_PATTERN.exec(magnitude)?.[1];
  if (separator === undefined) {
    return magnitude.replace(EXCESS_DECIMALS_PATTERN, '');
  }
  if (decimalSeparator === null && !parseAmount(magnitude, currency).isValid) {
    return null;
  }
  const isDecimal = decimalSeparator
    ? separator === decimalSeparator
    : currency.exponent >= GROUP_DIGIT_COUNT;
  return magnitude.replace(separator, isDecimal ? '.' : '');
}

export function parseAmountCell(
  cellText: string,
  format: AmountFormat,
): ParsedAmountCell {
  const { currency, isInCents } = format;
  const { sign, magnitude } = splitSign(cellText);
  const numberText = simplifyMagnitude(magnitude, format);
  if (numberText === null) {
    return { isValid: false, reason: 'could mean thousands or decimals' };
  }
  const parsed = parseAmount(numberText, {
    ...currency,
    exponent: PARSE_EXPONENT,
  });
  if (!parsed.isValid) {
    return { isValid: false, reason: `is not an amount in ${currency.code}` };
  }

  const unitExponent = isInCents ? CENTS_EXPONENT : 0;
  const divisor = 10 ** (PARSE_EXPONENT + unitExponent - currency.exponent);
  const amount = Math.round(parsed.amount / divisor);
  if (isAmountTooLarge(amount, currency)) {
    return { isValid: false, reason: 'is too large' };
  }
  return {
    isValid: true,
    amount: amount === 0 ? 0 : sign * amount,
    // A difference in the last parsed decimal is floating-point noise, as in 7.699999999999999.
    isRounded: Math.abs(parsed.amount - amount * divisor) > 1,
  };
}
