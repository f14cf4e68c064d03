import type { CalendarDate } from '@/types/model';
import { getYear, toUtcDate } from './calendarDate';
import { memoize } from './memoize';

type FormatDate = (date: CalendarDate) => string;

export interface DateFormatter {
  /** "Jan 13", or "Jan 13, 2026" when `date` and `today` are in different years. */
  formatShortDate: (date: CalendarDate, today: CalendarDate) => string;
  /** "Wed, Jan 13, 2027" */
  formatFieldDate: FormatDate;
  /** "January 13, 2027" */
  formatLongDate: FormatDate;
  /** "Wednesday, January 13" */
  formatHeadingDate: FormatDate;
  /** "Jan" */
  formatShortMonth: FormatDate;
}

/** Dates are in English, like the rest of the interface, in the field order of `regionCode`. */
export function createDateFormatter(regionCode: string | null): DateFormatter {
  const locale = regionCode ? `en-${regionCode}` : 'en';

  // Each Intl formatter allocates a native object on Hermes, so it is created once, on first use.
  function createFormatFunction(options: Intl.DateTimeFormatOptions): FormatDate {
    let dateTimeFormat: Intl.DateTimeFormat | undefined;
    return memoize((date: CalendarDate) => {
      dateTimeFormat ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
      return dateTimeFormat.format(toUtcDate(date));
    });
  }

  const formatWithoutYear = createFormatFunction({ month: 'short', day: 'numeric' });
  const formatWithYear = createFormatFunction({ month: 'short', day: 'numeric', year: 'numeric' });

  return {
    formatShortDate: (date, today) =>
      getYear(date) === getYear(today) ? formatWithoutYear(date) : formatWithYear(date),
    formatFieldDate: createFormatFunction({
      weekday: 'short',
      month: 'short',
      day: 'numeric',
      year: 'numeric',
    }),
    formatLongDate: createFormatFunction({ month: 'long', day: 'numeric', year: 'numeric' }),
    formatHeadingDate: createFormatFunction({ weekday: 'long', month: 'long', day: 'numeric' }),
    formatShortMonth: createFormatFunction({ month: 'short' }),
  };
}
