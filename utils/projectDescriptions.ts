import { WEEKDAY_NAMES } from '@/constants/messages';
import type { CalendarDate, CalendarState, JoinedProject } from '@/types/model';
import { countDaysBetween, getWeekday } from './calendarDate';
import { isOverdue } from './deadlineRules';
import type { Formatters } from './formatters';
import {
  countDaysUntilPaymentDue,
  getBalance,
  getInvoiceDate,
  getPaidDate,
  isLate,
} from './paymentRules';
import { pluralize } from './pluralize';
import type { OutstandingTotal } from './projectTotals';

export interface ProjectDescription {
  /** "Due tomorrow", "4 days late" or "Invoiced on Dec 2". */
  scheduleText: string;
  /** "$900.00 left · 11 days late" or "Paid on Jan 4". */
  paymentText: string;
  /** All of the card's content as one sentence. */
  accessibilityLabel: string;
  isOverdue: boolean;
  isLate: boolean;
}

function joinParts(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

export function describeDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return `${pluralize(-dayCount, 'day')} late`;
  if (dayCount === 0) return 'Due today';
  if (dayCount === 1) return 'Due tomorrow';
  if (dayCount < 7) return `Due ${WEEKDAY_NAMES[getWeekday(dueDate)]}`;
  return `Due in ${dayCount} days`;
}

function describePaymentTerm(dayCount: number): string {
  if (dayCount < 0) return `${pluralize(-dayCount, 'day')} late`;
  return dayCount === 0 ? 'Payment due today' : `Payment due in ${pluralize(dayCount, 'day')}`;
}

function describeSchedule(
  project: JoinedProject,
  calendar: CalendarState,
  formatters: Formatters,
): string {
  const invoiceDate = getInvoiceDate(project, calendar.timeZone);
  if (invoiceDate) return `Invoiced on ${formatters.formatShortDate(invoiceDate, calendar.today)}`;
  return project.dueDate ? describeDueDate(project.dueDate, calendar.today) : '';
}

function describeBalance(project: JoinedProject, formatters: Formatters): string | null {
  const balanceMinor = getBalance(project);
  if (balanceMinor === project.amountMinor) return null;
  return balanceMinor === 0 ? 'Paid in advance' : `${formatters.formatAmount(balanceMinor)} left`;
}

function describePayment(
  project: JoinedProject,
  calendar: CalendarState,
  formatters: Formatters,
): string {
  const paidDate = getPaidDate(project);
  if (paidDate) return `Paid on ${formatters.formatShortDate(paidDate, calendar.today)}`;
  const dayCount = countDaysUntilPaymentDue(project, calendar);
  const termText = dayCount === null ? null : describePaymentTerm(dayCount);
  return joinParts([describeBalance(project, formatters), termText], ' · ');
}

export function describeProject(
  project: JoinedProject,
  calendar: CalendarState,
  formatters: Formatters,
): ProjectDescription {
  const scheduleText = describeSchedule(project, calendar, formatters);
  const paymentText = describePayment(project, calendar, formatters);
  const isProjectOverdue = isOverdue(project, calendar);
  const labelParts = [
    `${project.name} for ${project.clientName}`,
    formatters.formatAmount(project.amountMinor),
    project.dueDate ? `deadline ${formatters.formatLongDate(project.dueDate)}` : 'no deadline',
    isProjectOverdue ? 'overdue' : null,
    scheduleText,
    paymentText.replace(' · ', ', '),
  ];
  return {
    scheduleText,
    paymentText,
    accessibilityLabel: joinParts(labelParts, ', '),
    isOverdue: isProjectOverdue,
    isLate: isLate(project, calendar),
  };
}

export function describeOutstanding({ projectCount, lateCount }: OutstandingTotal): string {
  const lateText = lateCount > 0 ? `${lateCount} late` : null;
  return joinParts([`${pluralize(projectCount, 'invoice')} waiting`, lateText], ' · ');
}
