import { MAX_AMOUNT_MINOR } from '@/constants/limits';
import type { ParseResult } from '@/types/parseResult';
import { formatPlainAmount, type AmountNotation } from './amountFormat';
import { toAsciiDigits } from './decimalDigits';

const FRACTION_PATTERN = /([.,])(\d{0,2})$/;
// Groups of three digits (1,234,567) or Indian groups (12,34,567), with one kind of separator.
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*$/;
const INDIAN_PATTERN = /^[1-9]\d?([., ])(?:\d{2}\1)+\d{3}$/;

function removeCurrency(text: string, notation: AmountNotation): string {
  for (const affix of [notation.currencyCode, notation.currencySymbol]) {
    if (text.startsWith(affix)) return text.slice(affix.length).trim();
    if (text.endsWith(affix)) return text.slice(0, -affix.length).trim();
  }
  return text;
}

/** Reduces digits to ASCII and separators to a point, a comma or a space. */
function normalizeAmountText(text: string, notation: AmountNotation): string {
  const visibleText = text.replace(/[\u200E\u200F\u061C]/g, '').trim();
  return toAsciiDigits(removeCurrency(visibleText, notation))
    .replace(/٫/g, '.')
    .replace(/[\s'’٬]/g, ' ');
}

/** Returns true when the separator in `12.345` or `1,200` may be a decimal separator. */
function hasAmbiguousSeparator(text: string, notation: AmountNotation): boolean {
  const separator = /^\d+([.,])\d{3}$/.exec(text)?.[1];
  return separator === '.' || separator === notation.decimalSeparator;
}

function isValidIntegerPart(text: string, fractionSeparator: string | undefined): boolean {
  if (/^\d*$/.test(text)) return true;
  const groupSeparator = (THOUSANDS_PATTERN.exec(text) ?? INDIAN_PATTERN.exec(text))?.[1];
  return groupSeparator !== undefined && groupSeparator !== fractionSeparator;
}

/**
 * Parses `text` to hundredths, from its digits and without rounding. Empty text is 0. A point and
 * a comma are both accepted before the decimals, because keypads do not follow the language.
 */
export function parseAmount(text: string, notation: AmountNotation): ParseResult<number> {
  if (text.trim() === '') return { value: 0 };

  const normalizedText = normalizeAmountText(text, notation);
  const [fractionText = '', fractionSeparator, fractionDigits = ''] =
    FRACTION_PATTERN.exec(normalizedText) ?? [];
  const integerText = normalizedText.slice(0, normalizedText.length - fractionText.length);

  if (
    !/\d/.test(normalizedText) ||
    !isValidIntegerPart(integerText, fractionSeparator) ||
    hasAmbiguousSeparator(normalizedText, notation)
  ) {
    const hasExtraDecimals = /^[\d., ]*[.,]\d{3,}$/.test(normalizedText);
    const example = formatPlainAmount(120050, notation.decimalSeparator);
    return {
      error: `${hasExtraDecimals ? 'Use at most 2 decimals' : 'Enter a number'}, like ${example}`,
    };
  }

  const amountMinor = Number(integerText.replace(/\D/g, '') + fractionDigits.padEnd(2, '0'));
  if (amountMinor > MAX_AMOUNT_MINOR) {
    const maximum = notation.decimalSeparator === ',' ? '9.999.999,99' : '9,999,999.99';
    return { error: `The maximum is ${maximum}` };
  }
  return { value: amountMinor };
}
