import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from '@/constants/limits';
import type { CalendarDate } from '@/types/model';
import type { ParseResult } from '@/types/parseResult';
import { listPaymentsInYear } from '@/utils/earnings';
import { listPayments } from '@/utils/paymentRules';
import { pluralize } from '@/utils/pluralize';
import { serializeBackup } from './backup/backupWriter';
import { serializePaymentsCsv, serializeProjectsCsv, type CsvOptions } from './csvExport';
import type { SharedFile } from './platform/PlatformServices';
import type { ProjectStore } from './projectStore';

export type ExportKind = 'backup' | 'projects' | 'payments';

export interface ExportRequest extends CsvOptions {
  kind: ExportKind;
  /** Restricts a payments export to one year. */
  year: number | null;
  today: CalendarDate;
}

export interface ExportFile extends SharedFile {
  /** "12 projects · 4 clients · 9 payments" */
  summary: string;
}

function createCsvFile(baseName: string, text: string, summary: string): ExportFile {
  return {
    name: `${baseName}.csv`,
    mimeType: 'text/csv',
    uniformTypeIdentifier: 'public.comma-separated-values-text',
    bytes: new TextEncoder().encode(text),
    summary,
  };
}

async function createBackupFile(
  store: ProjectStore,
  today: CalendarDate,
): Promise<ParseResult<ExportFile>> {
  const dataset = await store.readDataset();
  const bytes = new TextEncoder().encode(serializeBackup(dataset, new Date().toISOString()));
  if (bytes.length > MAX_BACKUP_BYTES) {
    return {
      error: `This backup would be over ${MAX_BACKUP_MEGABYTES} MB, too large to restore. Export a spreadsheet, then delete some old projects.`,
    };
  }
  const counts = [
    pluralize(dataset.projects.length, 'project'),
    pluralize(dataset.clients.length, 'client'),
    pluralize(dataset.payments.length, 'payment'),
  ];
  return {
    value: {
      name: `toolroll-backup-${today}.json`,
      mimeType: 'application/json',
      uniformTypeIdentifier: 'public.json',
      bytes,
      summary: counts.join(' · '),
    },
  };
}

export async function createExportFile(
  store: ProjectStore,
  request: ExportRequest,
): Promise<ParseResult<ExportFile>> {
  const { kind, year, today } = request;
  if (kind === 'backup') return createBackupFile(store, today);

  const { projects } = store.getSnapshot();
  if (kind === 'projects') {
    const text = serializeProjectsCsv(projects, request);
    return {
      value: createCsvFile(
        `toolroll-projects-${today}`,
        text,
        pluralize(projects.length, 'project'),
      ),
    };
  }

  const payments = year === null ? listPayments(projects) : listPaymentsInYear(projects, year);
  const text = serializePaymentsCsv(projects, year, request);
  return {
    value: createCsvFile(
      `toolroll-payments-${year ?? today}`,
      text,
      pluralize(payments.length, 'payment'),
    ),
  };
}
