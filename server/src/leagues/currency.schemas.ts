import type { Currency } from '@homefelt/domain';
import { z } from 'zod';
import type { League } from './league.entity.js';

export const currencySchema = z
  .object({ code: z.string(), exponent: z.int32() })
  .meta({ id: 'Currency' });

export const currencyOptionSchema = currencySchema
  .extend({ name: z.string() })
  .meta({ id: 'CurrencyOption' });
export type CurrencyOption = z.infer<typeof currencyOptionSchema>;

export function toCurrency({
  currencyCode,
  currencyExponent,
}: Pick<League, 'currencyCode' | 'currencyExponent'>): Currency {
  return { code: currencyCode, exponent: currencyExponent };
}
