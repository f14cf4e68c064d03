import { mergeClients, renameClient } from '@/services/clientCommands';
import type { Command } from '@/services/Command';
import { replaceDataset, writeDataset } from '@/services/datasetCommands';
import { deleteProject, saveProject } from '@/services/projectCommands';
import { loadProjectStore } from '@/services/projectStore';
import { transitionProject } from '@/services/transitionCommands';
import type { Dataset } from '@/types/model';
import type { ProjectTransition, ProjectValues } from '@/types/projectForm';
import { createDataset, createValues, SETTINGS, TIME_ZONE } from './factories';
import { createTestDatabase } from './testDatabase';

/** Opens a store on real SQLite that holds `dataset`, with one method for each command. */
export async function openTestStore(dataset = createDataset([]), timeZone = TIME_ZONE) {
  const database = createTestDatabase();
  const repository = await database.openRepository();
  await repository.runInTransaction((transaction) => writeDataset(transaction, dataset));
  const store = await loadProjectStore(repository, SETTINGS);
  const executeCommand = (command: Command) => store.executeCommand(command, timeZone);

  return {
    database,
    repository,
    store,
    executeCommand,
    findProject: (projectId: string) =>
      store.getSnapshot().projects.find(({ id }) => id === projectId),
    listClientNames: () => database.readTables().clients.map(({ name }) => name),
    saveProject: (
      projectId: string,
      values: Partial<ProjectValues> = {},
      transition?: ProjectTransition,
    ) =>
      executeCommand((context) =>
        saveProject(context, projectId, createValues(values), transition),
      ),
    transitionProject: (projectId: string, transition: ProjectTransition) =>
      executeCommand((context) => transitionProject(context, projectId, transition)),
    deleteProject: (projectId: string) =>
      executeCommand((context) => deleteProject(context, projectId)),
    renameClient: (clientId: string, name: string) =>
      executeCommand((context) => renameClient(context, clientId, name)),
    mergeClients: (sourceId: string, targetId: string) =>
      executeCommand((context) => mergeClients(context, sourceId, targetId)),
    replaceDataset: (nextDataset: Dataset) =>
      executeCommand((context) => replaceDataset(context, nextDataset)),
  };
}

export type TestStore = Awaited<ReturnType<typeof openTestStore>>;

export function sortById<Row extends { id: string }>(rows: Row[]) {
  return [...rows].sort((left, right) => (left.id < right.id ? -1 : 1));
}

/** Asserts that the snapshot, from which every screen renders, equals the stored rows. */
export async function expectSnapshotToMatchDatabase({ store, repository }: TestStore) {
  const reloadedSnapshot = (await loadProjectStore(repository, SETTINGS)).getSnapshot();
  expect(sortById(store.getSnapshot().projects)).toEqual(sortById(reloadedSnapshot.projects));
  expect(store.getSnapshot().settings).toEqual(reloadedSnapshot.settings);
}
