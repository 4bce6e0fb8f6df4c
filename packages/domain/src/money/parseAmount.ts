import type { Currency } from './currency.ts';
import { getCurrencySymbol } from './formatMoney.ts';

/** `amount` is in minor units; `message` is shown to the user. */
export type ParsedAmount =
  { isValid: true; amount: number } | { isValid: false; message: string };

/** Each pattern captures the integer part, then the fraction. The first match applies. */
const NUMBER_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/, // 1,659.84
  /^(\d*)(?:[.,](\d*))?$/, // 86.40 and 86,40
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.659,84
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/, // 1 659,84 and 1'659.84
];

const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUP_DIGIT_COUNT = 3;

function removeCurrencyAffix(text: string, currency: Currency): string {
  const symbol = getCurrencySymbol(currency).toUpperCase();
  const narrowSymbol = symbol.replace(/[A-Z\s]/g, '');
  const affixes = [currency.code, symbol, narrowSymbol].filter(Boolean);

  for (const affix of affixes) {
    if (text.startsWith(affix)) {
      return text.slice(affix.length).trim();
    }
    if (text.endsWith(affix)) {
      return text.slice(0, -affix.length).trim();
    }
  }
  return text;
}

/**
 * One separator before three digits is either a group or a decimal separator. It is accepted only
 * in the reading that `formatMoney` prints: USD "1,240" is grouped and KWD "1.240" is decimal.
 */
function hasAmbiguousSeparator(numberText: string, exponent: number): boolean {
  const separator = SINGLE_GROUP_PATTERN.exec(numberText)?.[1];
  return separator === (exponent < GROUP_DIGIT_COUNT ? '.' : ',');
}

function rejectAmount(message: string): ParsedAmount {
  return { isValid: false, message };
}

/** Parses unsigned text into minor units by joining digits, never through floating point. */
export function parseAmount(text: string, currency: Currency): ParsedAmount {
  const { code, exponent } = currency;
  const numberText = removeCurrencyAffix(text.trim().toUpperCase(), currency);
  if (!/\d/.test(numberText)) {
    return rejectAmount('Enter an amount.');
  }
  if (hasAmbiguousSeparator(numberText, exponent)) {
    const digits = numberText.replace(/\D/g, '');
    return rejectAmount(
      `${numberText} can be read two ways. For thousands, type ${digits}.`,
    );
  }

  const match = NUMBER_PATTERNS.map(pattern => pattern.exec(numberText)).find(
    Boolean,
  );
  if (!match) {
    return rejectAmount('Enter a number, like 20.');
  }

  const [, integerPart, fractionDigits = ''] = match;
  if (/[1-9]/.test(fractionDigits.slice(exponent))) {
    return rejectAmount(
      exponent === 0
        ? `${code} amounts have no decimals.`
        : `Use at most ${exponent} decimals.`,
    );
  }

  const amount = Number(
    integerPart.replace(/\D/g, '') +
      fractionDigits.padEnd(exponent, '0').slice(0, exponent),
  );
  if (!Number.isSafeInteger(amount)) {
    return rejectAmount('That amount is too large.');
  }
  return { isValid: true, amount };
}
