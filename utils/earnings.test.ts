import { createJoinedProject, createPayment, TIME_ZONE } from '@/test/support/factories';
import { listEarningYears, rankClientsByEarnings, sumPaymentsByMonth } from './earnings';

function createPaidProject(
  name: string,
  invoicedOn: string,
  receivedOn: string,
  clientName = 'Harbor Bakery',
) {
  return createJoinedProject({
    name,
    clientName,
    invoicedAt: `${invoicedOn}T15:00:00.000Z`,
    payments: [{ amountMinor: 45000, receivedOn }],
  });
}

test('the years include the current one, latest first', () => {
  expect(listEarningYears([createPaidProject('A', '2025-01-01', '2025-02-01')], 2027)).toEqual([
    2027, 2025,
  ]);
});

test('payments are summed in the month in which they were received', () => {
  const payments = ['2027-01-01', '2027-01-31', '2027-12-31'].map((receivedOn) =>
    createPayment({ receivedOn, amountMinor: 100 }),
  );
  expect(sumPaymentsByMonth(payments)).toEqual([200, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100]);
});

test('clients are ranked by their income in the year', () => {
  const projects = [
    createPaidProject('A', '2027-01-01', '2027-01-02', 'Small'),
    createPaidProject('B', '2027-01-01', '2027-01-02', 'Large'),
    createPaidProject('C', '2027-01-01', '2027-01-02', 'Large'),
    createPaidProject('D', '2026-01-01', '2026-01-02', 'Former'),
  ];
  expect(rankClientsByEarnings(projects, 2027, TIME_ZONE)).toMatchObject([
    { clientName: 'Large', amountMinor: 90000, paymentCount: 2 },
    { clientName: 'Small', amountMinor: 45000, paymentCount: 1 },
  ]);
});

test('a prepaid invoice counts as 0 in the average days to pay', () => {
  const projects = [
    createPaidProject('A', '2027-01-01', '2027-01-11'),
    createPaidProject('B', '2027-01-10', '2027-01-01'),
  ];
  expect(rankClientsByEarnings(projects, 2027, TIME_ZONE)[0].averageDaysToPay).toBe(5);
});

test('a client with only a deposit has no average days to pay', () => {
  expect(
    rankClientsByEarnings([createJoinedProject({ payments: [{}] })], 2027, TIME_ZONE)[0]
      .averageDaysToPay,
  ).toBeNull();
});
