import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SHARE_ERROR_MESSAGE } from '@/constants/messages';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useToasts } from '@/contexts/ToastContext';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useExportFile } from '@/hooks/useExportFile';
import type { ExportFile, ExportKind } from '@/services/exportFiles';
import { ActionButton } from '../common/ActionButton';
import { MessageCard } from '../common/MessageCard';

interface ExportFileCardProps {
  kind: ExportKind;
  year?: number | null;
}

/** The working, ready and error states of an export. */
export function ExportFileCard({ kind, year = null }: ExportFileCardProps): ReactElement {
  const { shareFile } = usePlatformServices();
  const toasts = useToasts();
  const { result, prepareFile } = useExportFile(kind, year);
  const { isRunning: isSharing, runExclusively } = useExclusiveTask();

  useEffect(() => {
    if (result) AccessibilityInfo.announceForAccessibility(result.error ?? 'Your file is ready');
  }, [result]);

  // The OS does not report whether the user saved the file or canceled, so no message follows.
  function openShareSheet(file: ExportFile): void {
    void runExclusively(() => shareFile(file).catch(() => toasts.showError(SHARE_ERROR_MESSAGE)));
  }

  if (result === null) {
    return <MessageCard isBusy title="Preparing your file" message="This takes a moment." />;
  }
  if (result.error !== undefined) {
    return (
      <MessageCard
        icon="warning-outline"
        iconColor="error"
        title="Couldn’t make the file"
        message={result.error}
      >
        <ActionButton label="Try again" icon="refresh" onPress={prepareFile} />
      </MessageCard>
    );
  }
  const file = result.value;
  return (
    <MessageCard
      icon="document-text-outline"
      title="Your file is ready"
      message={file.name}
      detail={file.summary}
    >
      <ActionButton
        label="Save or send"
        icon="share-outline"
        isBusy={isSharing}
        onPress={() => openShareSheet(file)}
      />
    </MessageCard>
  );
}
