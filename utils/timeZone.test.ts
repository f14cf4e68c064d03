import * as fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/test/support/propertyOptions';
import { addDays, countDaysBetween } from './calendarDate';
import { toLocalDate, toNoonInstant } from './timeZone';

// Each date has a daylight-saving change in its zone. Havana and Santiago change at midnight.
const TRANSITIONS = [
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Europe/Berlin', '2027-03-28'],
  ['Europe/Berlin', '2027-10-31'],
  ['America/Havana', '2027-03-14'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Pacific/Auckland', '2027-04-04'],
];

test.each([
  ['Asia/Kolkata', '2027-05-19T19:00:00.000Z', '2027-05-20'],
  ['America/Chicago', '2027-05-21T02:00:00.000Z', '2027-05-20'],
  ['Pacific/Kiritimati', '2027-12-31T10:00:00.000Z', '2028-01-01'],
  ['Pacific/Pago_Pago', '2028-01-01T10:59:59.000Z', '2027-12-31'],
])('in %s, %s is on %s', (timeZone, instant, expectedDate) => {
  expect(toLocalDate(instant, timeZone)).toBe(expectedDate);
});

test('an identifier that Intl rejects uses the device’s time zone', () => {
  const noon = new Date(2027, 4, 20, 12).toISOString();
  expect(toLocalDate(noon, 'Unknown/Zone')).toBe('2027-05-20');
});

test('the noon instant of a date is on that date in every zone', () => {
  const zones = fc.constantFrom(
    'UTC',
    'Pacific/Kiritimati',
    'Etc/GMT+12',
    'Asia/Kathmandu',
    'America/Los_Angeles',
  );
  const property = fc.property(zones, fc.integer({ min: 0, max: 3650 }), (timeZone, dayCount) => {
    const date = addDays('2024-01-01', dayCount);
    expect(toLocalDate(toNoonInstant(date, timeZone), timeZone)).toBe(date);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('day counts between instants are exact across daylight-saving changes', () => {
  const offsets = fc.integer({ min: -3, max: 3 });
  const property = fc.property(
    fc.constantFrom(...TRANSITIONS),
    offsets,
    offsets,
    ([timeZone, date], startOffset, endOffset) => {
      const [startDate, endDate] = [startOffset, endOffset].map((offset) =>
        toLocalDate(toNoonInstant(addDays(date, offset), timeZone), timeZone),
      );
      expect(countDaysBetween(startDate, endDate)).toBe(endOffset - startOffset);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
