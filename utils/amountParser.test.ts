import * as fc from 'fast-check';
import { MAX_AMOUNT_MINOR } from '@/constants/limits';
import { PROPERTY_OPTIONS } from '@/test/support/propertyOptions';
import { createAmountFormatter, formatPlainAmount } from './amountFormat';
import { parseAmount } from './amountParser';

const POINT = createAmountFormatter('en-US', 'USD', '.');
const COMMA = createAmountFormatter('de-DE', 'EUR', ',');

describe.each([
  ['point', POINT],
  ['comma', COMMA],
])('with a decimal %s', (_name, notation) => {
  test.each([
    ['450', 45000],
    ['450.', 45000],
    ['.5', 50],
    ['19.99', 1999],
    ['1024.35', 102435],
    ['', 0],
    ['  ', 0],
    [' 450 ', 45000],
    ['480,50', 48050],
    ['480.50', 48050],
    ['1,200.50', 120050],
    ['1.200,50', 120050],
    ['1 200,50', 120050],
    ['1\u00A0200,50', 120050],
    ['1\u202F200,50', 120050],
    ['1’200.50', 120050],
    ['12,34,567.89', 123456789],
    ['1.200.000', 120000000],
    ['٤٥٠٫٥٠', 45050],
    ['４５０', 45000],
    ['9999999.99', 999999999],
  ])('parses "%s" as %d', (text, expectedMinor) => {
    expect(parseAmount(text, notation)).toEqual({ value: expectedMinor });
  });

  test.each([
    '-5',
    '1e3',
    'abc',
    '1.2.3',
    '.',
    '1,2,3',
    '0,200',
    '1,200,50',
    '4 50',
    '5²',
    '£450',
    '1 200,500',
  ])('rejects "%s"', (text) => {
    expect(parseAmount(text, notation).error).toMatch(/, like 1200[.,]50$/);
  });

  test('rejects 12.345 as having too many decimals', () => {
    expect(parseAmount('12.345', notation).error).toMatch(/^Use at most 2 decimals/);
  });

  test.each(['10000000', '9'.repeat(400)])('names the maximum for a larger amount', (text) => {
    expect(parseAmount(text, notation).error).toMatch(/^The maximum is 9.999.999.99$/);
  });
});

test('reads 1,200 as a thousands group where the decimal separator is a point', () => {
  expect(parseAmount('1,200', POINT)).toEqual({ value: 120000 });
});

test('rejects 1,200 where the decimal separator is a comma', () => {
  expect(parseAmount('1,200', COMMA).error).toBe('Use at most 2 decimals, like 1200,50');
});

test.each(['$450', 'USD 450', '450 USD'])('ignores the app’s own currency in "%s"', (text) => {
  expect(parseAmount(text, POINT)).toEqual({ value: 45000 });
});

describe.each([
  ['en-US', 'USD'],
  ['en-GB', 'GBP'],
  ['en-IN', 'INR'],
  ['de-DE', 'EUR'],
  ['de-CH', 'CHF'],
  ['fr-FR', 'EUR'],
  ['fr-CA', 'CAD'],
  ['es-ES', 'EUR'],
  ['es-MX', 'MXN'],
  ['pt-BR', 'BRL'],
  ['it-IT', 'EUR'],
  ['nl-NL', 'EUR'],
  ['pl-PL', 'PLN'],
  ['sv-SE', 'SEK'],
  ['da-DK', 'DKK'],
  ['ru-RU', 'RUB'],
  ['tr-TR', 'TRY'],
  ['ja-JP', 'JPY'],
  ['ar-EG', 'EGP'],
  ['bn-BD', 'BDT'],
])('round trip in %s', (languageTag, currencyCode) => {
  const decimalSeparator = (1.5).toLocaleString(languageTag).includes(',') ? ',' : '.';
  const formatter = createAmountFormatter(languageTag, currencyCode, decimalSeparator);

  test.each([
    ['the form’s text', (amountMinor: number) => formatPlainAmount(amountMinor, decimalSeparator)],
    ['the displayed text', formatter.formatAmount],
  ])('%s parses to the same amount', (_name, formatText) => {
    const property = fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }), (amountMinor) => {
      expect(parseAmount(formatText(amountMinor), formatter)).toEqual({ value: amountMinor });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test('any string yields an error or an integer within the limit', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    const { value, error } = parseAmount(text, POINT);
    expect(
      error !== undefined || (Number.isInteger(value) && value >= 0 && value <= MAX_AMOUNT_MINOR),
    ).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('an accepted string yields the number that its digits and last separator spell', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789012345.,, -e'), maxLength: 11 });
  const property = fc.property(texts, fc.constantFrom(POINT, COMMA), (text, notation) => {
    const { value } = parseAmount(text, notation);
    if (value === undefined) return;
    const trailingDigitCount = /[.,](\d*)$/.exec(text.trim())?.[1].length ?? 0;
    const decimalCount = trailingDigitCount === 3 ? 0 : trailingDigitCount;
    expect(text).not.toMatch(/[-e]/);
    expect(value).toBe(Number(text.replace(/\D/g, '')) * 10 ** (2 - decimalCount));
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 5000 });
});
