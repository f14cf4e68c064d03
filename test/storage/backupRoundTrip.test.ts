import * as fc from 'fast-check';
import { MAX_AMOUNT_MINOR } from '@/constants/limits';
import { readBackupFile } from '@/services/backup/backupReader';
import { serializeBackup } from '@/services/backup/backupWriter';
import type { Weekday } from '@/types/model';
import { getClientKey } from '@/utils/clientKey';
import { parseClientName, parseNotes, parseProjectName } from '@/utils/fieldParsers';
import { createDataset, createJoinedProject, NOW } from '../support/factories';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';
import { openTestStore, sortById } from '../support/testStore';

const instants = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2090-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const dates = instants.map((instant) => instant.slice(0, 10));

/** Generates any text that the form would store. */
function createTextArbitrary<Value>(
  parseText: (text: string) => { value?: Value },
  maxLength: number,
) {
  return fc
    .oneof(fc.string({ unit: 'binary', maxLength }), fc.string({ unit: 'binary-ascii', maxLength }))
    .map((text) => parseText(text).value)
    .filter((value) => value !== undefined);
}

const projects = fc.record({
  name: createTextArbitrary(parseProjectName, 80),
  notes: createTextArbitrary(parseNotes, 1000),
  clientIndex: fc.nat(),
  dueDate: fc.option(dates),
  invoicedAt: fc.option(instants, { freq: 2 }),
  createdAt: instants,
  updatedAt: instants,
  balanceMinor: fc.nat(MAX_AMOUNT_MINOR - 400_000_000),
  payments: fc.array(
    fc.record({ amountMinor: fc.nat(100_000_000), receivedOn: dates, createdAt: instants }),
    { maxLength: 4 },
  ),
});

const datasets = fc
  .record({
    clientNames: fc.uniqueArray(createTextArbitrary(parseClientName, 60), {
      minLength: 1,
      selector: getClientKey,
    }),
    projects: fc.array(projects),
    settings: fc.record({
      currencyCode: fc.stringMatching(/^[A-Z]{3}$/),
      weekStartsOn: fc.constantFrom<Weekday>(0, 1, 2, 3, 4, 5, 6),
      paymentTermDays: fc.nat(365),
    }),
  })
  .map(({ clientNames, projects: generatedProjects, settings }) =>
    createDataset(
      generatedProjects.map(({ clientIndex, balanceMinor, ...fields }, index) =>
        createJoinedProject({
          ...fields,
          id: `project-${index}`,
          clientId: `client-${clientIndex % clientNames.length}`,
          clientName: clientNames[clientIndex % clientNames.length],
          amountMinor: fields.payments.reduce(
            (sum, payment) => sum + payment.amountMinor,
            balanceMinor,
          ),
        }),
      ),
      settings,
    ),
  );

test('any dataset, backed up and restored into an empty database, is identical', async () => {
  const property = fc.asyncProperty(datasets, async (dataset) => {
    const source = await openTestStore(dataset);
    const target = await openTestStore();
    const bytes = Buffer.from(serializeBackup(await source.store.readDataset(), NOW));

    const backup = await readBackupFile({ byteCount: bytes.length, readBytes: async () => bytes });
    expect(backup.error).toBeUndefined();
    await target.replaceDataset(backup.value!);

    expect(target.database.readTables()).toEqual(source.database.readTables());
    expect(target.database.readTables().projects).toEqual(sortById(dataset.projects));
    [source, target].forEach(({ database }) => database.close());
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
