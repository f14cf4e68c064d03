import type { JoinedProject } from '@/types/model';
import type { AmountFormatter } from './amountFormat';
import { getClientKey } from './clientKey';
import { groupBy } from './groupBy';
import { compareNewestFirst } from './projectOrder';
import { getSubtotal, sumOwedAmounts, type Subtotal } from './projectTotals';
import { filterBySearch } from './searchText';

const MAX_SUGGESTION_COUNT = 6;

export interface ClientSummary {
  id: string;
  name: string;
  projects: JoinedProject[];
  total: Subtotal;
  active: Subtotal;
  /** Includes paid projects. */
  invoiced: Subtotal;
  owedMinor: number;
}

/** Returns null when no project has `clientId`; a client without projects does not exist. */
export function findClientSummary(
  projects: JoinedProject[],
  clientId: string,
): ClientSummary | null {
  const clientProjects = projects.filter((project) => project.clientId === clientId);
  if (!clientProjects[0]) return null;
  return {
    id: clientId,
    name: clientProjects[0].clientName,
    projects: clientProjects,
    total: getSubtotal(clientProjects),
    active: getSubtotal(clientProjects.filter((project) => project.status === 'active')),
    invoiced: getSubtotal(clientProjects.filter((project) => project.status === 'invoiced')),
    owedMinor: sumOwedAmounts(clientProjects),
  };
}

export function listClientSummaries(
  projects: JoinedProject[],
  collator: Intl.Collator,
): ClientSummary[] {
  return [...groupBy(projects, (project) => project.clientId)]
    .flatMap(([clientId, clientProjects]) => findClientSummary(clientProjects, clientId) ?? [])
    .sort((left, right) => collator.compare(left.name, right.name));
}

/** Returns each client's name once, the client with the newest project first. */
export function listRecentClientNames(projects: JoinedProject[]): string[] {
  return [...new Set([...projects].sort(compareNewestFirst).map((project) => project.clientName))];
}

/** Returns the first names that match `text`, except the name that `text` already is. */
export function suggestClientNames(clientNames: string[], text: string): string[] {
  const typedKey = getClientKey(text);
  return filterBySearch(clientNames, text, (name) => [name])
    .slice(0, MAX_SUGGESTION_COUNT)
    .filter((name) => getClientKey(name) !== typedKey);
}

/** Returns null when the client owes exactly the invoiced amount, which is displayed already. */
export function describeOwedAmount(
  { owedMinor, invoiced }: ClientSummary,
  formatter: AmountFormatter,
): string | null {
  if (owedMinor === invoiced.amountMinor) return null;
  return owedMinor === 0 ? 'All invoices paid' : `Still owes ${formatter.formatAmount(owedMinor)}`;
}
