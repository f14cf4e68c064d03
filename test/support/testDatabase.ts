import initSqlJs from 'sql.js';
import type { SqlConnection, SqlParameter } from '@/services/database/SqlConnection';
import { openSqliteRepository } from '@/services/database/sqliteRepository';

let sqlJs: initSqlJs.SqlJsStatic;

// sql.js loads with real timers, so it must load before a screen test enables fake ones.
beforeAll(async () => {
  sqlJs = await initSqlJs();
});

/** Real SQLite behind `SqlConnection`, with a statement log and fault injection. */
export function createTestDatabase(fileBytes?: Uint8Array) {
  const database = new sqlJs.Database(fileBytes);
  const statements: string[] = [];
  let shouldFail: ((sql: string) => boolean) | null = null;

  function queryRows(sql: string, parameters: SqlParameter[] = []) {
    const [result] = database.exec(sql, parameters);
    return (result?.values ?? []).map((values) =>
      Object.fromEntries(result.columns.map((column, index) => [column, values[index]])),
    );
  }

  async function runStatement(sql: string, parameters?: SqlParameter[]) {
    statements.push(sql);
    if (shouldFail?.(sql)) {
      shouldFail = null;
      throw new Error(`Injected failure at: ${sql}`);
    }
    return queryRows(sql, parameters);
  }

  const connection = {
    run: runStatement,
    query: runStatement,
    close: async () => undefined,
  } as SqlConnection;

  return {
    statements,
    /** Bypasses the log and fault injection. */
    queryRows,
    executeScript: (sql: string) => void database.exec(sql),
    openRepository: () => openSqliteRepository(async () => connection),
    /** `statementIndex` 0 is the next statement. */
    failAtStatement(statementIndex: number) {
      const failingCount = statements.length + statementIndex + 1;
      shouldFail = () => statements.length === failingCount;
    },
    failNextWrite() {
      shouldFail = (sql) => /^(INSERT|UPDATE|DELETE)/.test(sql);
    },
    readTables: () => ({
      clients: queryRows('SELECT * FROM clients ORDER BY id'),
      projects: queryRows('SELECT * FROM projects ORDER BY id'),
      payments: queryRows('SELECT * FROM payments ORDER BY id'),
      settings: queryRows('SELECT * FROM settings'),
    }),
    exportFile: () => database.export(),
    close: () => database.close(),
  };
}
