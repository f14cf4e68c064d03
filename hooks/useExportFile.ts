import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useProjectStore } from '@/contexts/ProjectStoreContext';
import { useCalendar, useFormatters } from '@/contexts/RegionalContext';
import { createExportFile, type ExportFile, type ExportKind } from '@/services/exportFiles';
import type { ParseResult } from '@/types/parseResult';

const READ_ERROR = { error: 'Toolroll couldn’t read your data. Nothing was changed.' };

interface ExportFileState {
  /** Null while the file is being prepared. */
  result: ParseResult<ExportFile> | null;
  prepareFile: () => void;
}

/** Prepares the file on focus and after each write, so that it never holds outdated data. */
export function useExportFile(kind: ExportKind, year: number | null): ExportFileState {
  const store = useProjectStore();
  const { today, timeZone } = useCalendar();
  const { currencyCode, decimalSeparator } = useFormatters();
  const [result, setResult] = useState<ExportFileState['result']>(null);

  const prepareFile = useCallback(() => {
    setResult(null);
    const request = { kind, year, today, timeZone, currencyCode, decimalSeparator };
    // The timer lets the working state render before serialization blocks the thread.
    setTimeout(() => createExportFile(store, request).then(setResult, () => setResult(READ_ERROR)));
  }, [store, kind, year, today, timeZone, currencyCode, decimalSeparator]);

  useFocusEffect(
    useCallback(() => {
      prepareFile();
      return store.subscribe(prepareFile);
    }, [store, prepareFile]),
  );

  return { result, prepareFile };
}
