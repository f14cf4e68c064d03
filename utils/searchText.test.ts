import { filterBySearch } from './searchText';

function matchesSearch(query: string, ...texts: string[]) {
  return filterBySearch([texts], query, (item) => item).length === 1;
}

test.each([
  ['sonder', 'Søndergaard'],
  ['lodz', 'Łódź Print'],
  ['strasse', 'Straße 9'],
  ["o'neil", 'O’Neil'],
  ['студия', 'Студия Север'],
  ['CAFE', 'Café Zoë'],
  ['café', 'Cafe'],
  ['istanbul', 'İSTANBUL'],
  ['50%', '50% deposit'],
  ['_', 'a_b'],
  ['(', 'Logo (v2)'],
  [' nova ', 'Nova'],
])('"%s" matches "%s"', (query, text) => {
  expect(matchesSearch(query, text)).toBe(true);
});

test.each([
  ['50%', '500 flyers'],
  ['_', 'ab'],
  ['.', 'ab'],
  ['か', 'が'],
  ['कल', 'कुल'],
])('"%s" does not match "%s"', (query, text) => {
  expect(matchesSearch(query, text)).toBe(false);
});

test('the words of a query may match different texts', () => {
  expect(matchesSearch('nova logo', 'Logo refresh', 'Nova Studio')).toBe(true);
});
