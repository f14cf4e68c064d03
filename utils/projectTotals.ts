import type { CalendarState, JoinedProject } from '@/types/model';
import { getBalance, isAwaitingPayment, sumAmounts } from './paymentRules';
import { filterProjects } from './projectFilters';

export interface Subtotal {
  projectCount: number;
  amountMinor: number;
}

export interface OutstandingTotal extends Subtotal {
  lateCount: number;
}

export function getSubtotal(projects: JoinedProject[]): Subtotal {
  return { projectCount: projects.length, amountMinor: sumAmounts(projects) };
}

/** Sums the balances of the unpaid invoices among `projects`. */
export function sumOwedAmounts(projects: JoinedProject[]): number {
  return projects.filter(isAwaitingPayment).reduce((sum, project) => sum + getBalance(project), 0);
}

export function getOutstandingTotal(
  projects: JoinedProject[],
  calendar: CalendarState,
): OutstandingTotal {
  const unpaidProjects = filterProjects(projects, 'waiting', calendar);
  return {
    projectCount: unpaidProjects.length,
    amountMinor: sumOwedAmounts(unpaidProjects),
    lateCount: filterProjects(unpaidProjects, 'late', calendar).length,
  };
}
