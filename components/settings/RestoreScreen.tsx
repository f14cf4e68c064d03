import type { ReactElement } from 'react';
import { CanvasNote } from '../common/CanvasNote';
import { ScreenTitleBar } from '../navigation/ScreenTitleBar';
import { ScrollScreen } from '../navigation/ScrollScreen';
import { RestoreCard } from './RestoreCard';

export function RestoreScreen(): ReactElement {
  return (
    <ScrollScreen header={<ScreenTitleBar title="Restore" summary="Your data" hasBackButton />}>
      <RestoreCard />
      <CanvasNote>Restoring replaces all data on this phone.</CanvasNote>
    </ScrollScreen>
  );
}
