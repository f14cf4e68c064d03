import { createFormatters } from './formatters';

test('amounts follow the region when it differs from the language’s', () => {
  const { formatAmount } = createFormatters(
    { languageTag: 'en-US', regionCode: 'IN', decimalSeparator: '.' },
    'INR',
  );
  expect(formatAmount(123456789)).toBe('₹12,34,567.89');
});

test('dates are in English, in the region’s field order', () => {
  const { formatLongDate } = createFormatters(
    { languageTag: 'de-DE', regionCode: 'DE', decimalSeparator: ',' },
    'EUR',
  );
  expect(formatLongDate('2027-01-13')).toBe('13 January 2027');
});
