import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useStoreValue } from '@/contexts/ProjectStoreContext';
import { mergeClients, renameClient } from '@/services/clientCommands';
import { getClientKey } from '@/utils/clientKey';
import type { ClientSummary } from '@/utils/clientSummaries';
import { pluralize } from '@/utils/pluralize';
import { useCommandRunner } from './useCommandRunner';

/**
 * Returns a function that renames `client`, or merges it into the client that has `name` once the
 * user agrees. It resolves to the remaining client's id, or null when nothing was written.
 */
export function useClientRename(client: ClientSummary): (name: string) => Promise<string | null> {
  const projects = useStoreValue('projects');
  const runCommand = useCommandRunner();
  const { requestConfirmation } = usePlatformServices();

  return async (name) => {
    const nameKey = getClientKey(name);
    const target = projects.find(
      ({ clientId, clientName }) => clientId !== client.id && getClientKey(clientName) === nameKey,
    );
    if (!target) {
      const result = await runCommand((context) => renameClient(context, client.id, name));
      return result && client.id;
    }

    const isConfirmed = await requestConfirmation({
      title: `Merge with ${target.clientName}?`,
      message:
        `You already have a client with this name. Merging moves ${pluralize(client.total.projectCount, 'project')} ` +
        `from ${client.name} to ${target.clientName}, and can’t be undone.`,
      confirmLabel: 'Merge',
      cancelLabel: 'Keep separate',
    });
    if (!isConfirmed) return null;
    const result = await runCommand((context) => mergeClients(context, client.id, target.clientId));
    return result && target.clientId;
  };
}
