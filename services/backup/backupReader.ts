import * as v from 'valibot';
import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from '@/constants/limits';
import type { ParseResult } from '@/types/parseResult';
import type { PickedFile } from '../platform/PlatformServices';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupContentsSchema,
  backupHeaderSchema,
  type BackupContents,
} from './backupSchema';
import { findIntegrityError } from './datasetIntegrity';

const NOT_A_BACKUP =
  'This isn’t a Toolroll backup. Look for a file named toolroll-backup followed by a date.';

const ROW_NAMES: Record<string, string> = {
  clients: 'Client',
  projects: 'Project',
  payments: 'Payment',
};

/** Returns, for example, "Project 3: dueDate is not a real date". */
function describeIssue(issue: v.BaseIssue<unknown>): string {
  const [sectionKey, rowIndex, fieldKey = 'its content'] = (issue.path ?? []).map(({ key }) => key);
  const location =
    typeof rowIndex === 'number'
      ? `${ROW_NAMES[String(sectionKey)]} ${rowIndex + 1}: ${String(fieldKey)}`
      : `“${v.getDotPath(issue)}”`;
  return `${location} ${issue.message}.`;
}

export function parseBackupText(text: string): ParseResult<BackupContents> {
  if (text.trim() === '') return { error: 'This file is empty.' };

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    const isDamagedBackup = text.includes(`"${BACKUP_FORMAT}"`);
    return {
      error: isDamagedBackup
        ? 'This backup is cut short or damaged. Try another copy.'
        : NOT_A_BACKUP,
    };
  }

  if (!v.is(backupHeaderSchema, json)) return { error: NOT_A_BACKUP };
  if (json.version > BACKUP_VERSION) {
    return {
      error: 'This backup is from a newer version of Toolroll. Update the app, then try again.',
    };
  }

  const contents = v.safeParse(backupContentsSchema, json, { abortEarly: true });
  if (!contents.success) return { error: describeIssue(contents.issues[0]) };
  const integrityError = findIntegrityError(contents.output);
  return integrityError ? { error: integrityError } : { value: contents.output };
}

export async function readBackupFile(file: PickedFile): Promise<ParseResult<BackupContents>> {
  if (file.byteCount > MAX_BACKUP_BYTES) {
    return {
      error: `This file is over ${MAX_BACKUP_MEGABYTES} MB, too large to be a Toolroll backup.`,
    };
  }
  const bytes = await file.readBytes();
  let text: string;
  try {
    // TextDecoder removes a byte order mark. `fatal` prevents silently replacing invalid bytes.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return {
      error:
        'This file is cut short or isn’t a Toolroll backup. If you edited it, save it again as UTF-8.',
    };
  }
  return parseBackupText(text);
}
