import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatPlainAmount, parseAmount } from '../../src/index.ts';
import { CAD, EUR, JPY, KWD, USD } from './currencies.ts';

describe('parseAmount', () => {
  it.each([
    ['20', 2000, USD],
    ['0', 0, USD],
    ['86.40', 8640, USD],
    ['86,40', 8640, USD],
    ['86.4', 8640, USD],
    ['.5', 50, USD],
    ['20.', 2000, USD],
    ['19.99', 1999, USD],
    ['$1,659.84', 165984, USD],
    ['1,240', 124000, USD],
    ['1,00,000', 10000000, USD],
    [' 20 usd ', 2000, USD],
    ['$20', 2000, CAD],
    ['1.659,84 €', 165984, EUR],
    ['1 659,84', 165984, EUR],
    ['1.000.000', 100000000, EUR],
    ['¥3,000', 3000, JPY],
    ['3000.00', 3000, JPY],
    ['1.245', 1245, KWD],
  ])('reads "%s" as %i minor units', (text, amount, currency) => {
    expect(parseAmount(text, currency)).toEqual({ isValid: true, amount });
  });

  it.each([
    ['', 'Enter an amount.', USD],
    ['.', 'Enter an amount.', USD],
    ['-5', 'Enter a number, like 20.', USD],
    ['20k', 'Enter a number, like 20.', USD],
    ['1e3', 'Enter a number, like 20.', USD],
    ['€20', 'Enter a number, like 20.', USD],
    ['1,2,3', 'Enter a number, like 20.', USD],
    ['0.125', 'Use at most 2 decimals.', USD],
    ['20.5', 'JPY amounts have no decimals.', JPY],
    ['1.240', '1.240 can be read two ways. For thousands, type 1240.', EUR],
    ['1,240', '1,240 can be read two ways. For thousands, type 1240.', KWD],
    ['99999999999999999', 'That amount is too large.', USD],
  ])('rejects "%s" with "%s"', (text, message, currency) => {
    expect(parseAmount(text, currency)).toEqual({ isValid: false, message });
  });

  it('inverts formatPlainAmount', () => {
    const roundTrip = fc.property(
      fc.integer({ min: 0, max: 10_000_000_000 }),
      fc.constantFrom(USD, JPY, KWD),
      (amount, currency) => {
        const parsed = parseAmount(
          formatPlainAmount(amount, currency),
          currency,
        );

        expect(parsed).toEqual({ isValid: true, amount });
      },
    );

    fc.assert(roundTrip, { seed: 1 });
  });
});
