import { openExpoConnection } from '@/services/database/expoConnection';
import type { ProjectRepository } from '@/services/database/ProjectRepository';
import type { SqlConnection } from '@/services/database/SqlConnection';
import { openSqliteRepository } from '@/services/database/sqliteRepository';
import { writeDataset } from '@/services/datasetCommands';
import { getInitialSettings, type DeviceLocale } from '@/utils/deviceLocale';
import { toLocalDate } from '@/utils/timeZone';
import { createExtremeRecords } from '../samples/extremeRecords';
import { createSampleRecords } from '../samples/sampleRecords';
import type { PreviewOptions } from './previewOptions';

async function insertSamples(
  repository: ProjectRepository,
  options: PreviewOptions,
  locale: DeviceLocale,
): Promise<void> {
  await repository.runInTransaction(async (transaction) => {
    if ((await transaction.listClients()).length > 0) return;
    const createRecords = options.hasExtremeSamples ? createExtremeRecords : createSampleRecords;
    const today = toLocalDate(new Date().toISOString(), locale.timeZone);
    const settings = (await transaction.readSettings()) ?? getInitialSettings(locale);
    await writeDataset(transaction, {
      settings,
      ...createRecords(options.sampleProjectCount, today),
    });
  });
}

/** Opens real SQLite, then applies the sample data and failure options. */
export async function openPreviewRepository(
  options: PreviewOptions,
  locale: DeviceLocale,
): Promise<ProjectRepository> {
  let isReadOnly = false;

  async function openConnection(): Promise<SqlConnection> {
    if (options.shouldFailOpen) throw new Error('The failOpen parameter is set');
    const connection = await openExpoConnection();
    return {
      ...connection,
      async run(sql, parameters) {
        if (isReadOnly && /^(INSERT|UPDATE|DELETE)/.test(sql))
          throw new Error('The failWrites parameter is set');
        await connection.run(sql, parameters);
      },
    };
  }

  const repository = await openSqliteRepository(openConnection);
  // With `failWrites`, this also writes the settings row that a first launch needs.
  if (options.sampleProjectCount > 0 || options.shouldFailWrites)
    await insertSamples(repository, options, locale);
  isReadOnly = options.shouldFailWrites;
  return repository;
}
