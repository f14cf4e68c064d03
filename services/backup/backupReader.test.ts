import { MAX_BACKUP_BYTES } from '@/constants/limits';
import { createClient, createDataset, createJoinedProject, NOW } from '@/test/support/factories';
import { parseBackupText, readBackupFile } from './backupReader';
import { serializeBackup } from './backupWriter';

const DATASET = createDataset([
  createJoinedProject({
    clientName: 'Café Zoë',
    notes: 'Line 1\nLine 2',
    invoicedAt: NOW,
    payments: [{}],
  }),
]);
const BACKUP_TEXT = serializeBackup(DATASET, NOW);

function readBytes(bytes: Uint8Array) {
  return readBackupFile({ byteCount: bytes.length, readBytes: async () => bytes });
}

function reverseKeys(_key: string, value: unknown) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

test.each([
  ['unchanged', BACKUP_TEXT],
  ['with CRLF', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['with a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['with tabs', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t')],
  ['with another key order', JSON.stringify(JSON.parse(BACKUP_TEXT), reverseKeys)],
])('a backup saved %s has the same contents', async (_name, text) => {
  expect(await readBytes(Buffer.from(text))).toEqual({ value: { ...DATASET, exportedAt: NOW } });
});

test.each([
  ['empty', ' \n', /empty/],
  ['truncated', BACKUP_TEXT.slice(0, 300), /cut short/],
  ['foreign JSON', '{"name": "other"}', /isn’t a Toolroll backup/],
  ['null', 'null', /isn’t a Toolroll backup/],
  ['CSV', 'Project,Client\r\n', /isn’t a Toolroll backup/],
  ['newer', '{"format": "toolroll-backup", "version": 2}', /newer version/],
])('the error for a file that is %s names the cause', (_name, text, expectedError) => {
  expect(parseBackupText(text).error).toMatch(expectedError);
});

test.each<[string, (backup: typeof DATASET) => unknown, RegExp]>([
  [
    'a duplicate project id',
    ({ projects }) => projects.push(projects[0]),
    /^Two projects have the same id/,
  ],
  [
    'a duplicate payment id',
    ({ payments }) => payments.push(payments[0]),
    /^Two payments have the same id/,
  ],
  [
    'a duplicate client name',
    ({ clients }) => clients.push(createClient({ name: 'CAFÉ ZOË' })),
    /^Two clients are named “Café Zoë”/,
  ],
  [
    'a dangling clientId',
    ({ clients }) => clients.pop(),
    /^The client of “Logo refresh” is missing/,
  ],
  [
    'a dangling projectId',
    ({ payments }) => (payments[0].projectId = 'other'),
    /^The project of the payment/,
  ],
  [
    'an orphan client',
    ({ clients }) => clients.push(createClient()),
    /^The projects of “Harbor Bakery” are missing/,
  ],
  [
    'an impossible date',
    ({ projects }) => (projects[0].dueDate = '2027-02-30'),
    /^Project 1: dueDate is not a real date.*2027-02-30/,
  ],
  [
    'an impossible time',
    ({ projects }) => (projects[0].createdAt = '2027-01-01T25:00:00.000Z'),
    /^Project 1: createdAt is not a real time/,
  ],
  [
    'a blank name',
    ({ projects }) => (projects[0].name = ' '),
    /^Project 1: name .*Name is required/,
  ],
  [
    'a fractional amount',
    ({ projects }) => (projects[0].amountMinor = 1.5),
    /^Project 1: amountMinor is not a whole number/,
  ],
  [
    'a missing field',
    ({ payments }) => Reflect.deleteProperty(payments[0], 'receivedOn'),
    /^Payment 1: receivedOn is missing/,
  ],
  [
    'a missing table',
    (backup) => Reflect.deleteProperty(backup, 'payments'),
    /^“payments” is missing/,
  ],
  [
    'an invalid currency',
    ({ settings }) => (settings.currencyCode = 'euro'),
    /^“settings.currencyCode” is not a currency code/,
  ],
  [
    'an invoice without a date',
    ({ projects }) => (projects[0].invoicedAt = null),
    /is invoiced but has no invoice date/,
  ],
  [
    'an overpaid project',
    ({ payments }) => (payments[0].amountMinor = 45001),
    /add up to more than its amount/,
  ],
])('the error for %s names the cause', (_name, damageBackup, expectedError) => {
  const backup = JSON.parse(BACKUP_TEXT);
  damageBackup(backup);
  expect(parseBackupText(JSON.stringify(backup)).error).toMatch(expectedError);
});

test('a backup in a legacy encoding is rejected and not misread', async () => {
  expect((await readBytes(Buffer.from(BACKUP_TEXT, 'latin1'))).error).toMatch(
    /save it again as UTF-8/,
  );
});

test('a file over the size limit is refused before it is read', async () => {
  const file = { byteCount: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };
  expect((await readBackupFile(file)).error).toMatch(/over 20 MB/);
  expect(file.readBytes).not.toHaveBeenCalled();
});
