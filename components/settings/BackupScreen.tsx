import type { ReactElement } from 'react';
import { CanvasNote } from '../common/CanvasNote';
import { ScreenTitleBar } from '../navigation/ScreenTitleBar';
import { ScrollScreen } from '../navigation/ScrollScreen';
import { ExportFileCard } from './ExportFileCard';

export function BackupScreen(): ReactElement {
  return (
    <ScrollScreen
      header={<ScreenTitleBar title="Save a backup" summary="Your data" hasBackButton />}
    >
      <ExportFileCard kind="backup" />
      <CanvasNote>
        {'Keep it somewhere off this phone.\nAnyone who has the file can read it.'}
      </CanvasNote>
    </ScrollScreen>
  );
}
