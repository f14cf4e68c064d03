import { createDataset, createJoinedProject, NOW } from '../support/factories';
import { expectSnapshotToMatchDatabase, openTestStore } from '../support/testStore';

const PROJECTS = Array.from({ length: 20 }, (_, index) =>
  createJoinedProject({ name: `Job ${index}` }),
);

test('concurrent swipes of 20 projects all commit', async () => {
  const app = await openTestStore(createDataset(PROJECTS));
  await Promise.all(PROJECTS.map(({ id }) => app.transitionProject(id, 'invoice')));
  expect(app.database.readTables().projects.map(({ status }) => status)).toEqual(
    Array(20).fill('invoiced'),
  );
  await expectSnapshotToMatchDatabase(app);
});

test('a double tap on Paid records one payment', async () => {
  const app = await openTestStore(createDataset([createJoinedProject({ invoicedAt: NOW })]));
  await Promise.all([
    app.transitionProject('logo-refresh', 'pay'),
    app.transitionProject('logo-refresh', 'pay'),
  ]);
  expect(app.database.readTables().payments).toHaveLength(1);
});

test('concurrent saves with one new client name create one client', async () => {
  const app = await openTestStore();
  await Promise.all([
    app.saveProject('a', { clientName: 'Nova' }),
    app.saveProject('b', { clientName: 'NOVA' }),
  ]);
  expect(app.listClientNames()).toEqual(['Nova']);
});

test('concurrent deletes and their concurrent undos restore every row', async () => {
  const app = await openTestStore(createDataset(PROJECTS));
  const tablesBefore = app.database.readTables();
  const results = await Promise.all(PROJECTS.map(({ id }) => app.deleteProject(id)));
  await Promise.all(results.map(({ undo }) => app.executeCommand(undo!)));
  expect(app.database.readTables()).toEqual(tablesBefore);
  await expectSnapshotToMatchDatabase(app);
});
