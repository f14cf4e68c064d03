import { createCalendar, createProjectRow, NOW } from '@/test/support/factories';
import { isDueThisWeek, isOverdue } from './deadlineRules';

test.each([
  ['yesterday', '2027-01-11', true, false],
  ['today', '2027-01-12', false, true],
  ['on the last day of the week', '2027-01-16', false, true],
  ['next week', '2027-01-17', false, false],
  ['on no date', null, false, false],
])(
  'a project due %s (%s): overdue %s, due this week %s',
  (_name, dueDate, expectedOverdue, expectedDueThisWeek) => {
    const project = createProjectRow({ dueDate });
    expect([
      isOverdue(project, createCalendar()),
      isDueThisWeek(project, createCalendar()),
    ]).toEqual([expectedOverdue, expectedDueThisWeek]);
  },
);

test.each([
  [1, false],
  [0, true],
] as const)(
  'on a Sunday with weekStartsOn %d, Monday is due this week: %s',
  (weekStartsOn, expected) => {
    const calendar = createCalendar({ today: '2027-06-13', weekStartsOn });
    expect(isDueThisWeek(createProjectRow({ dueDate: '2027-06-14' }), calendar)).toBe(expected);
  },
);

test('an invoiced project is never overdue', () => {
  expect(
    isOverdue(createProjectRow({ dueDate: '2027-01-01', invoicedAt: NOW }), createCalendar()),
  ).toBe(false);
});

test('an invoiced project is never due this week', () => {
  expect(
    isDueThisWeek(createProjectRow({ dueDate: '2027-01-13', invoicedAt: NOW }), createCalendar()),
  ).toBe(false);
});
