import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from './SqlConnection';

export async function openExpoConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('toolroll.db');
  return {
    async run(sql, parameters) {
      // execAsync is one native call; runAsync is three (prepare, execute and finalize).
      await (parameters ? database.runAsync(sql, parameters) : database.execAsync(sql));
    },
    query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
