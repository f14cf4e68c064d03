import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { ExportKind } from '@/services/exportFiles';
import { CanvasNote } from '../common/CanvasNote';
import { ChoiceChipGroup, type ChipOption } from '../common/ChoiceChipGroup';
import { ScreenTitleBar } from '../navigation/ScreenTitleBar';
import { ScrollScreen } from '../navigation/ScrollScreen';
import { ExportFileCard } from './ExportFileCard';

const KIND_OPTIONS: ChipOption<ExportKind>[] = [
  { value: 'projects', label: 'Projects' },
  { value: 'payments', label: 'Payments' },
];

/** Exports the payments of the `year` route parameter, or else lets the user choose the content. */
export function SpreadsheetScreen(): ReactElement {
  const year = Number(useLocalSearchParams<{ year?: string }>().year) || null;
  const [pickedKind, setPickedKind] = useState<ExportKind>('projects');
  const kind = year === null ? pickedKind : 'payments';

  return (
    <ScrollScreen
      header={
        <>
          <ScreenTitleBar
            title="Spreadsheet"
            summary={year === null ? 'Your data' : `Payments in ${year}`}
            hasBackButton
          />
          {year === null && (
            <ChoiceChipGroup
              accessibilityLabel="Content"
              surface="canvas"
              options={KIND_OPTIONS}
              selectedValue={kind}
              onSelect={setPickedKind}
            />
          )}
        </>
      }
    >
      <ExportFileCard key={kind} kind={kind} year={year} />
      <CanvasNote>
        Opens in Excel, Numbers and Google Sheets. To move to a new phone, save a backup instead.
      </CanvasNote>
    </ScrollScreen>
  );
}
