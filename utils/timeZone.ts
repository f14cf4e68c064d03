import type { CalendarDate, Instant } from '@/types/model';
import { toUtcDate } from './calendarDate';
import { memoize } from './memoize';

const HOUR_MS = 3_600_000;
const NUMERIC_DATE = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;

function createNumericDateFormat(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...NUMERIC_DATE, timeZone });
  } catch {
    // Hermes rejects some identifiers that a device reports, such as GMT+05:30. Without the
    // `timeZone` option, the formatter uses the device's current time zone.
    return new Intl.DateTimeFormat('en-US', NUMERIC_DATE);
  }
}

const getDateConverter = memoize((timeZone: string) => {
  const numericDateFormat = createNumericDateFormat(timeZone);
  return memoize((instant: Instant) => {
    const [month, day, year = ''] = numericDateFormat.format(new Date(instant)).split('/');
    return `${year.padStart(4, '0')}-${month}-${day}`;
  });
});

/**
 * Returns the date of `instant` in `timeZone`. It uses Intl because Hermes's Date can keep the
 * previous UTC offset after the device's time zone changes.
 */
export function toLocalDate(instant: Instant, timeZone: string): CalendarDate {
  return getDateConverter(timeZone)(instant);
}

/** Returns an instant within an hour of noon on `date` in `timeZone`. */
export function toNoonInstant(date: CalendarDate, timeZone: string): Instant {
  const utcMidnightMs = toUtcDate(date).getTime();
  // UTC offsets range from -12 to +14 hours, so these hours cover the local day in any zone.
  const hourlyInstants = Array.from({ length: 51 }, (_, index) =>
    new Date(utcMidnightMs + (index - 14) * HOUR_MS).toISOString(),
  );
  const instantsOnDate = hourlyInstants.filter(
    (instant) => toLocalDate(instant, timeZone) === date,
  );
  return instantsOnDate[12] ?? `${date}T12:00:00.000Z`;
}
