import { createSampleRecords } from '@/dev/samples/sampleRecords';
import type { Dataset } from '@/types/model';
import { COMMAND_PROJECTS, COMMANDS } from '../support/commandCatalog';
import { createDataset, TODAY } from '../support/factories';
import { openTestStore } from '../support/testStore';

function createPaddedDataset(sampleCount: number): Dataset {
  const dataset = createDataset(COMMAND_PROJECTS);
  const samples = createSampleRecords(sampleCount, TODAY);
  return {
    settings: dataset.settings,
    clients: [...dataset.clients, ...samples.clients],
    projects: [...dataset.projects, ...samples.projects],
    payments: [...dataset.payments, ...samples.payments],
  };
}

const DATASETS = [createPaddedDataset(20), createPaddedDataset(2000)];

test.each(COMMANDS)(
  'launch and %s take the same number of statements with 20 and 2,000 projects',
  async (_name, prepareCommand) => {
    const statementCounts = [];
    for (const dataset of DATASETS) {
      const app = await openTestStore(dataset);
      const runCommand = await prepareCommand(app);
      await runCommand();
      statementCounts.push(app.database.statements.length);
      app.database.close();
    }
    expect(statementCounts[1]).toBe(statementCounts[0]);
  },
);
