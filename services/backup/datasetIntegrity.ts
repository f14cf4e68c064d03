import type { Dataset } from '@/types/model';
import { getClientKey } from '@/utils/clientKey';
import { groupBy } from '@/utils/groupBy';
import { sumAmounts } from '@/utils/paymentRules';

function findDuplicate<Item>(items: Item[], getKey: (item: Item) => string): Item | undefined {
  return [...groupBy(items, getKey).values()].find((group) => group.length > 1)?.[0];
}

function findDuplicateError({ clients, projects, payments }: Dataset): string | undefined {
  for (const [tableName, rows] of Object.entries({ clients, projects, payments })) {
    const duplicate = findDuplicate<{ id: string }>(rows, (row) => row.id);
    if (duplicate) return `Two ${tableName} have the same id (${duplicate.id}).`;
  }
  const client = findDuplicate(clients, ({ name }) => getClientKey(name));
  return client && `Two clients are named “${client.name}”.`;
}

function findReferenceError({ clients, projects, payments }: Dataset): string | undefined {
  const clientIds = new Set(clients.map(({ id }) => id));
  const project = projects.find(({ clientId }) => !clientIds.has(clientId));
  if (project) return `The client of “${project.name}” is missing from the file.`;

  const projectIds = new Set(projects.map(({ id }) => id));
  const payment = payments.find(({ projectId }) => !projectIds.has(projectId));
  if (payment)
    return `The project of the payment received on ${payment.receivedOn} is missing from the file.`;

  const referencedClientIds = new Set(projects.map(({ clientId }) => clientId));
  const client = clients.find(({ id }) => !referencedClientIds.has(id));
  return client && `The projects of “${client.name}” are missing from the file.`;
}

function findProjectError({ projects, payments }: Dataset): string | undefined {
  const paymentsByProjectId = groupBy(payments, (payment) => payment.projectId);
  for (const { id, name, status, invoicedAt, amountMinor } of projects) {
    if ((status === 'invoiced') !== (invoicedAt !== null)) {
      return `“${name}” is ${status} but has ${invoicedAt ? 'an' : 'no'} invoice date.`;
    }
    if (sumAmounts(paymentsByProjectId.get(id) ?? []) > amountMinor) {
      return `The payments for “${name}” add up to more than its amount.`;
    }
  }
  return undefined;
}

/** Returns a user-visible message for the first violated rule that spans fields or rows. */
export function findIntegrityError(dataset: Dataset): string | undefined {
  return findDuplicateError(dataset) ?? findReferenceError(dataset) ?? findProjectError(dataset);
}
