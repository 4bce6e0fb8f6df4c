import type { Currency } from '../../src/index.ts';

export const USD: Currency = { code: 'USD', exponent: 2 };
export const CAD: Currency = { code: 'CAD', exponent: 2 };
export const EUR: Currency = { code: 'EUR', exponent: 2 };
export const JPY: Currency = { code: 'JPY', exponent: 0 };
export const KWD: Currency = { code: 'KWD', exponent: 3 };
