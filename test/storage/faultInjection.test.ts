import { StorageError } from '@/services/database/StorageError';
import { COMMAND_PROJECTS, COMMANDS } from '../support/commandCatalog';
import { createDataset } from '../support/factories';
import { expectSnapshotToMatchDatabase, openTestStore } from '../support/testStore';

test.each(COMMANDS)(
  '%s: a failure at any statement changes nothing, and a retry succeeds',
  async (_name, prepareCommand) => {
    const reference = await openTestStore(createDataset(COMMAND_PROJECTS));
    const runReferenceCommand = await prepareCommand(reference);
    reference.database.statements.length = 0;
    await runReferenceCommand();

    for (const statementIndex of reference.database.statements.keys()) {
      const app = await openTestStore(createDataset(COMMAND_PROJECTS));
      const runCommand = await prepareCommand(app);
      const tablesBefore = app.database.readTables();

      app.database.failAtStatement(statementIndex);
      await expect(runCommand()).rejects.toThrow(StorageError);
      expect(app.database.readTables()).toEqual(tablesBefore);
      await expectSnapshotToMatchDatabase(app);

      await runCommand();
      expect(app.database.readTables()).not.toEqual(tablesBefore);
      await expectSnapshotToMatchDatabase(app);
      app.database.close();
    }
  },
);
