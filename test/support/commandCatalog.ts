import { updateSettings } from '@/services/datasetCommands';
import type { ExecutionResult } from '@/services/projectStore';
import { createDataset, createJoinedProject, NOW, SETTINGS, TODAY } from './factories';
import type { TestStore } from './testStore';

/** The rows on which `COMMANDS` operate. */
export const COMMAND_PROJECTS = [
  createJoinedProject({ name: 'Active', clientName: 'First', payments: [{}] }),
  createJoinedProject({ name: 'Invoiced', clientName: 'Second', invoicedAt: NOW, payments: [{}] }),
];

const PAYMENT = { id: 'new-payment', amountMinor: 500, receivedOn: TODAY };

type PrepareCommand = (app: TestStore) => Promise<() => Promise<ExecutionResult>>;

const FORWARD_COMMANDS: Record<string, (app: TestStore) => Promise<ExecutionResult>> = {
  create: (app) => app.save('new', { clientName: 'Third' }),
  edit: (app) => app.save('active', { clientName: 'Third', payments: [PAYMENT] }),
  'edit and invoice': (app) => app.save('active', { clientName: 'First' }, 'invoice'),
  invoice: (app) => app.transition('active', 'invoice'),
  reactivate: (app) => app.transition('invoiced', 'reactivate'),
  pay: (app) => app.transition('invoiced', 'pay'),
  delete: (app) => app.remove('invoiced'),
  rename: (app) => app.rename('first', 'Renamed'),
  merge: (app) => app.merge('first', 'second'),
  'update settings': (app) =>
    app.execute((context) => updateSettings(context, { paymentTermDays: 7 })),
  restore: (app) =>
    app.replace(
      createDataset([createJoinedProject({ payments: [{}] })], {
        ...SETTINGS,
        currencyCode: 'EUR',
      }),
    ),
};

/** Every command and every Undo. Each entry runs its preconditions and returns the command. */
export const COMMANDS: [name: string, prepareCommand: PrepareCommand][] = [
  ...Object.entries(FORWARD_COMMANDS).map(([name, runCommand]): [string, PrepareCommand] => [
    name,
    async (app) => () => runCommand(app),
  ]),
  ...['invoice', 'reactivate', 'pay', 'delete', 'restore'].map((name): [string, PrepareCommand] => [
    `undo ${name}`,
    async (app) => {
      const { undo } = await FORWARD_COMMANDS[name](app);
      return () => app.execute(undo!);
    },
  ]),
];
