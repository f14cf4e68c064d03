import { createDataset, createJoinedProject, TIME_ZONE, TODAY } from '@/test/support/factories';
import { openTestStore } from '@/test/support/testStore';
import { createExportFile } from './exportFiles';

const REQUEST = {
  kind: 'backup',
  year: null,
  today: TODAY,
  timeZone: TIME_ZONE,
  currencyCode: 'USD',
  decimalSeparator: '.',
} as const;

test('a backup is read in one transaction', async () => {
  const { store, database } = await openTestStore(createDataset([createJoinedProject()]));
  database.statements.length = 0;
  await createExportFile(store, REQUEST);
  expect(database.statements.filter((sql) => sql === 'BEGIN')).toHaveLength(1);
});

test('a backup that would be too large to restore is refused', async () => {
  const projects = Array.from({ length: 5000 }, (_, index) =>
    createJoinedProject({ name: `Job ${index}`, notes: '🎨'.repeat(1000) }),
  );
  const { store } = await openTestStore(createDataset(projects));
  expect((await createExportFile(store, REQUEST)).error).toMatch(/over 20 MB/);
});
