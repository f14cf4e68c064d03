import type { RepositoryTransaction } from '@/services/database/ProjectRepository';
import { StorageError } from '@/services/database/StorageError';
import { createClient, createPayment, createProjectRow, NOW, SETTINGS } from '../support/factories';
import { createMemoryRepository } from '../support/memoryRepository';
import { createTestDatabase } from '../support/testDatabase';

const HARBOR = createClient();
const NOVA = createClient({ id: 'nova', name: 'Növa' });
const PROJECT = createProjectRow();
const PAYMENT = createPayment();

async function openSqlite() {
  const database = createTestDatabase();
  return { ...(await database.openRepository()), failNextWrite: database.failNextWrite };
}

describe.each([
  ['memory', async () => createMemoryRepository()],
  ['SQLite', openSqlite],
])('%s repository', (_name, openRepository) => {
  let repository: Awaited<ReturnType<typeof openRepository>>;
  const runTransaction = <Result>(
    operation: (transaction: RepositoryTransaction) => Promise<Result>,
  ) => repository.runInTransaction(operation);
  const listProjects = () => runTransaction((transaction) => transaction.listProjects('all'));
  const listClients = () => runTransaction((transaction) => transaction.listClients());

  beforeEach(async () => {
    repository = await openRepository();
    await runTransaction(async (transaction) => {
      await transaction.upsertClients([NOVA, HARBOR]);
      await transaction.upsertProjects([PROJECT]);
      await transaction.upsertPayments([PAYMENT]);
    });
  });

  test('has no settings before they are written', async () => {
    expect(await runTransaction((transaction) => transaction.readSettings())).toBeNull();
  });

  test('reads the latest settings', async () => {
    await runTransaction((transaction) =>
      transaction.writeSettings({ ...SETTINGS, currencyCode: 'EUR' }),
    );
    await runTransaction((transaction) => transaction.writeSettings(SETTINGS));
    expect(await runTransaction((transaction) => transaction.readSettings())).toEqual(SETTINGS);
  });

  test('joins the client name and the payments', async () => {
    expect(await listProjects()).toEqual([
      { ...PROJECT, clientName: HARBOR.name, payments: [PAYMENT] },
    ]);
  });

  test('orders projects by due date with null last, then createdAt', async () => {
    const projects = [
      { id: 'a', createdAt: NOW },
      { id: 'b', dueDate: '2027-02-01' },
      { id: 'c', dueDate: '2027-01-01' },
    ];
    await runTransaction((transaction) =>
      transaction.upsertProjects(projects.map(createProjectRow)),
    );
    expect((await listProjects()).map(({ id }) => id)).toEqual(['c', 'b', PROJECT.id, 'a']);
  });

  test('orders payments by receivedOn', async () => {
    await runTransaction((transaction) =>
      transaction.upsertPayments([createPayment({ id: 'z', receivedOn: '2026-01-01' })]),
    );
    expect((await listProjects())[0].payments.map(({ id }) => id)).toEqual(['z', PAYMENT.id]);
  });

  test.each([{ projectId: 'other' }, { clientId: NOVA.id }])(
    'restricts projects to the scope %j',
    async (scope) => {
      await runTransaction((transaction) =>
        transaction.upsertProjects([createProjectRow({ id: 'other', clientId: NOVA.id })]),
      );
      expect(await runTransaction((transaction) => transaction.listProjects(scope))).toMatchObject([
        { id: 'other', payments: [] },
      ]);
    },
  );

  test('keeps the payments of an updated project', async () => {
    await runTransaction((transaction) =>
      transaction.upsertProjects([{ ...PROJECT, name: 'Edited' }]),
    );
    expect(await listProjects()).toMatchObject([{ name: 'Edited', payments: [PAYMENT] }]);
  });

  test('deletes the payments of a deleted project', async () => {
    await runTransaction((transaction) => transaction.deleteProject(PROJECT.id));
    await runTransaction((transaction) => transaction.upsertProjects([PROJECT]));
    expect(await listProjects()).toMatchObject([{ payments: [] }]);
  });

  test('deletes payments by id', async () => {
    await runTransaction((transaction) => transaction.deletePayments([PAYMENT.id]));
    expect(await listProjects()).toMatchObject([{ payments: [] }]);
  });

  test('finds a client by name in any case', async () => {
    expect(await runTransaction((transaction) => transaction.findClientByName('NÖVA'))).toEqual(
      NOVA,
    );
  });

  test('returns null for an unknown client id', async () => {
    expect(await runTransaction((transaction) => transaction.findClientById('unknown'))).toBeNull();
  });

  test('reassigns a client’s projects', async () => {
    await runTransaction((transaction) => transaction.reassignProjects(HARBOR.id, NOVA.id));
    expect(
      await runTransaction((transaction) =>
        Promise.all([transaction.hasProjects(HARBOR.id), transaction.hasProjects(NOVA.id)]),
      ),
    ).toEqual([false, true]);
  });

  test('deletes all records', async () => {
    await runTransaction((transaction) => transaction.deleteAllRecords());
    expect([await listClients(), await listProjects()]).toEqual([[], []]);
  });

  test.each<[string, (transaction: RepositoryTransaction) => Promise<void>]>([
    [
      'a duplicate client name',
      (transaction) => transaction.upsertClients([createClient({ id: 'other', name: 'NÖVA' })]),
    ],
    [
      'a project of an unknown client',
      (transaction) => transaction.upsertProjects([createProjectRow({ clientId: 'unknown' })]),
    ],
    [
      'a payment of an unknown project',
      (transaction) => transaction.upsertPayments([createPayment({ projectId: 'unknown' })]),
    ],
    ['deleting a client with projects', (transaction) => transaction.deleteClient(HARBOR.id)],
  ])('rejects %s', async (_case, operation) => {
    await expect(runTransaction(operation)).rejects.toThrow(StorageError);
  });

  test('rolls back the earlier writes of a failed transaction', async () => {
    const result = runTransaction(async (transaction) => {
      await transaction.deleteClient(NOVA.id);
      repository.failNextWrite();
      await transaction.deleteProject(PROJECT.id);
    });
    await expect(result).rejects.toThrow(StorageError);
    expect(await listClients()).toEqual([HARBOR, NOVA]);
  });

  test('isolates a transaction from a concurrent one that fails', async () => {
    repository.failNextWrite();
    await Promise.allSettled([
      runTransaction((transaction) => transaction.deleteAllRecords()),
      runTransaction((transaction) => transaction.deleteClient(NOVA.id)),
    ]);
    expect(await listClients()).toEqual([HARBOR]);
  });
});
