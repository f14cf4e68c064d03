import { parseClientName, parseNotes, parsePaymentTerm, parseProjectName } from './fieldParsers';

test.each([
  [parseProjectName, 80],
  [parseClientName, 60],
  [parseNotes, 1000],
])('%p accepts %d code points after trimming', (parseText, maxLength) => {
  expect(parseText(` ${'🎨'.repeat(maxLength)} `)).toEqual({ value: '🎨'.repeat(maxLength) });
});

test.each([
  [parseProjectName, 80],
  [parseClientName, 60],
  [parseNotes, 1000],
])('%p rejects more than %d code points', (parseText, maxLength) => {
  expect(parseText('a'.repeat(maxLength + 1)).error).toBe(
    `Use at most ${maxLength} characters (1 too many)`,
  );
});

test('blank notes are null', () => {
  expect(parseNotes(' \n ')).toEqual({ value: null });
});

test('a NUL character is removed', () => {
  expect(parseProjectName('Logo\0 refresh')).toEqual({ value: 'Logo refresh' });
});

test.each([
  ['0', 0],
  [' 365 ', 365],
  ['١٤', 14],
])('the payment term "%s" is %d days', (text, expectedDays) => {
  expect(parsePaymentTerm(text)).toEqual({ value: expectedDays });
});

test.each(['', '366', '-1', '1.5', 'a'])('the payment term "%s" is rejected', (text) => {
  expect(parsePaymentTerm(text).error).toBe('Enter a number of days from 0 to 365');
});
