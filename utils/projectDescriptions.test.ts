import { createCalendar, createJoinedProject, US_FORMATTERS } from '@/test/support/factories';
import { describeDueDate, describeProject } from './projectDescriptions';

test.each([
  ['2027-03-13', '2 days late'],
  ['2027-03-14', '1 day late'],
  ['2027-03-15', 'Due today'],
  ['2027-03-16', 'Due tomorrow'],
  ['2027-03-19', 'Due Friday'],
  ['2027-03-22', 'Due in 7 days'],
])('on 2027-03-15, a due date of %s reads "%s"', (dueDate, expectedText) => {
  expect(describeDueDate(dueDate, '2027-03-15')).toBe(expectedText);
});

test.each([
  [{ invoicedAt: '2026-12-19T15:00:00.000Z' }, { paymentText: 'Payment due in 6 days' }],
  [{ invoicedAt: '2026-12-13T15:00:00.000Z' }, { paymentText: 'Payment due today' }],
  [
    { invoicedAt: '2026-12-02T15:00:00.000Z' },
    { paymentText: '11 days late', invoiceText: 'Invoiced on Dec 2, 2026' },
  ],
  [
    { invoicedAt: '2027-01-02T15:00:00.000Z', payments: [{ amountMinor: 45000 }] },
    { paymentText: 'Paid on Jan 5', balanceText: null },
  ],
  [{ payments: [{ amountMinor: 5000 }] }, { balanceText: '$400.00 left' }],
  [{ payments: [{ amountMinor: 45000 }] }, { balanceText: 'Paid in advance' }],
])('a project with %j is described as %j', (overrides, expectedDescription) => {
  expect(
    describeProject(createJoinedProject(overrides), createCalendar(), US_FORMATTERS),
  ).toMatchObject(expectedDescription);
});

test('the accessibility label is one sentence that says the project is overdue', () => {
  const { accessibilityLabel } = describeProject(
    createJoinedProject({ dueDate: '2027-01-08' }),
    createCalendar(),
    US_FORMATTERS,
  );
  expect(accessibilityLabel).toBe(
    'Logo refresh, Harbor Bakery, $450.00, 4 days late, Jan 8 deadline, overdue',
  );
});
