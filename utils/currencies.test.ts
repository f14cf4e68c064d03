import { searchCurrencies } from './currencies';

test.each([
  ['eur', 'EUR'],
  ['zloty', 'PLN'],
  ['japan', 'JPY'],
  ['all', 'ALL'],
])('the first result for "%s" is %s', (query, expectedCode) => {
  expect(searchCurrencies(query, 'USD')[0].code).toBe(expectedCode);
});

test('the selected currency is first, also when the ISO data lacks it', () => {
  expect(searchCurrencies('', 'ZZZ')[0].code).toBe('ZZZ');
});

test('metals and test codes are not offered', () => {
  expect(
    searchCurrencies('', 'USD').filter(({ code }) => ['XAU', 'XTS', 'XXX'].includes(code)),
  ).toEqual([]);
});
