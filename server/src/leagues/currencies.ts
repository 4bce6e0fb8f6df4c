import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import type { CurrencyOption } from './currency.schemas.js';
import { UnknownCurrencyException } from './league.exceptions.js';

const mainCurrencyCodes = new Set<string>(
  Object.values(countries).map(country => country.currency[0]),
);

/** Each country's main currency, which leaves out ISO 4217's metals and fund codes. */
export const CURRENCY_OPTIONS: CurrencyOption[] = Object.entries(currencies)
  .filter(([code]) => mainCurrencyCodes.has(code))
  .map(([code, { name, decimals }]) => ({ code, name, exponent: decimals }))
  .sort((first, second) => first.name.localeCompare(second.name, 'en'));

export function getCurrencyOption(code: string): CurrencyOption {
  const currency = CURRENCY_OPTIONS.find(option => option.code === code);
  if (!currency) {
    throw new UnknownCurrencyException();
  }
  return currency;
}
