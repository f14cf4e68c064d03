import { parse } from 'papaparse';
import { createCalendar, createJoinedProject, NOW, TIME_ZONE } from '@/test/support/factories';
import { getOutstandingTotal } from '@/utils/projectTotals';
import { serializePaymentsCsv, serializeProjectsCsv } from './csvExport';

const OPTIONS = { currencyCode: 'EUR', decimalSeparator: '.', timeZone: TIME_ZONE } as const;

const PROJECTS = [
  createJoinedProject({
    name: 'Menu',
    clientName: 'Café Zoë',
    amountMinor: 102435,
    notes: 'Line 1\nLine 2; "quoted"',
  }),
  createJoinedProject({
    name: '=Launch',
    clientName: 'Finch & Oak, "UK"',
    amountMinor: 180000,
    invoicedAt: NOW,
    payments: [
      { amountMinor: 90000, receivedOn: '2026-12-31' },
      { amountMinor: 5, receivedOn: '2027-01-01' },
    ],
  }),
];

function sumColumn(rows: Record<string, string>[], column: string) {
  return rows.reduce((sum, row) => sum + Number(row[column].replace(/[.,]/, '')), 0);
}

describe.each([
  ['.', ','],
  [',', ';'],
] as const)('with the decimal separator "%s"', (decimalSeparator, delimiter) => {
  const parseRows = (csv: string) =>
    parse<Record<string, string>>(csv, { header: true, delimiter, skipEmptyLines: true }).data;
  const rows = parseRows(serializeProjectsCsv(PROJECTS, { ...OPTIONS, decimalSeparator }));

  test('text parses back unchanged, except for the apostrophe before a formula', () => {
    expect(rows).toMatchObject([
      { Project: 'Menu', Client: 'Café Zoë', Notes: 'Line 1\nLine 2; "quoted"' },
      { Project: "'=Launch", Client: 'Finch & Oak, "UK"', Notes: '' },
    ]);
  });

  test('amounts are plain numbers with a currency column', () => {
    expect(rows[0]).toMatchObject({ Amount: `1024${decimalSeparator}35`, Currency: 'EUR' });
  });

  test('the balances of invoiced projects sum to the outstanding total', () => {
    const invoicedRows = rows.filter((row) => row.Status === 'Invoiced');
    expect(sumColumn(invoicedRows, 'Balance')).toBe(
      getOutstandingTotal(PROJECTS, createCalendar()).amountMinor,
    );
  });

  test.each([
    [null, 90005],
    [2026, 90000],
    [2027, 5],
  ])('the payments of year %s sum to %d', (year, expectedMinor) => {
    expect(
      sumColumn(
        parseRows(serializePaymentsCsv(PROJECTS, year, { ...OPTIONS, decimalSeparator })),
        'Amount',
      ),
    ).toBe(expectedMinor);
  });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\nsecond line'])(
  'the note %j stays text',
  (notes) => {
    expect(serializeProjectsCsv([createJoinedProject({ notes })], OPTIONS)).toContain(
      `"'${notes}"`,
    );
  },
);

test('text with the other delimiter is quoted, so no formula starts a cell', () => {
  expect(serializeProjectsCsv([createJoinedProject({ notes: 'a;=1+1' })], OPTIONS)).toContain(
    '"a;=1+1"',
  );
});

test('the invoice date is the local ISO date', () => {
  expect(
    serializeProjectsCsv(
      [createJoinedProject({ invoicedAt: '2027-01-13T02:00:00.000Z' })],
      OPTIONS,
    ),
  ).toContain(',2027-01-12,');
});

test('an empty export is a byte order mark and the header', () => {
  expect(serializePaymentsCsv([], null, OPTIONS)).toBe(
    '\uFEFFReceived on,Client,Project,Amount,Currency,Invoiced on\r\n',
  );
});
