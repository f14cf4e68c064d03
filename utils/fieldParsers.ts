import {
  MAX_CLIENT_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PAYMENT_TERM_DAYS,
  MAX_PROJECT_NAME_LENGTH,
} from '@/constants/limits';
import type { ParseResult } from '@/types/parseResult';
import { toAsciiDigits } from './decimalDigits';

function parseText(text: string, maxLength: number): ParseResult<string> {
  // SQLite's text functions treat NUL as the end of the string.
  const value = text.replaceAll('\0', '').trim();
  // `value.length` counts UTF-16 units, an upper bound on the number of code points.
  const excessLength = value.length > maxLength ? Array.from(value).length - maxLength : 0;
  return excessLength > 0
    ? { error: `Use at most ${maxLength} characters (${excessLength} too many)` }
    : { value };
}

export function parseProjectName(text: string): ParseResult<string> {
  const result = parseText(text, MAX_PROJECT_NAME_LENGTH);
  return result.value === '' ? { error: 'Name is required' } : result;
}

export function parseClientName(text: string, fieldName = 'Client'): ParseResult<string> {
  const result = parseText(text.replace(/\s+/g, ' '), MAX_CLIENT_NAME_LENGTH);
  return result.value === '' ? { error: `${fieldName} is required` } : result;
}

export function parseNotes(text: string): ParseResult<string | null> {
  const result = parseText(text, MAX_NOTES_LENGTH);
  return result.value === '' ? { value: null } : result;
}

export function parsePaymentTerm(text: string): ParseResult<number> {
  const digits = toAsciiDigits(text).trim();
  return /^\d+$/.test(digits) && Number(digits) <= MAX_PAYMENT_TERM_DAYS
    ? { value: Number(digits) }
    : { error: `Enter a number of days from 0 to ${MAX_PAYMENT_TERM_DAYS}` };
}
