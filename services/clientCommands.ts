import type { Client } from '@/types/model';
import type { CommandContext, CommandResult } from './Command';

/** Returns the id of the client with `client.name`, inserting `client` when there is none. */
export async function findOrInsertClient(
  { transaction }: CommandContext,
  client: Client,
): Promise<string> {
  const existingClient = await transaction.findClientByName(client.name);
  if (existingClient) return existingClient.id;
  await transaction.upsertClients([client]);
  return client.id;
}

export async function removeClientIfOrphaned(
  { transaction, removedClients }: CommandContext,
  clientId: string,
): Promise<void> {
  if (await transaction.hasProjects(clientId)) return;
  const client = await transaction.findClientById(clientId);
  if (client) removedClients.set(clientId, { client });
  await transaction.deleteClient(clientId);
}

/**
 * Returns the id of the client that now represents `clientId`: the same row, the target of its
 * merge, a client recreated with its name, or else its reinserted row.
 */
export async function restoreClient(context: CommandContext, clientId: string): Promise<string> {
  if (await context.transaction.findClientById(clientId)) return clientId;
  const removedClient = context.removedClients.get(clientId);
  if (!removedClient) throw new Error(`removedClients has no entry for clientId ${clientId}`);
  return 'mergedIntoId' in removedClient
    ? restoreClient(context, removedClient.mergedIntoId)
    : findOrInsertClient(context, removedClient.client);
}

/** Fails on the unique constraint when another client has `name`. */
export async function renameClient(
  { transaction }: CommandContext,
  clientId: string,
  name: string,
): Promise<CommandResult> {
  const client = await transaction.findClientById(clientId);
  if (!client) return {};
  await transaction.upsertClients([{ ...client, name }]);
  return { changedScope: { clientId } };
}

export async function mergeClients(
  { transaction, removedClients }: CommandContext,
  sourceClientId: string,
  targetClientId: string,
): Promise<CommandResult> {
  if (sourceClientId === targetClientId || !(await transaction.hasProjects(sourceClientId)))
    return {};
  await transaction.reassignProjects(sourceClientId, targetClientId);
  await transaction.deleteClient(sourceClientId);
  removedClients.set(sourceClientId, { mergedIntoId: targetClientId });
  return { changedScope: { clientId: targetClientId } };
}
