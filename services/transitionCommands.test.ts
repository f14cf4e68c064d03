import { createDataset, createJoinedProject, NOW } from '@/test/support/factories';
import { openTestStore } from '@/test/support/testStore';
import { listPaymentsInYear } from '@/utils/earnings';
import { isPaid } from '@/utils/paymentRules';

const PROJECT_ID = 'logo-refresh';

afterEach(() => {
  jest.useRealTimers();
});

test('undo of invoicing after an edit reverts only status and invoicedAt', async () => {
  const app = await openTestStore(createDataset([createJoinedProject()]));
  const { undo } = await app.transitionProject(PROJECT_ID, 'invoice');
  await app.saveProject(PROJECT_ID, { name: 'Edited' });
  await app.executeCommand(undo!);
  expect(app.findProject(PROJECT_ID)).toMatchObject({
    name: 'Edited',
    status: 'active',
    invoicedAt: null,
  });
});

test('undo of invoicing after a delete recreates nothing', async () => {
  const app = await openTestStore(createDataset([createJoinedProject()]));
  const { undo } = await app.transitionProject(PROJECT_ID, 'invoice');
  await app.deleteProject(PROJECT_ID);
  await app.executeCommand(undo!);
  expect(app.database.readTables()).toMatchObject({ projects: [], clients: [] });
});

test('undo of moving back to active restores the previous invoicedAt', async () => {
  const app = await openTestStore(createDataset([createJoinedProject({ invoicedAt: NOW })]));
  const { undo } = await app.transitionProject(PROJECT_ID, 'reactivate');
  await app.executeCommand(undo!);
  expect(app.findProject(PROJECT_ID)).toMatchObject({ status: 'invoiced', invoicedAt: NOW });
});

test('a zero-amount invoice can be marked paid', async () => {
  const app = await openTestStore(
    createDataset([createJoinedProject({ invoicedAt: NOW, amountMinor: 0 })]),
  );
  await app.transitionProject(PROJECT_ID, 'pay');
  expect(isPaid(app.findProject(PROJECT_ID)!)).toBe(true);
});

test.each([
  ['Pacific/Kiritimati', '2027-12-31T00:10:00+14:00'],
  ['Asia/Kolkata', '2027-12-31T23:50:00+05:30'],
  ['America/Los_Angeles', '2027-12-31T23:50:00-08:00'],
  ['Pacific/Pago_Pago', '2027-12-31T23:50:00-11:00'],
])('a payment received on 31 December in %s counts in that year', async (timeZone, now) => {
  const app = await openTestStore(
    createDataset([createJoinedProject({ invoicedAt: NOW })]),
    timeZone,
  );
  jest.useFakeTimers({ now: new Date(now) });
  await app.transitionProject(PROJECT_ID, 'pay');
  expect(listPaymentsInYear(app.store.getSnapshot().projects, 2027)).toMatchObject([
    { receivedOn: '2027-12-31' },
  ]);
});
