import { describe, expect, it } from 'vitest';
import { formatPlainAmount, formatMoney, formatNet } from '../../src/index.ts';
import { EUR, JPY, KWD, USD } from './currencies.ts';

describe('formatMoney', () => {
  it.each([
    [124000, '$1,240', USD],
    [8640, '$86.40', USD],
    [5, '€0.05', EUR],
    [3000, '¥3,000', JPY],
    [1240, 'KWD\u00a01.240', KWD],
  ])('formats %i as %s', (amount, expectedText, currency) => {
    expect(formatMoney(amount, currency)).toBe(expectedText);
  });
});

describe('formatNet', () => {
  it.each([
    [18500, '+$185'],
    [-6000, '−$60'],
    [0, '$0'],
    [-0, '$0'],
  ])('formats %i as %s', (net, expectedText) => {
    expect(formatNet(net, USD)).toBe(expectedText);
  });
});

describe('formatPlainAmount', () => {
  it.each([
    [1000, '10'],
    [50, '0.50'],
    [124000, '1240'],
  ])('formats %i as %s', (amount, expectedText) => {
    expect(formatPlainAmount(amount, USD)).toBe(expectedText);
  });
});
