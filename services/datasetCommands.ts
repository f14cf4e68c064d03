import type { Dataset, Settings } from '@/types/model';
import { listPayments } from '@/utils/paymentRules';
import type { CommandContext, CommandResult } from './Command';
import type { RepositoryTransaction } from './database/ProjectRepository';

async function requireSettings(transaction: RepositoryTransaction): Promise<Settings> {
  const settings = await transaction.readSettings();
  if (!settings) throw new Error('The settings table has no row');
  return settings;
}

export async function updateSettings(
  { transaction }: CommandContext,
  changes: Partial<Settings>,
): Promise<CommandResult> {
  const changedSettings = { ...(await requireSettings(transaction)), ...changes };
  await transaction.writeSettings(changedSettings);
  return { changedSettings };
}

export async function readDataset(transaction: RepositoryTransaction): Promise<Dataset> {
  const joinedProjects = await transaction.listProjects('all');
  return {
    settings: await requireSettings(transaction),
    clients: await transaction.listClients(),
    projects: joinedProjects.map(({ clientName, payments, ...project }) => project),
    payments: listPayments(joinedProjects),
  };
}

export async function writeDataset(
  transaction: RepositoryTransaction,
  dataset: Dataset,
): Promise<void> {
  await transaction.deleteAllRecords();
  await transaction.writeSettings(dataset.settings);
  await transaction.upsertClients(dataset.clients);
  await transaction.upsertProjects(dataset.projects);
  await transaction.upsertPayments(dataset.payments);
}

export async function replaceDataset(
  { transaction }: CommandContext,
  dataset: Dataset,
): Promise<CommandResult> {
  const previousDataset = await readDataset(transaction);
  await writeDataset(transaction, dataset);
  return {
    changedScope: 'all',
    changedSettings: dataset.settings,
    undo: (undoContext) => replaceDataset(undoContext, previousDataset),
  };
}
