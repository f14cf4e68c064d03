import type { Dataset, Instant } from '@/types/model';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupSchema';

export function serializeBackup(dataset: Dataset, exportedAt: Instant): string {
  const backup = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, ...dataset };
  return `${JSON.stringify(backup, null, 2)}\n`;
}
