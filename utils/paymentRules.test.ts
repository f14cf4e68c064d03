import { createCalendar, createJoinedProject, NOW } from '@/test/support/factories';
import { countDaysUntilPaymentDue, isLate, isPaid } from './paymentRules';

test('payments of 1,000.00 and 24.35 settle 1,024.35 exactly', () => {
  const payments = [{ amountMinor: 100000 }, { amountMinor: 2435 }];
  expect(isPaid(createJoinedProject({ invoicedAt: NOW, amountMinor: 102435, payments }))).toBe(
    true,
  );
});

test('a zero-amount invoice without a payment is unpaid', () => {
  expect(isPaid(createJoinedProject({ invoicedAt: NOW, amountMinor: 0 }))).toBe(false);
});

test('a prepaid active project is not paid', () => {
  expect(isPaid(createJoinedProject({ payments: [{ amountMinor: 45000 }] }))).toBe(false);
});

describe('an invoice of 23:30 on 2027-10-20 in America/New_York with a 30-day term', () => {
  const project = createJoinedProject({ invoicedAt: '2027-10-21T03:30:00.000Z' });

  test('is not late on 2027-11-19', () => {
    expect(isLate(project, createCalendar({ today: '2027-11-19' }))).toBe(false);
  });

  test('is 1 day late on 2027-11-20', () => {
    const calendar = createCalendar({ today: '2027-11-20' });
    expect([isLate(project, calendar), countDaysUntilPaymentDue(project, calendar)]).toEqual([
      true,
      -1,
    ]);
  });
});

test('a paid invoice is never late', () => {
  const project = createJoinedProject({
    invoicedAt: '2020-01-01T12:00:00.000Z',
    payments: [{ amountMinor: 45000 }],
  });
  expect(isLate(project, createCalendar())).toBe(false);
});
