import { runSqlTransaction, type SqlConnection } from './SqlConnection';
import { StorageError } from './StorageError';

/**
 * The statements at index N upgrade schema version N to N + 1. The list is append-only, and limits
 * are literals so that a released migration never changes.
 */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE clients (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
      nameKey TEXT NOT NULL UNIQUE,
      createdAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE projects (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
      clientId TEXT NOT NULL REFERENCES clients (id),
      dueDate TEXT CHECK (dueDate IS date(dueDate)),
      amountMinor INTEGER NOT NULL CHECK (amountMinor BETWEEN 0 AND 999999999),
      notes TEXT CHECK (length(notes) BETWEEN 1 AND 1000),
      status TEXT NOT NULL CHECK (status IN ('active', 'invoiced')),
      invoicedAt TEXT CHECK ((invoicedAt IS NOT NULL) = (status = 'invoiced')),
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX projectsByClient ON projects (clientId)',
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      currencyCode TEXT NOT NULL CHECK (currencyCode GLOB '[A-Z][A-Z][A-Z]'),
      weekStartsOn INTEGER NOT NULL CHECK (weekStartsOn BETWEEN 0 AND 6)
    ) STRICT`,
  ],
  [
    `CREATE TABLE payments (
      id TEXT PRIMARY KEY NOT NULL,
      projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
      amountMinor INTEGER NOT NULL CHECK (amountMinor BETWEEN 0 AND 999999999),
      receivedOn TEXT NOT NULL CHECK (receivedOn IS date(receivedOn)),
      createdAt TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX paymentsByProject ON payments (projectId)',
    `ALTER TABLE settings ADD COLUMN
      paymentTermDays INTEGER NOT NULL DEFAULT 30 CHECK (paymentTermDays BETWEEN 0 AND 365)`,
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Applies all pending migrations in one transaction. Writes nothing to a newer schema. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > SCHEMA_VERSION) {
    throw new StorageError(
      'newerSchema',
      `user_version ${storedVersion} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`,
    );
  }
  if (storedVersion === SCHEMA_VERSION) return;

  await runSqlTransaction(connection, async () => {
    for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
      await connection.run(statement);
    }
    await connection.run(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
