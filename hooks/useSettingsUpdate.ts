import { updateSettings } from '@/services/datasetCommands';
import type { Settings } from '@/types/model';
import { useCommandRunner } from './useCommandRunner';

/** The returned function resolves to false when the write failed. */
export function useSettingsUpdate(): (changes: Partial<Settings>) => Promise<boolean> {
  const runCommand = useCommandRunner();
  return async (changes) =>
    (await runCommand((context) => updateSettings(context, changes))) !== null;
}
