import { STORAGE_ERROR_MESSAGE } from '@/constants/messages';
import { useProjectStore } from '@/contexts/ProjectStoreContext';
import { useCalendar } from '@/contexts/RegionalContext';
import { useToasts } from '@/contexts/ToastContext';
import type { Command } from '@/services/Command';
import type { ExecutionResult } from '@/services/projectStore';

/** Resolves to null after it has shown the storage error toast. */
type RunCommand = (command: Command) => Promise<ExecutionResult | null>;

export function useCommandRunner(): RunCommand {
  const store = useProjectStore();
  const toasts = useToasts();
  const { timeZone } = useCalendar();

  return (command) =>
    store.executeCommand(command, timeZone).catch(() => {
      toasts.showError(STORAGE_ERROR_MESSAGE);
      return null;
    });
}
