import { migrateDatabase } from './migrations';
import type { ProjectRepository } from './ProjectRepository';
import { runSqlTransaction, type SqlConnection } from './SqlConnection';
import { createSqliteTransaction } from './sqliteTransaction';
import { StorageError } from './StorageError';

function createSqliteRepository(connection: SqlConnection): ProjectRepository {
  const transaction = createSqliteTransaction(connection);
  // A connection has one transaction at a time, so each one awaits the previous one.
  let queueTail: Promise<unknown> = Promise.resolve();

  return {
    runInTransaction(operation) {
      const result = queueTail
        .then(() => runSqlTransaction(connection, () => operation(transaction)))
        .catch((error: unknown) => {
          throw new StorageError('transactionFailed', error);
        });
      queueTail = result.catch(() => undefined);
      return result;
    },
  };
}

/** Opens and migrates the database. A file that fails to open is never deleted or recreated. */
export async function openSqliteRepository(
  openConnection: () => Promise<SqlConnection>,
): Promise<ProjectRepository> {
  let connection: SqlConnection | undefined;
  try {
    connection = await openConnection();
    await connection.run('PRAGMA foreign_keys = ON');
    await migrateDatabase(connection);
    // Changing the journal mode writes to the file, so it follows the schema version check.
    await connection.run('PRAGMA journal_mode = WAL');
    return createSqliteRepository(connection);
  } catch (error) {
    await connection?.close().catch(() => undefined);
    throw error instanceof StorageError ? error : new StorageError('openFailed', error);
  }
}
