import type { ReactElement } from 'react';
import { useCalendar, useFormatters } from '@/contexts/RegionalContext';
import { useBackupRestore } from '@/hooks/useBackupRestore';
import { toLocalDate } from '@/utils/timeZone';
import { ActionButton } from '../common/ActionButton';
import { MessageCard } from '../common/MessageCard';
import { BackupComparison } from './BackupComparison';

export function RestoreCard(): ReactElement {
  const { backup, isPicking, isRestoring, pickBackup, restoreBackup } = useBackupRestore();
  const { timeZone } = useCalendar();
  const { formatLongDate } = useFormatters();

  if (backup === null) {
    return (
      <MessageCard
        icon="folder-open-outline"
        title="Find your backup"
        message="Its name starts with toolroll-backup."
      >
        <ActionButton label="Choose a file" isBusy={isPicking} onPress={pickBackup} />
      </MessageCard>
    );
  }
  if (backup.error !== undefined) {
    return (
      <MessageCard
        icon="warning-outline"
        iconColor="error"
        title="Can’t use this file"
        message={backup.error}
        detail="Nothing on this phone was changed."
      >
        <ActionButton label="Choose another file" isBusy={isPicking} onPress={pickBackup} />
      </MessageCard>
    );
  }

  const contents = backup.value;
  return (
    <MessageCard
      title="Ready to restore"
      message={`Saved on ${formatLongDate(toLocalDate(contents.exportedAt, timeZone))}`}
    >
      <BackupComparison backup={contents} />
      <ActionButton
        label="Restore this backup"
        isBusy={isRestoring}
        isDisabled={isPicking}
        onPress={() => restoreBackup(contents)}
      />
      <ActionButton
        label="Choose another file"
        appearance="plain"
        isBusy={isPicking}
        isDisabled={isRestoring}
        onPress={pickBackup}
      />
    </MessageCard>
  );
}
