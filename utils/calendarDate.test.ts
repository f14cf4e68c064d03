import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/test/support/propertyOptions';
import type { Weekday } from '@/types/model';
import {
  addDays,
  countDaysBetween,
  getLastDayOfWeek,
  getWeekday,
  isCalendarDate,
} from './calendarDate';

const dates = fc
  .integer({ min: 0, max: 20_000 })
  .map((dayCount) => addDays('2000-01-01', dayCount));

test.each([
  '2027-02-30',
  '2027-02-29',
  '2027-13-01',
  '2027-00-10',
  '2027-1-1',
  '2027-01-01T00:00',
  '',
])('"%s" is not a calendar date', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});

test('a leap day is a calendar date', () => {
  expect(isCalendarDate('2028-02-29')).toBe(true);
});

test('countDaysBetween is the inverse of addDays', () => {
  const property = fc.property(dates, fc.integer({ min: -800, max: 800 }), (date, dayCount) => {
    expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a week ends within six days, on the day before weekStartsOn', () => {
  const property = fc.property(dates, fc.integer({ min: 0, max: 6 }), (date, weekStartsOn) => {
    const lastDay = getLastDayOfWeek(date, weekStartsOn as Weekday);
    expect([0, 1, 2, 3, 4, 5, 6]).toContain(countDaysBetween(date, lastDay));
    expect(getWeekday(addDays(lastDay, 1))).toBe(weekStartsOn);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
