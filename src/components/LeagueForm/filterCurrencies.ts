import type { CurrencyOption } from '../../store/api/generated/leagues';

const COMMON_CURRENCY_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD'];
const MAX_MATCH_COUNT = 20;

/** The currencies that match `searchText`. Without one: the selected currency and the common ones. */
export function filterCurrencies(
  currencies: CurrencyOption[],
  searchText: string,
  selectedCode: string,
): CurrencyOption[] {
  const query = searchText.trim().toUpperCase();
  if (query === '') {
    const codes = [...new Set([selectedCode, ...COMMON_CURRENCY_CODES])];
    return codes.flatMap(code =>
      currencies.filter(currency => currency.code === code),
    );
  }
  return currencies
    .filter(
      ({ code, name }) =>
        code.startsWith(query) || name.toUpperCase().includes(query),
    )
    .slice(0, MAX_MATCH_COUNT);
}
