import type {
  ProjectRepository,
  RepositoryTransaction,
} from '@/services/database/ProjectRepository';
import { StorageError } from '@/services/database/StorageError';
import type { Client, Payment, Project, Settings } from '@/types/model';
import { getClientKey } from '@/utils/clientKey';
import { compareByDueDate, compareByReceivedDate } from '@/utils/projectOrder';

interface Tables {
  settings: Settings | null;
  clients: Client[];
  projects: Project[];
  payments: Payment[];
}

function upsertRows<Row extends { id: string }>(storedRows: Row[], rows: Row[]) {
  return [...storedRows.filter(({ id }) => !rows.some((row) => row.id === id)), ...rows];
}

function checkConstraints({ clients, projects, payments }: Tables) {
  if (new Set(clients.map(({ name }) => getClientKey(name))).size < clients.length) {
    throw new Error('Unique constraint failed: clients.nameKey');
  }
  if (projects.some(({ clientId }) => !clients.some(({ id }) => id === clientId))) {
    throw new Error('Foreign key constraint failed: projects.clientId');
  }
  if (payments.some(({ projectId }) => !projects.some(({ id }) => id === projectId))) {
    throw new Error('Foreign key constraint failed: payments.projectId');
  }
}

/** An in-memory `ProjectRepository` that can fail its next write. */
export function createMemoryRepository(): ProjectRepository & { failNextWrite: () => void } {
  let tables: Tables = { settings: null, clients: [], projects: [], payments: [] };
  let shouldFailWrite = false;
  let queueTail: Promise<unknown> = Promise.resolve();

  async function writeTables(changes: Partial<Tables>) {
    if (shouldFailWrite) {
      shouldFailWrite = false;
      throw new Error('Injected write failure');
    }
    tables = { ...tables, ...changes };
    checkConstraints(tables);
  }

  const transaction: RepositoryTransaction = {
    readSettings: async () => tables.settings,
    writeSettings: (settings) => writeTables({ settings }),

    listClients: async () =>
      [...tables.clients].sort((left, right) =>
        left.createdAt + left.id < right.createdAt + right.id ? -1 : 1,
      ),
    findClientById: async (clientId) => tables.clients.find(({ id }) => id === clientId) ?? null,
    findClientByName: async (name) =>
      tables.clients.find((client) => getClientKey(client.name) === getClientKey(name)) ?? null,
    upsertClients: (clients) => writeTables({ clients: upsertRows(tables.clients, clients) }),
    deleteClient: (clientId) =>
      writeTables({ clients: tables.clients.filter(({ id }) => id !== clientId) }),

    listProjects: async (scope) =>
      tables.projects
        .filter(
          ({ id, clientId }) =>
            scope === 'all' ||
            ('projectId' in scope ? id === scope.projectId : clientId === scope.clientId),
        )
        .sort(compareByDueDate)
        .map((project) => ({
          ...project,
          clientName: tables.clients.find(({ id }) => id === project.clientId)!.name,
          payments: tables.payments
            .filter(({ projectId }) => projectId === project.id)
            .sort(compareByReceivedDate),
        })),
    hasProjects: async (clientId) =>
      tables.projects.some((project) => project.clientId === clientId),
    upsertProjects: (projects) => writeTables({ projects: upsertRows(tables.projects, projects) }),
    reassignProjects: (sourceClientId, clientId) =>
      writeTables({
        projects: tables.projects.map((project) =>
          project.clientId === sourceClientId ? { ...project, clientId } : project,
        ),
      }),
    deleteProject: (projectId) =>
      writeTables({
        projects: tables.projects.filter(({ id }) => id !== projectId),
        payments: tables.payments.filter((payment) => payment.projectId !== projectId),
      }),

    upsertPayments: (payments) => writeTables({ payments: upsertRows(tables.payments, payments) }),
    deletePayments: (paymentIds) =>
      writeTables({ payments: tables.payments.filter(({ id }) => !paymentIds.includes(id)) }),

    deleteAllRecords: () => writeTables({ clients: [], projects: [], payments: [] }),
  };

  return {
    failNextWrite() {
      shouldFailWrite = true;
    },
    runInTransaction(operation) {
      const result = queueTail.then(() => {
        const previousTables = tables;
        return operation(transaction).catch((error) => {
          tables = previousTables;
          throw new StorageError('transactionFailed', error);
        });
      });
      queueTail = result.catch(() => undefined);
      return result;
    },
  };
}
