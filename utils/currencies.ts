import { data as isoCurrencies } from 'currency-codes';
import { filterBySearch } from './searchText';

export interface CurrencyOption {
  code: string;
  name: string;
  countries: string[];
}

// ISO 4217 also lists metals, accounting units and test codes, under the pseudo-country ZZ.
const CURRENCIES: CurrencyOption[] = isoCurrencies
  .filter(({ countries }) => !countries.some((country) => /^zz\d/i.test(country)))
  .map(({ code, currency, countries }) => ({
    code,
    name: currency,
    countries: countries.map((country) => country.replace(/ \(the\)$/i, '')),
  }));

/** Matches by code, name or country. An exact code is first, then `selectedCode`. */
export function searchCurrencies(query: string, selectedCode: string): CurrencyOption[] {
  const isSelectedCodeListed = CURRENCIES.some(({ code }) => code === selectedCode);
  const options = isSelectedCodeListed
    ? CURRENCIES
    : [{ code: selectedCode, name: selectedCode, countries: [] }, ...CURRENCIES];
  const getPriority = ({ code }: CurrencyOption): number =>
    code === query.trim().toUpperCase() ? 2 : Number(code === selectedCode);
  const matches = filterBySearch(options, query, ({ code, name, countries }) => [
    code,
    name,
    ...countries,
  ]);
  return [...matches].sort((left, right) => getPriority(right) - getPriority(left));
}
