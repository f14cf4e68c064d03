import type { CalendarDate, CalendarState, JoinedProject, Payment, Project } from '@/types/model';
import { countDaysBetween } from './calendarDate';
import { toLocalDate } from './timeZone';

interface HasAmount {
  amountMinor: number;
}

export interface ProjectAmounts extends HasAmount {
  payments: HasAmount[];
}

export function sumAmounts(items: HasAmount[]): number {
  return items.reduce((sum, item) => sum + item.amountMinor, 0);
}

export function listPayments(projects: JoinedProject[]): Payment[] {
  return projects.flatMap((project) => project.payments);
}

export function getBalance(project: ProjectAmounts): number {
  return project.amountMinor - sumAmounts(project.payments);
}

export function isPaid(project: ProjectAmounts & Pick<Project, 'status'>): boolean {
  return project.status === 'invoiced' && project.payments.length > 0 && getBalance(project) === 0;
}

export function isAwaitingPayment(project: JoinedProject): boolean {
  return project.status === 'invoiced' && !isPaid(project);
}

export function getInvoiceDate(project: Project, timeZone: string): CalendarDate | null {
  return project.invoicedAt === null ? null : toLocalDate(project.invoicedAt, timeZone);
}

/** Returns the date of the last payment, or null unless `project` is paid. */
export function getPaidDate(project: JoinedProject): CalendarDate | null {
  return isPaid(project) ? (project.payments.at(-1)?.receivedOn ?? null) : null;
}

/** Returns a negative count after the payment term, and null unless a payment is awaited. */
export function countDaysUntilPaymentDue(
  project: JoinedProject,
  calendar: CalendarState,
): number | null {
  const invoiceDate = isAwaitingPayment(project)
    ? getInvoiceDate(project, calendar.timeZone)
    : null;
  if (invoiceDate === null) return null;
  return calendar.paymentTermDays - countDaysBetween(invoiceDate, calendar.today);
}

export function isLate(project: JoinedProject, calendar: CalendarState): boolean {
  return (countDaysUntilPaymentDue(project, calendar) ?? 0) < 0;
}
