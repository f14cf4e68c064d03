export type SqlParameter = string | number | null;

export interface SqlConnection {
  /** Runs one statement. */
  run(sql: string, parameters?: SqlParameter[]): Promise<void>;
  /** Runs one statement and returns its rows. */
  query<Row>(sql: string, parameters?: SqlParameter[]): Promise<Row[]>;
  close(): Promise<void>;
}

export async function runSqlTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.run('BEGIN');
    const result = await operation();
    await connection.run('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it may on a full disk.
    await connection.run('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
