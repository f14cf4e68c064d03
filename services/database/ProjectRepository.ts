import type { Client, JoinedProject, Payment, Project, Settings } from '@/types/model';

export type ProjectScope = { projectId: string } | { clientId: string } | 'all';

/** Row-level operations without business rules. `upsert` methods insert or update by `id`. */
export interface RepositoryTransaction {
  readSettings(): Promise<Settings | null>;
  writeSettings(settings: Settings): Promise<void>;

  /** Ordered by `createdAt`, then `id`. */
  listClients(): Promise<Client[]>;
  findClientById(clientId: string): Promise<Client | null>;
  /** Compares names by `getClientKey`. */
  findClientByName(name: string): Promise<Client | null>;
  upsertClients(clients: Client[]): Promise<void>;
  deleteClient(clientId: string): Promise<void>;

  /** Ordered by `dueDate` with null last, then `createdAt`, then `id`. */
  listProjects(scope: ProjectScope): Promise<JoinedProject[]>;
  hasProjects(clientId: string): Promise<boolean>;
  upsertProjects(projects: Project[]): Promise<void>;
  reassignProjects(sourceClientId: string, targetClientId: string): Promise<void>;
  /** Also deletes the project's payments. */
  deleteProject(projectId: string): Promise<void>;

  upsertPayments(payments: Payment[]): Promise<void>;
  deletePayments(paymentIds: string[]): Promise<void>;

  /** Deletes every client, project and payment. */
  deleteAllRecords(): Promise<void>;
}

export interface ProjectRepository {
  /**
   * Runs `operation` atomically, after every transaction that was started before it. On any
   * failure it rolls back and rejects with a `StorageError`.
   */
  runInTransaction<Result>(
    operation: (transaction: RepositoryTransaction) => Promise<Result>,
  ): Promise<Result>;
}
