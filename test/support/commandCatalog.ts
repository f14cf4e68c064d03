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
  create: (app) => app.saveProject('new', { clientName: 'Third' }),
  edit: (app) => app.saveProject('active', { clientName: 'Third', payments: [PAYMENT] }),
  'edit and invoice': (app) => app.saveProject('active', { clientName: 'First' }, 'invoice'),
  invoice: (app) => app.transitionProject('active', 'invoice'),
  reactivate: (app) => app.transitionProject('invoiced', 'reactivate'),
  pay: (app) => app.transitionProject('invoiced', 'pay'),
  delete: (app) => app.deleteProject('invoiced'),
  rename: (app) => app.renameClient('first', 'Renamed'),
  merge: (app) => app.mergeClients('first', 'second'),
  'update settings': (app) =>
    app.executeCommand((context) => updateSettings(context, { paymentTermDays: 7 })),
  restore: (app) =>
    app.replaceDataset(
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
      return () => app.executeCommand(undo!);
    },
  ]),
];
