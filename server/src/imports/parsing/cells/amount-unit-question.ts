import { convertToWholeUnits, formatMoney } from '@homefelt/domain';
import type { ImportQuestion } from '../history.types.js';
import { parseAmountCell, type AmountFormat } from './amount-cell.js';

const CENTS_PER_UNIT = 100;

/** Returns null when the amounts cannot be cents: one has decimals, or the currency has none. */
export function findAmountUnitQuestion(
  cellTexts: string[],
  wholeUnitFormat: AmountFormat,
): ImportQuestion | null {
  const { currency } = wholeUnitFormat;
  const cells = [...new Set(cellTexts)].flatMap(cellText => {
    const parsed = parseAmountCell(cellText, wholeUnitFormat);
    return parsed.isValid ? [{ cellText, amount: parsed.amount }] : [];
  });
  const hasDecimals = cells.some(
    cell => !Number.isInteger(convertToWholeUnits(cell.amount, currency)),
  );
  const example = cells.find(cell => cell.amount > 0);
  if (!example || hasDecimals || currency.exponent === 0) {
    return null;
  }
  return {
    kind: 'amountUnit',
    cellText: example.cellText,
    readings: {
      cents: formatMoney(example.amount / CENTS_PER_UNIT, currency),
      wholeUnits: formatMoney(example.amount, currency),
    },
  };
}
