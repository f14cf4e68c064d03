import { unparse } from 'papaparse';
import type { JoinedProject } from '@/types/model';
import { formatPlainAmount } from '@/utils/amountFormat';
import { getYear } from '@/utils/calendarDate';
import { getBalance, getInvoiceDate, getPaidDate, isPaid, sumAmounts } from '@/utils/paymentRules';
import { compareByReceivedDate, compareNewestFirst } from '@/utils/projectOrder';
import { toLocalDate } from '@/utils/timeZone';

export interface CsvOptions {
  currencyCode: string;
  decimalSeparator: '.' | ',';
  timeZone: string;
}

const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern does not match multi-line text.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function serializeCsv(rows: (string | null)[][], options: CsvOptions): string {
  const delimiter = options.decimalSeparator === ',' ? ';' : ',';
  // Any text with a possible delimiter is quoted, so a cell stays whole under either delimiter.
  const shouldQuoteCell = (cell: string): boolean => /[,;\t]/.test(cell) && !/^[\d,]+$/.test(cell);
  return `${BYTE_ORDER_MARK}${unparse(rows, { delimiter, quotes: shouldQuoteCell, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

function getStatusLabel(project: JoinedProject): string {
  if (project.status === 'active') return 'Active';
  return isPaid(project) ? 'Paid' : 'Invoiced';
}

export function serializeProjectsCsv(projects: JoinedProject[], options: CsvOptions): string {
  const { currencyCode, decimalSeparator, timeZone } = options;
  const header = [
    'Project',
    'Client',
    'Status',
    'Amount',
    'Received',
    'Balance',
    'Currency',
    'Due date',
    'Invoiced on',
    'Paid on',
    'Created on',
    'Notes',
  ];
  const rows = [...projects]
    .sort(compareNewestFirst)
    .map((project) => [
      project.name,
      project.clientName,
      getStatusLabel(project),
      formatPlainAmount(project.amountMinor, decimalSeparator),
      formatPlainAmount(sumAmounts(project.payments), decimalSeparator),
      formatPlainAmount(getBalance(project), decimalSeparator),
      currencyCode,
      project.dueDate,
      getInvoiceDate(project, timeZone),
      getPaidDate(project),
      toLocalDate(project.createdAt, timeZone),
      project.notes,
    ]);
  return serializeCsv([header, ...rows], options);
}

/** Includes the payments of every year when `year` is null. */
export function serializePaymentsCsv(
  projects: JoinedProject[],
  year: number | null,
  options: CsvOptions,
): string {
  const { currencyCode, decimalSeparator, timeZone } = options;
  const header = ['Received on', 'Client', 'Project', 'Amount', 'Currency', 'Invoiced on'];
  const rows = projects
    .flatMap((project) => project.payments.map((payment) => ({ project, payment })))
    .filter(({ payment }) => year === null || getYear(payment.receivedOn) === year)
    .sort((left, right) => compareByReceivedDate(left.payment, right.payment))
    .map(({ project, payment }) => [
      payment.receivedOn,
      project.clientName,
      project.name,
      formatPlainAmount(payment.amountMinor, decimalSeparator),
      currencyCode,
      getInvoiceDate(project, timeZone),
    ]);
  return serializeCsv([header, ...rows], options);
}
