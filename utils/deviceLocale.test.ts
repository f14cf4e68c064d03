import { getInitialSettings } from './deviceLocale';

const LOCALE = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
  firstWeekday: 2,
  timeZone: 'UTC',
};

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])('firstWeekday %s is weekStartsOn %d', (firstWeekday, expectedWeekday) => {
  expect(getInitialSettings({ ...LOCALE, firstWeekday }).weekStartsOn).toBe(expectedWeekday);
});

test.each([
  ['EUR', 'EUR'],
  [null, 'USD'],
  ['', 'USD'],
])('currencyCode %j is stored as %s', (currencyCode, expectedCode) => {
  expect(getInitialSettings({ ...LOCALE, currencyCode }).currencyCode).toBe(expectedCode);
});
