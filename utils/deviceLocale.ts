import { DEFAULT_PAYMENT_TERM_DAYS } from '@/constants/limits';
import type { Settings, Weekday } from '@/types/model';

/** The device's regional settings, as expo-localization reports them. */
export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: string | null;
  /** 1 is Sunday and 7 is Saturday. */
  firstWeekday: number | null;
  timeZone: string;
}

export function isCurrencyCode(text: string): boolean {
  return /^[A-Z]{3}$/.test(text);
}

export function getInitialSettings({ currencyCode, firstWeekday }: DeviceLocale): Settings {
  return {
    currencyCode: currencyCode !== null && isCurrencyCode(currencyCode) ? currencyCode : 'USD',
    weekStartsOn: firstWeekday === null ? 1 : ((firstWeekday - 1) as Weekday),
    paymentTermDays: DEFAULT_PAYMENT_TERM_DAYS,
  };
}
