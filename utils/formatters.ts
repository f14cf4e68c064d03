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
  // On iOS, separators follow the Region setting, which can differ from the language's region.
  const amountLocale = regionCode ? `${languageTag.split('-')[0]}-${regionCode}` : languageTag;
  return {
    ...createAmountFormatter(amountLocale, currencyCode, decimalSeparator === ',' ? ',' : '.'),
    ...createDateFormatter(regionCode),
    collator: new Intl.Collator(languageTag),
  };
}
