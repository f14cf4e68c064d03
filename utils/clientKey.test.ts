import { getClientKey } from './clientKey';

test.each([
  ['École Verte', 'éCOLE  verte '],
  ['Café', 'Cafe\u0301'],
  ['Straße', 'STRASSE'],
  ['Студия', 'СТУДИЯ'],
])('"%s" and "%s" are one client', (left, right) => {
  expect(getClientKey(left)).toBe(getClientKey(right));
});

test('accents are significant', () => {
  expect(getClientKey('École')).not.toBe(getClientKey('Ecole'));
});
