import { MAX_AMOUNT_MINOR } from '@/constants/limits';
import { createAmountFormatter } from './amountFormat';

test.each([
  ['en-US', 'USD', 75000, '$750.00'],
  ['de-DE', 'EUR', 120050, '1.200,50\u00A0€'],
  ['en-US', 'JPY', 4500000, '¥45,000'],
  ['en-US', 'JPY', 45050, '¥450.50'],
  ['en-US', 'USD', 500 * MAX_AMOUNT_MINOR, '$4,999,999,995.00'],
])('%s formats %s %d as %s', (languageTag, currencyCode, amountMinor, expectedText) => {
  expect(createAmountFormatter(languageTag, currencyCode, '.').formatAmount(amountMinor)).toBe(
    expectedText,
  );
});

test.each([
  ['en-US', 'USD', '$'],
  ['de-DE', 'EUR', '€'],
  ['da-DK', 'DKK', 'kr.'],
  ['en-US', 'KWD', 'KWD'],
])('the symbol in %s for %s is %s', (languageTag, currencyCode, expectedSymbol) => {
  expect(createAmountFormatter(languageTag, currencyCode, '.').currencySymbol).toBe(expectedSymbol);
});
