import type { Dataset, JoinedProject, Settings } from '@/types/model';
import type { Command, CommandResult, RemovedClient } from './Command';
import type { ProjectRepository, ProjectScope } from './database/ProjectRepository';
import { readDataset } from './datasetCommands';

export interface StoreSnapshot {
  /** In no specific order. A project keeps its object identity until a command changes it. */
  projects: JoinedProject[];
  settings: Settings;
  lastCreatedProjectId: string | null;
}

export interface ExecutionResult extends CommandResult {
  changedProjects: JoinedProject[];
}

/** An in-memory copy of the database that changes only after a transaction commits. */
export interface ProjectStore {
  getSnapshot: () => StoreSnapshot;
  subscribe: (listener: () => void) => () => void;
  executeCommand: (command: Command, timeZone: string) => Promise<ExecutionResult>;
  readDataset: () => Promise<Dataset>;
}

function replaceProjects(
  projects: JoinedProject[],
  scope: ProjectScope,
  changedProjects: JoinedProject[],
): JoinedProject[] {
  if (scope === 'all') return changedProjects;
  const staleIds = new Set(
    'projectId' in scope ? [scope.projectId] : changedProjects.map(({ id }) => id),
  );
  return projects.filter(({ id }) => !staleIds.has(id)).concat(changedProjects);
}

function applyResult(snapshot: StoreSnapshot, result: ExecutionResult): StoreSnapshot {
  return {
    projects: result.changedScope
      ? replaceProjects(snapshot.projects, result.changedScope, result.changedProjects)
      : snapshot.projects,
    settings: result.changedSettings ?? snapshot.settings,
    lastCreatedProjectId: result.createdProjectId ?? snapshot.lastCreatedProjectId,
  };
}

/** Reads the database. On first launch it stores `initialSettings`. */
export async function loadProjectStore(
  repository: ProjectRepository,
  initialSettings: Settings,
): Promise<ProjectStore> {
  const listeners = new Set<() => void>();
  const removedClients = new Map<string, RemovedClient>();

  let snapshot = await repository.runInTransaction<StoreSnapshot>(async (transaction) => {
    const projects = await transaction.listProjects('all');
    const storedSettings = await transaction.readSettings();
    if (!storedSettings) await transaction.writeSettings(initialSettings);
    return { projects, settings: storedSettings ?? initialSettings, lastCreatedProjectId: null };
  });

  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async executeCommand(command, timeZone) {
      const result = await repository.runInTransaction(async (transaction) => {
        const now = new Date().toISOString();
        const commandResult = await command({ transaction, now, timeZone, removedClients });
        const { changedScope } = commandResult;
        const changedProjects = changedScope ? await transaction.listProjects(changedScope) : [];
        return { ...commandResult, changedProjects };
      });
      snapshot = applyResult(snapshot, result);
      listeners.forEach((listener) => listener());
      return result;
    },
    readDataset: () => repository.runInTransaction(readDataset),
  };
}
