import { router } from 'expo-router';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { RESTORE_UNDO_TIMEOUT_MS } from '@/constants/limits';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useProjectStore, useStoreValue } from '@/contexts/ProjectStoreContext';
import { useToasts } from '@/contexts/ToastContext';
import { readBackupFile } from '@/services/backup/backupReader';
import type { BackupContents } from '@/services/backup/backupSchema';
import type { Command } from '@/services/Command';
import { replaceDataset } from '@/services/datasetCommands';
import type { ParseResult } from '@/types/parseResult';
import { pluralize } from '@/utils/pluralize';
import { useCommandRunner } from './useCommandRunner';
import { useExclusiveTask } from './useExclusiveTask';

const READ_ERROR = { error: 'This file couldn’t be read. Copy it to this phone, then try again.' };

interface BackupRestore {
  /** Null until a file is picked. */
  backup: ParseResult<BackupContents> | null;
  isPicking: boolean;
  isRestoring: boolean;
  pickBackup: () => void;
  restoreBackup: (contents: BackupContents) => void;
}

export function useBackupRestore(): BackupRestore {
  const { pickFile, requestConfirmation } = usePlatformServices();
  const projectCount = useStoreValue('projects').length;
  const store = useProjectStore();
  const runCommand = useCommandRunner();
  const toasts = useToasts();
  const pickTask = useExclusiveTask();
  const restoreTask = useExclusiveTask();
  const [backup, setBackup] = useState<BackupRestore['backup']>(null);

  async function pickBackup(): Promise<void> {
    const result = await pickFile(readBackupFile).catch(() => READ_ERROR);
    if (!result) return;
    setBackup(result);
    AccessibilityInfo.announceForAccessibility(result.error ?? 'The backup is ready to restore');
  }

  function offerUndo(undo: Command): void {
    const dismissToast = toasts.showUndo({
      message: 'Backup restored',
      timeoutMs: RESTORE_UNDO_TIMEOUT_MS,
      onUndo: async () => (await runCommand(undo)) !== null,
    });
    // This Undo replaces all data, so it would erase any later write.
    const unsubscribe = store.subscribe(() => {
      dismissToast();
      unsubscribe();
    });
  }

  async function restoreBackup(contents: BackupContents): Promise<void> {
    const isConfirmed =
      projectCount === 0 ||
      (await requestConfirmation({
        title: 'Replace everything on this phone?',
        message:
          `Your ${pluralize(projectCount, 'project')}, payments and settings will be replaced by ` +
          `the backup, which has ${pluralize(contents.projects.length, 'project')}.`,
        confirmLabel: 'Replace',
        cancelLabel: 'Keep my data',
      }));
    if (!isConfirmed) return;

    const result = await runCommand((context) => replaceDataset(context, contents));
    if (!result?.undo) return;
    // Earlier Undo toasts do not apply to the restored data.
    toasts.dismissAll();
    offerUndo(result.undo);
    router.dismissTo('/');
  }

  return {
    backup,
    isPicking: pickTask.isRunning,
    isRestoring: restoreTask.isRunning,
    pickBackup: () => void pickTask.runExclusively(pickBackup),
    restoreBackup: (contents) => void restoreTask.runExclusively(() => restoreBackup(contents)),
  };
}
