import type { JoinedProject, Payment } from '@/types/model';
import { countDaysBetween, getMonthIndex, getYear } from './calendarDate';
import { groupBy } from './groupBy';
import { getInvoiceDate, getPaidDate, listPayments, sumAmounts } from './paymentRules';

export interface ClientEarnings {
  clientId: string;
  clientName: string;
  amountMinor: number;
  paymentCount: number;
  /** Null when none of the client's invoices was settled in the year. */
  averageDaysToPay: number | null;
}

export function listPaymentsInYear(projects: JoinedProject[], year: number): Payment[] {
  return listPayments(projects).filter((payment) => getYear(payment.receivedOn) === year);
}

/** Returns `currentYear` and every year that has a payment, latest first. */
export function listEarningYears(projects: JoinedProject[], currentYear: number): number[] {
  const paymentYears = listPayments(projects).map((payment) => getYear(payment.receivedOn));
  return [...new Set([currentYear, ...paymentYears])].sort((left, right) => right - left);
}

/** Returns twelve sums, January first. */
export function sumPaymentsByMonth(payments: Payment[]): number[] {
  return Array.from({ length: 12 }, (_, monthIndex) =>
    sumAmounts(payments.filter((payment) => getMonthIndex(payment.receivedOn) === monthIndex)),
  );
}

/** Averages the days from invoice to last payment. A prepaid invoice counts as 0 days. */
function getAverageDaysToPay(
  projects: JoinedProject[],
  year: number,
  timeZone: string,
): number | null {
  const dayCounts = projects.flatMap((project) => {
    const paidDate = getPaidDate(project);
    if (paidDate === null || getYear(paidDate) !== year) return [];
    return Math.max(0, countDaysBetween(getInvoiceDate(project, timeZone) ?? paidDate, paidDate));
  });
  if (dayCounts.length === 0) return null;
  return Math.round(dayCounts.reduce((sum, dayCount) => sum + dayCount) / dayCounts.length);
}

export function rankClientsByEarnings(
  projects: JoinedProject[],
  year: number,
  timeZone: string,
): ClientEarnings[] {
  return [...groupBy(projects, (project) => project.clientId)]
    .map(([clientId, clientProjects]) => {
      const payments = listPaymentsInYear(clientProjects, year);
      return {
        clientId,
        clientName: clientProjects[0].clientName,
        amountMinor: sumAmounts(payments),
        paymentCount: payments.length,
        averageDaysToPay: getAverageDaysToPay(clientProjects, year, timeZone),
      };
    })
    .filter((client) => client.paymentCount > 0)
    .sort(
      (left, right) =>
        right.amountMinor - left.amountMinor || (left.clientId < right.clientId ? -1 : 1),
    );
}
