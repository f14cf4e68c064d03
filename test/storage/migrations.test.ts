import { readFileSync } from 'node:fs';
import { parseBackupText } from '@/services/backup/backupReader';
import { BACKUP_VERSION } from '@/services/backup/backupSchema';
import { SCHEMA_VERSION } from '@/services/database/migrations';
import { StorageError } from '@/services/database/StorageError';
import { loadProjectStore } from '@/services/projectStore';
import { createDataset, createJoinedProject, SETTINGS } from '../support/factories';
import { createTestDatabase } from '../support/testDatabase';
import { openTestStore } from '../support/testStore';

function readFixture(name: string) {
  return readFileSync(`${__dirname}/../fixtures/${name}`, 'utf8');
}

function createFixtureDatabase(schemaVersion: number) {
  const database = createTestDatabase();
  if (schemaVersion > 0) database.executeScript(readFixture(`schema-${schemaVersion}.sql`));
  return database;
}

const listVersions = (latestVersion: number) =>
  Array.from({ length: latestVersion }, (_, index) => index + 1);

test.each(listVersions(SCHEMA_VERSION))(
  'a database of schema version %d opens with every row intact',
  async (schemaVersion) => {
    const database = createFixtureDatabase(schemaVersion);
    const tableNames = database
      .queryRows("SELECT name FROM sqlite_schema WHERE type = 'table'")
      .map(({ name }) => name);
    const rowsBefore = Object.fromEntries(
      tableNames.map((name) => [name, database.queryRows(`SELECT * FROM ${name} ORDER BY id`)]),
    );

    const store = await loadProjectStore(await database.openRepository(), SETTINGS);

    expect(database.readTables()).toMatchObject(rowsBefore);
    expect(store.getSnapshot().projects).toHaveLength(2);
  },
);

test('a database from before payments gets a 30-day payment term', async () => {
  const database = createFixtureDatabase(1);
  await database.openRepository();
  expect(database.readTables().settings).toMatchObject([{ paymentTermDays: 30 }]);
});

test.each(listVersions(BACKUP_VERSION))(
  'a backup of format version %d restores every field',
  async (backupVersion) => {
    const text = readFixture(`backup-${backupVersion}.json`);
    const { format, version, exportedAt, ...expectedDataset } = JSON.parse(text);
    const app = await openTestStore();
    await app.replaceDataset(parseBackupText(text).value!);
    expect(await app.store.readDataset()).toMatchObject(expectedDataset);
  },
);

test.each([0, 1])(
  'a failure at any statement leaves schema version %d entirely old or entirely new',
  async (schemaVersion) => {
    const readSchema = (database: ReturnType<typeof createTestDatabase>) => [
      database.queryRows('PRAGMA user_version'),
      database.queryRows('SELECT sql FROM sqlite_schema'),
    ];
    const reference = createFixtureDatabase(schemaVersion);
    const oldSchema = readSchema(reference);
    await reference.openRepository();

    for (const statementIndex of reference.statements.keys()) {
      const database = createFixtureDatabase(schemaVersion);
      database.failAtStatement(statementIndex);
      await expect(database.openRepository()).rejects.toThrow(StorageError);
      expect([oldSchema, readSchema(reference)]).toContainEqual(readSchema(database));

      await database.openRepository();
      expect(database.readTables()).toEqual(reference.readTables());
    }
  },
);

test('a newer schema is reported and its file is unchanged', async () => {
  const database = createFixtureDatabase(SCHEMA_VERSION);
  database.executeScript(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const bytesBefore = database.exportFile();
  await expect(database.openRepository()).rejects.toMatchObject({ reason: 'newerSchema' });
  expect(database.exportFile()).toEqual(bytesBefore);
});

test('a file with corrupt table pages fails to load and is unchanged', async () => {
  const source = await openTestStore(createDataset([createJoinedProject()]));
  const corruptBytes = source.database.exportFile().fill(0xab, 4096);
  const database = createTestDatabase(corruptBytes.slice());

  const result = database
    .openRepository()
    .then((repository) => loadProjectStore(repository, SETTINGS));

  await expect(result).rejects.toThrow(StorageError);
  expect(database.exportFile()).toEqual(corruptBytes);
});

test('a file with a corrupt header fails to open before any statement that writes', async () => {
  const database = createTestDatabase(new Uint8Array(8192).fill(0xab));
  await expect(database.openRepository()).rejects.toMatchObject({ reason: 'openFailed' });
  expect(database.statements).toEqual(['PRAGMA foreign_keys = ON', 'PRAGMA user_version']);
});

test.each([
  "projects SET name = ''",
  'projects SET amountMinor = -1',
  'projects SET amountMinor = 1.5',
  "projects SET dueDate = '2027-02-30'",
  "projects SET status = 'paid'",
  'projects SET invoicedAt = NULL',
  "payments SET receivedOn = 'today'",
  'settings SET weekStartsOn = 7',
  'settings SET id = 2',
])('the schema rejects UPDATE %s', async (assignment) => {
  const database = createFixtureDatabase(1);
  await database.openRepository();
  database.executeScript(
    "INSERT INTO payments SELECT 'a', id, 1, '2027-01-01', createdAt FROM projects LIMIT 1",
  );
  expect(() => database.executeScript(`UPDATE ${assignment}`)).toThrow(/constraint|cannot store/);
});
