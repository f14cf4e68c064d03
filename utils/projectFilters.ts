import type { CalendarState, JoinedProject } from '@/types/model';
import { isDueThisWeek, isOverdue } from './deadlineRules';
import { isAwaitingPayment, isLate, isPaid } from './paymentRules';
import { compareByDueDate, compareByInvoiceTime, compareLatestPaidFirst } from './projectOrder';
import { filterBySearch } from './searchText';

export type ActiveFilter = 'all' | 'dueThisWeek' | 'overdue';
export type InvoiceFilter = 'waiting' | 'late' | 'paid';
export type ListFilter = ActiveFilter | InvoiceFilter;

interface FilterDefinition {
  matches: (project: JoinedProject, calendar: CalendarState) => boolean;
  compare: (left: JoinedProject, right: JoinedProject) => number;
}

const FILTER_DEFINITIONS: Record<ListFilter, FilterDefinition> = {
  all: { matches: (project) => project.status === 'active', compare: compareByDueDate },
  dueThisWeek: { matches: isDueThisWeek, compare: compareByDueDate },
  overdue: { matches: isOverdue, compare: compareByDueDate },
  waiting: { matches: isAwaitingPayment, compare: compareByInvoiceTime },
  late: { matches: isLate, compare: compareByInvoiceTime },
  paid: { matches: isPaid, compare: compareLatestPaidFirst },
};

/** Returns the matching projects in no specific order. */
export function filterProjects(
  projects: JoinedProject[],
  filter: ListFilter,
  calendar: CalendarState,
): JoinedProject[] {
  const { matches } = FILTER_DEFINITIONS[filter];
  return projects.filter((project) => matches(project, calendar));
}

/** Returns the matching projects in display order. */
export function selectProjects(
  projects: JoinedProject[],
  filter: ListFilter,
  calendar: CalendarState,
): JoinedProject[] {
  return filterProjects(projects, filter, calendar).sort(FILTER_DEFINITIONS[filter].compare);
}

export function searchProjects(projects: JoinedProject[], query: string): JoinedProject[] {
  return filterBySearch(projects, query, (project) => [project.name, project.clientName]);
}

export function selectNextDeadlines(
  projects: JoinedProject[],
  calendar: CalendarState,
): JoinedProject[] {
  return selectProjects(projects, 'all', calendar)
    .slice(0, 3)
    .filter((project) => project.dueDate !== null);
}
