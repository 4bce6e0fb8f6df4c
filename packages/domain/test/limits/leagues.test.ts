import { describe, expect, it } from 'vitest';
import { isValidLeagueBuyIn } from '../../src/index.ts';

describe('isValidLeagueBuyIn', () => {
  it.each([
    { buyIn: 100, exponent: 2, isValid: true },
    { buyIn: 1_000_000, exponent: 2, isValid: true },
    { buyIn: 1, exponent: 0, isValid: true },
    { buyIn: 10_000_000, exponent: 3, isValid: true },
    { buyIn: 0, exponent: 2, isValid: false },
    { buyIn: 2050, exponent: 2, isValid: false },
    { buyIn: 10_001, exponent: 0, isValid: false },
  ])(
    'is $isValid for $buyIn minor units at exponent $exponent',
    ({ buyIn, exponent, isValid }) => {
      expect(isValidLeagueBuyIn(buyIn, exponent)).toBe(isValid);
    },
  );
});
