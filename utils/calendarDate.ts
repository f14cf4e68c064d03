import type { CalendarDate, Weekday } from '@/types/model';

// Arithmetic uses UTC, where every day has 24 hours, so daylight-saving time has no effect.
const DAY_MS = 86_400_000;

/** Returns midnight UTC of `date`. Format it only with `timeZone: 'UTC'`. */
export function toUtcDate(date: CalendarDate): Date {
  return new Date(`${date}T00:00:00.000Z`);
}

export function isCalendarDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const utcDate = toUtcDate(text);
  // Date accepts February 30 and rolls it over to March.
  return utcDate.getUTCDate() === Number(text.slice(8));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(toUtcDate(date).getTime() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (toUtcDate(endDate).getTime() - toUtcDate(startDate).getTime()) / DAY_MS;
}

export function getWeekday(date: CalendarDate): Weekday {
  return toUtcDate(date).getUTCDay() as Weekday;
}

export function getLastDayOfWeek(date: CalendarDate, weekStartsOn: Weekday): CalendarDate {
  const daysSinceWeekStart = (getWeekday(date) - weekStartsOn + 7) % 7;
  return addDays(date, 6 - daysSinceWeekStart);
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 0 for January. */
export function getMonthIndex(date: CalendarDate): number {
  return Number(date.slice(5, 7)) - 1;
}
