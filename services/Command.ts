import type { Client, Instant, JoinedProject, Settings } from '@/types/model';
import type { ProjectScope, RepositoryTransaction } from './database/ProjectRepository';

/** What Undo needs to find the client of a deleted project after the client's row is gone. */
export type RemovedClient = { client: Client } | { mergedIntoId: string };

export interface CommandContext {
  transaction: RepositoryTransaction;
  now: Instant;
  timeZone: string;
  /** Keyed by client id, and held in memory only. */
  removedClients: Map<string, RemovedClient>;
}

export interface CommandResult {
  /** The projects that the store must read again. */
  changedScope?: ProjectScope;
  changedSettings?: Settings;
  createdProjectId?: string;
  /** Absent when the command changed nothing or has no inverse. */
  undo?: Command;
}

/** A business operation. The store runs it in one transaction. */
export type Command = (context: CommandContext) => Promise<CommandResult>;

export async function findProject(
  { transaction }: CommandContext,
  projectId: string,
): Promise<JoinedProject | null> {
  const [project] = await transaction.listProjects({ projectId });
  return project ?? null;
}
