import { createAmountFormatter, type AmountFormatter } from './amountFormat';
import { createDateFormatter, type DateFormatter } from './dateFormat';
import type { DeviceLocale } from './deviceLocale';

export interface Formatters extends AmountFormatter, DateFormatter {
  collator: Intl.Collator;
}

export function createFormatters(
  {
    languageTag,
    regionCode,
    decimalSeparator,
  }: Pick<DeviceLocale, 'languageTag' | 'regionCode' | 'decimalSeparator'>,
  currencyCode: string,
): Formatters {
  return {
    ...createAmountFormatter(languageTag, currencyCode, decimalSeparator === ',' ? ',' : '.'),
    ...createDateFormatter(regionCode),
    collator: new Intl.Collator(languageTag),
  };
}
