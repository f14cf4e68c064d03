import { createDataset, createJoinedProject, NOW } from '@/test/support/factories';
import { openTestStore } from '@/test/support/testStore';
import { toLocalDate } from '@/utils/timeZone';

const LOGO = createJoinedProject();
const MENU = createJoinedProject({ name: 'Menu' });
const WEBSITE = createJoinedProject({ name: 'Website', clientName: 'Nova Studio' });

describe('saveProject', () => {
  test('links to an existing client and keeps its stored spelling', async () => {
    const app = await openTestStore(
      createDataset([createJoinedProject({ clientName: 'École Verte' })]),
    );
    await app.saveProject('new', { clientName: 'éCOLE verte' });
    expect(app.listClientNames()).toEqual(['École Verte']);
  });

  test('removes the previous client when its last project is reassigned', async () => {
    const app = await openTestStore(createDataset([LOGO]));
    await app.saveProject(LOGO.id, { clientName: 'Nova Studio' });
    expect(app.listClientNames()).toEqual(['Nova Studio']);
  });

  test('stores SQL syntax as text', async () => {
    const app = await openTestStore();
    const name = `'); DROP TABLE projects; -- "\\ ?`;
    await app.saveProject('new', { name });
    expect(app.database.readTables().projects).toMatchObject([{ name }]);
  });

  test.each(['123', 'null', '{"a":1}'])('stores the name %s as text', async (name) => {
    const app = await openTestStore();
    await app.saveProject('new', { name });
    expect(app.findProject('new')?.name).toBe(name);
  });

  test('keeps the time of invoicing when the date is unchanged', async () => {
    const app = await openTestStore(createDataset([createJoinedProject({ invoicedAt: NOW })]));
    await app.saveProject(LOGO.id, { invoicedOn: '2027-01-12' });
    expect(app.findProject(LOGO.id)?.invoicedAt).toBe(NOW);
  });

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'corrects the invoice date in %s',
    async (timeZone) => {
      const app = await openTestStore(
        createDataset([createJoinedProject({ invoicedAt: NOW })]),
        timeZone,
      );
      await app.saveProject(LOGO.id, { invoicedOn: '2026-12-31' });
      expect(toLocalDate(app.findProject(LOGO.id)!.invoicedAt!, timeZone)).toBe('2026-12-31');
    },
  );

  test('saves edits and a transition in one transaction', async () => {
    const app = await openTestStore(createDataset([LOGO]));
    app.database.statements.length = 0;
    await app.saveProject(LOGO.id, { name: 'Edited' }, 'invoice');
    expect(app.findProject(LOGO.id)).toMatchObject({ name: 'Edited', status: 'invoiced' });
    expect(app.database.statements.filter((sql) => sql === 'COMMIT')).toHaveLength(1);
  });
});

describe('deleteProject', () => {
  test('keeps a client that has another project', async () => {
    const app = await openTestStore(createDataset([LOGO, MENU]));
    await app.deleteProject(LOGO.id);
    expect(app.listClientNames()).toEqual(['Harbor Bakery']);
  });

  test('undo restores the project, its payments and its client with the same fields', async () => {
    const app = await openTestStore(
      createDataset([createJoinedProject({ invoicedAt: NOW, payments: [{}, {}] })]),
    );
    const tablesBefore = app.database.readTables();
    const { undo } = await app.deleteProject(LOGO.id);
    await app.executeCommand(undo!);
    expect(app.database.readTables()).toEqual(tablesBefore);
  });

  test('undo joins a client that was recreated', async () => {
    const app = await openTestStore(createDataset([LOGO]));
    const { undo } = await app.deleteProject(LOGO.id);
    await app.saveProject('new', { clientName: 'HARBOR bakery' });
    await app.executeCommand(undo!);
    expect(app.listClientNames()).toEqual(['HARBOR bakery']);
  });

  test('undo joins a client that was renamed', async () => {
    const app = await openTestStore(createDataset([LOGO, MENU]));
    const { undo } = await app.deleteProject(LOGO.id);
    await app.renameClient(LOGO.clientId, 'Harbor Café');
    await app.executeCommand(undo!);
    expect(app.findProject(LOGO.id)?.clientName).toBe('Harbor Café');
  });

  test('undo joins the target of a merge', async () => {
    const app = await openTestStore(createDataset([LOGO, MENU, WEBSITE]));
    const { undo } = await app.deleteProject(LOGO.id);
    await app.mergeClients(LOGO.clientId, WEBSITE.clientId);
    await app.executeCommand(undo!);
    expect(app.findProject(LOGO.id)?.clientId).toBe(WEBSITE.clientId);
  });
});
