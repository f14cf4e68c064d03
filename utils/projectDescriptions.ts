import { WEEKDAY_NAMES } from '@/constants/messages';
import type { CalendarDate, CalendarState, JoinedProject } from '@/types/model';
import { countDaysBetween, getWeekday, getYear } from './calendarDate';
import { isOverdue } from './deadlineRules';
import type { Formatters } from './formatters';
import {
  countDaysUntilPaymentDue,
  getBalance,
  getInvoiceDate,
  getPaidDate,
  isLate,
  isPaid,
} from './paymentRules';
import { pluralize } from './pluralize';
import type { OutstandingTotal } from './projectTotals';

export interface DeadlineParts {
  month: string;
  day: string;
  /** Null in the current year. */
  year: string | null;
}

/** Each text is null when it does not apply to the project. */
export interface ProjectDescription {
  /** "Due tomorrow" or "4 days late", for an active project. */
  dueText: string | null;
  /** "$900.00 left" or "Paid in advance". */
  balanceText: string | null;
  /** "Invoiced on Dec 2" */
  invoiceText: string | null;
  /** "Payment due in 6 days", "11 days late" or "Paid on Jan 4". */
  paymentText: string | null;
  deadline: DeadlineParts | null;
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

function splitDeadline(
  dueDate: CalendarDate,
  today: CalendarDate,
  formatters: Formatters,
): DeadlineParts {
  return {
    month: formatters.formatShortMonth(dueDate),
    day: String(Number(dueDate.slice(8))),
    year: getYear(dueDate) === getYear(today) ? null : String(getYear(dueDate)),
  };
}

function describePaymentTerm(dayCount: number): string {
  if (dayCount < 0) return `${pluralize(-dayCount, 'day')} late`;
  return dayCount === 0 ? 'Payment due today' : `Payment due in ${pluralize(dayCount, 'day')}`;
}

function describeBalance(project: JoinedProject, formatters: Formatters): string | null {
  const balanceMinor = getBalance(project);
  if (balanceMinor === project.amountMinor || isPaid(project)) return null;
  return balanceMinor === 0 ? 'Paid in advance' : `${formatters.formatAmount(balanceMinor)} left`;
}

function describePayment(
  project: JoinedProject,
  calendar: CalendarState,
  formatters: Formatters,
): string | null {
  const paidDate = getPaidDate(project);
  if (paidDate) return `Paid on ${formatters.formatShortDate(paidDate, calendar.today)}`;
  const dayCount = countDaysUntilPaymentDue(project, calendar);
  return dayCount === null ? null : describePaymentTerm(dayCount);
}

export function describeProject(
  project: JoinedProject,
  calendar: CalendarState,
  formatters: Formatters,
): ProjectDescription {
  const { status, dueDate } = project;
  const invoiceDate = getInvoiceDate(project, calendar.timeZone);
  const isProjectOverdue = isOverdue(project, calendar);
  const texts = {
    dueText: status === 'active' && dueDate ? describeDueDate(dueDate, calendar.today) : null,
    balanceText: describeBalance(project, formatters),
    invoiceText:
      invoiceDate && `Invoiced on ${formatters.formatShortDate(invoiceDate, calendar.today)}`,
    paymentText: describePayment(project, calendar, formatters),
  };
  const deadline = dueDate === null ? null : splitDeadline(dueDate, calendar.today, formatters);
  // The label has the card's visible words in their order, so that voice control can match them.
  const labelParts = [
    project.name,
    project.clientName,
    formatters.formatAmount(project.amountMinor),
    texts.dueText,
    texts.balanceText,
    isPaid(project) ? 'paid' : null,
    texts.invoiceText,
    texts.paymentText,
    deadline
      ? joinParts([deadline.month, deadline.day, deadline.year, 'deadline'], ' ')
      : 'no date',
    isProjectOverdue ? 'overdue' : null,
  ];
  return {
    ...texts,
    deadline,
    accessibilityLabel: joinParts(labelParts, ', '),
    isOverdue: isProjectOverdue,
    isLate: isLate(project, calendar),
  };
}

export function describeOutstanding({ projectCount, lateCount }: OutstandingTotal): string {
  const lateText = lateCount > 0 ? `${lateCount} late` : null;
  return joinParts([`${pluralize(projectCount, 'invoice')} waiting`, lateText], ' · ');
}
