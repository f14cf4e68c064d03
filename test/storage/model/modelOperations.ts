import * as fc from 'fast-check';
import { parseBackupText } from '@/services/backup/backupReader';
import { serializeBackup } from '@/services/backup/backupWriter';
import type { Command } from '@/services/Command';
import { updateSettings } from '@/services/datasetCommands';
import type { ProjectTransition } from '@/types/projectForm';
import { createEditDraft, EMPTY_PROJECT_DRAFT } from '@/utils/projectDraft';
import { validateProjectDraft } from '@/utils/projectValidation';
import { NOW, TIME_ZONE, TODAY, US_FORMATTERS } from '../../support/factories';
import type { TestStore } from '../../support/testStore';
import {
  cloneState,
  findClientId,
  getModelBalance,
  isModelUnpaid,
  listExistingClientIds,
  resolveClientId,
  type ModelState,
} from './referenceModel';

export interface Simulation {
  app: TestStore;
  state: ModelState;
  pendingUndos: { undo: Command; undoModel: () => void }[];
  backup?: { text: string; state: ModelState };
  idCount: number;
}

const indexes = fc.nat(50);
const clientNames = fc.constantFrom('Nova', 'NOVA', 'École', 'école', 'Ecole', 'Harbor');
const dates = fc.constantFrom('2026-11-30', '2026-12-31', '2027-01-11', TODAY);
const transitions = fc.constantFrom<ProjectTransition>(
  'invoice',
  'invoice',
  'pay',
  'pay',
  'reactivate',
);

const saveFields = {
  index: fc.option(indexes, { freq: 2 }),
  clientName: clientNames,
  amountMinor: fc.constantFrom(0, 100, 2435, 102435),
  dueDate: fc.option(fc.oneof(dates, fc.constantFrom('2027-01-16', '2027-01-17'))),
  invoicedOn: dates,
  removesPayment: fc.boolean(),
  newPayment: fc.option(
    fc.record({ amountMinor: fc.constantFrom(1, 100, 2435, 100000), receivedOn: dates }),
    { freq: 2 },
  ),
};

function createOperationArbitrary<Type extends string, Fields>(
  type: Type,
  weight: number,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  return { weight, arbitrary: fc.record<Fields>(fields).map((values) => ({ type, ...values })) };
}

export const operations = fc.oneof(
  createOperationArbitrary('save', 6, saveFields),
  createOperationArbitrary('transition', 5, { index: indexes, transition: transitions }),
  createOperationArbitrary('delete', 3, { index: indexes }),
  createOperationArbitrary('rename', 2, { index: indexes, name: clientNames }),
  createOperationArbitrary('undo', 4, { index: indexes }),
  createOperationArbitrary('settings', 1, { paymentTermDays: fc.constantFrom(0, 12, 30) }),
  createOperationArbitrary('backup', 1, {}),
  createOperationArbitrary('restore', 1, {}),
);

type Operation = typeof operations extends fc.Arbitrary<infer Value> ? Value : never;
type OperationOf<Type> = Extract<Operation, { type: Type }>;

function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

async function applySave(simulation: Simulation, operation: OperationOf<'save'>) {
  const { app, state } = simulation;
  const { clientName, amountMinor, dueDate, newPayment } = operation;
  const existingId =
    operation.index === null ? undefined : pickItem(Object.keys(state.projects), operation.index);
  const existing = existingId === undefined ? undefined : state.projects[existingId];
  const projectId = existingId ?? `project-${simulation.idCount++}`;
  const invoicedOn = existing?.invoicedOn ? operation.invoicedOn : null;
  const payments = [
    ...(existing?.payments.slice(operation.removesPayment ? 1 : 0) ?? []),
    ...(newPayment ? [{ id: `payment-${simulation.idCount++}`, ...newPayment }] : []),
  ];

  const toText = (value: number) => (value / 100).toFixed(2);
  const initialDraft = existing
    ? createEditDraft(app.findProject(projectId)!, '.', TIME_ZONE)
    : EMPTY_PROJECT_DRAFT;
  const draftPayments = payments.map((payment) => ({
    ...payment,
    amountText: toText(payment.amountMinor),
  }));
  const draft = {
    name: 'Job',
    notes: '',
    clientName,
    dueDate,
    invoicedOn,
    amountText: toText(amountMinor),
    payments: draftPayments,
  };
  const { values } = validateProjectDraft(draft, {
    initialDraft,
    today: TODAY,
    formatter: US_FORMATTERS,
  });
  if (values) await app.saveProject(projectId, values);

  const project = {
    clientId: findClientId(state, clientName) ?? state.clients.length,
    amountMinor,
    dueDate,
    invoicedOn,
    payments,
  };
  if (getModelBalance(project) < 0) return;
  state.clients[project.clientId] ??= { name: clientName };
  state.projects[projectId] = project;
}

async function applyTransition(
  { app, state, pendingUndos }: Simulation,
  projectId: string,
  transition: ProjectTransition,
) {
  const project = state.projects[projectId];
  const { undo, changedProjects } = await app.transitionProject(projectId, transition);
  const previousInvoicedOn = project.invoicedOn;

  if (transition === 'pay' && isModelUnpaid(project)) {
    const { id } = changedProjects[0].payments.find(
      (payment) => !project.payments.some((known) => known.id === payment.id),
    )!;
    project.payments.push({ id, amountMinor: getModelBalance(project), receivedOn: TODAY });
    const undoModel = () => {
      const current = state.projects[projectId];
      if (current) current.payments = current.payments.filter((payment) => payment.id !== id);
    };
    pendingUndos.push({ undo: undo!, undoModel });
  } else if (transition === (previousInvoicedOn === null ? 'invoice' : 'reactivate')) {
    project.invoicedOn = transition === 'invoice' ? TODAY : null;
    const undoModel = () => {
      if (state.projects[projectId]) state.projects[projectId].invoicedOn = previousInvoicedOn;
    };
    pendingUndos.push({ undo: undo!, undoModel });
  }
}

async function applyDelete({ app, state, pendingUndos }: Simulation, projectId: string) {
  const project = state.projects[projectId];
  const { undo } = await app.deleteProject(projectId);
  delete state.projects[projectId];
  const undoModel = () => {
    state.projects[projectId] = { ...project, clientId: resolveClientId(state, project.clientId) };
  };
  pendingUndos.push({ undo: undo!, undoModel });
}

/** Merges when another client has the name, as the rename sheet does. */
async function applyRename({ app, state }: Simulation, { index, name }: OperationOf<'rename'>) {
  const clientId = pickItem(listExistingClientIds(state), index);
  if (clientId === undefined) return;
  const getStoredId = (id: number) =>
    app.store
      .getSnapshot()
      .projects.find(({ clientName }) => clientName === state.clients[id].name)!.clientId;

  const targetId = findClientId(state, name) ?? clientId;
  if (targetId === clientId) {
    await app.renameClient(getStoredId(clientId), name);
    state.clients[clientId].name = name;
    return;
  }
  await app.mergeClients(getStoredId(clientId), getStoredId(targetId));
  state.clients[clientId].mergedIntoId = targetId;
  for (const project of Object.values(state.projects)) {
    if (project.clientId === clientId) project.clientId = targetId;
  }
}

async function applyRestore({ app, state, pendingUndos, backup }: Simulation) {
  if (!backup) return;
  // In the app, no other Undo toast outlives a restore or its Undo.
  const replaceState = (nextState: ModelState) => {
    Object.assign(state, cloneState(nextState));
    pendingUndos.length = 0;
  };
  const previousState = cloneState(state);
  const { undo } = await app.replaceDataset(parseBackupText(backup.text).value!);
  replaceState(backup.state);
  pendingUndos.push({ undo: undo!, undoModel: () => replaceState(previousState) });
}

/** Applies `operation` to both the real store and the reference model. */
export async function applyOperation(simulation: Simulation, operation: Operation) {
  const { app, state, pendingUndos } = simulation;
  const projectId =
    'index' in operation ? pickItem(Object.keys(state.projects), operation.index ?? 0) : undefined;

  switch (operation.type) {
    case 'save':
      return applySave(simulation, operation);
    case 'transition':
      return projectId && applyTransition(simulation, projectId, operation.transition);
    case 'delete':
      return projectId && applyDelete(simulation, projectId);
    case 'rename':
      return applyRename(simulation, operation);
    case 'restore':
      return applyRestore(simulation);
    case 'backup':
      simulation.backup = {
        text: serializeBackup(await app.store.readDataset(), NOW),
        state: cloneState(state),
      };
      return;
    case 'settings':
      state.paymentTermDays = operation.paymentTermDays;
      return app.executeCommand((context) =>
        updateSettings(context, { paymentTermDays: operation.paymentTermDays }),
      );
    case 'undo':
      for (const { undo, undoModel } of pendingUndos.splice(
        operation.index % pendingUndos.length,
        1,
      )) {
        await app.executeCommand(undo);
        undoModel();
      }
  }
}
