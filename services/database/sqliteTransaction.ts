import type { Client, Payment, Project, Settings } from '@/types/model';
import { getClientKey } from '@/utils/clientKey';
import { groupBy } from '@/utils/groupBy';
import type { ProjectScope, RepositoryTransaction } from './ProjectRepository';
import type { SqlConnection, SqlParameter } from './SqlConnection';

const COLUMNS = {
  clients: ['id', 'name', 'nameKey', 'createdAt'],
  projects: [
    'id',
    'name',
    'clientId',
    'dueDate',
    'amountMinor',
    'notes',
    'status',
    'invoicedAt',
    'createdAt',
    'updatedAt',
  ],
  payments: ['id', 'projectId', 'amountMinor', 'receivedOn', 'createdAt'],
  settings: ['id', 'currencyCode', 'weekStartsOn', 'paymentTermDays'],
} as const;

type TableName = keyof typeof COLUMNS;
type TableRow<Table extends TableName> = Record<(typeof COLUMNS)[Table][number], SqlParameter>;

const SELECT_CLIENTS = 'SELECT id, name, createdAt FROM clients';

function getScopeCondition(scope: ProjectScope): [condition: string, parameters: string[]] {
  if (scope === 'all') return ['TRUE', []];
  return 'projectId' in scope
    ? ['projects.id = ?', [scope.projectId]]
    : ['projects.clientId = ?', [scope.clientId]];
}

export function createSqliteTransaction(connection: SqlConnection): RepositoryTransaction {
  /** Binds `rows` as one JSON parameter, so any number of rows takes one statement. */
  async function upsertRows<Table extends TableName>(
    table: Table,
    rows: TableRow<Table>[],
  ): Promise<void> {
    if (rows.length === 0) return;
    const columns = COLUMNS[table];
    const values = columns.map((column) => `value ->> '${column}'`);
    const updates = columns.slice(1).map((column) => `${column} = excluded.${column}`);
    // SQLite's parser requires a WHERE clause between a SELECT and ON CONFLICT.
    await connection.run(
      `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?) WHERE TRUE
       ON CONFLICT (id) DO UPDATE SET ${updates.join()}`,
      [JSON.stringify(rows, [...columns])],
    );
  }

  async function queryFirstRow<Row>(sql: string, parameters?: SqlParameter[]): Promise<Row | null> {
    const [row] = await connection.query<Row>(sql, parameters);
    return row ?? null;
  }

  return {
    readSettings: () =>
      queryFirstRow<Settings>('SELECT currencyCode, weekStartsOn, paymentTermDays FROM settings'),
    writeSettings: (settings) => upsertRows('settings', [{ ...settings, id: 1 }]),

    listClients: () => connection.query<Client>(`${SELECT_CLIENTS} ORDER BY createdAt, id`),
    findClientById: (clientId) =>
      queryFirstRow<Client>(`${SELECT_CLIENTS} WHERE id = ?`, [clientId]),
    findClientByName: (name) =>
      queryFirstRow<Client>(`${SELECT_CLIENTS} WHERE nameKey = ?`, [getClientKey(name)]),
    upsertClients: (clients) =>
      upsertRows(
        'clients',
        clients.map((client) => ({ ...client, nameKey: getClientKey(client.name) })),
      ),
    deleteClient: (clientId) => connection.run('DELETE FROM clients WHERE id = ?', [clientId]),

    async listProjects(scope) {
      const [condition, parameters] = getScopeCondition(scope);
      const projects = await connection.query<Project & { clientName: string }>(
        `SELECT projects.*, clients.name AS clientName
         FROM projects JOIN clients ON clients.id = projects.clientId
         WHERE ${condition}
         ORDER BY projects.dueDate NULLS LAST, projects.createdAt, projects.id`,
        parameters,
      );
      const payments = await connection.query<Payment>(
        `SELECT payments.*
         FROM payments JOIN projects ON projects.id = payments.projectId
         WHERE ${condition}
         ORDER BY payments.receivedOn, payments.createdAt, payments.id`,
        parameters,
      );
      const paymentsByProjectId = groupBy(payments, (payment) => payment.projectId);
      return projects.map((project) => ({
        ...project,
        payments: paymentsByProjectId.get(project.id) ?? [],
      }));
    },
    hasProjects: async (clientId) =>
      (await queryFirstRow('SELECT id FROM projects WHERE clientId = ? LIMIT 1', [clientId])) !==
      null,
    upsertProjects: (projects) => upsertRows('projects', projects),
    reassignProjects: (sourceClientId, targetClientId) =>
      connection.run('UPDATE projects SET clientId = ? WHERE clientId = ?', [
        targetClientId,
        sourceClientId,
      ]),
    deleteProject: (projectId) => connection.run('DELETE FROM projects WHERE id = ?', [projectId]),

    upsertPayments: (payments) => upsertRows('payments', payments),
    async deletePayments(paymentIds) {
      if (paymentIds.length === 0) return;
      await connection.run('DELETE FROM payments WHERE id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(paymentIds),
      ]);
    },

    async deleteAllRecords() {
      await connection.run('DELETE FROM payments');
      await connection.run('DELETE FROM projects');
      await connection.run('DELETE FROM clients');
    },
  };
}
