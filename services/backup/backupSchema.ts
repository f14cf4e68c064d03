import * as v from 'valibot';
import { MAX_AMOUNT_MINOR, MAX_PAYMENT_TERM_DAYS } from '@/constants/limits';
import type { Dataset, Instant } from '@/types/model';
import type { ParseResult } from '@/types/parseResult';
import { isCalendarDate } from '@/utils/calendarDate';
import { isCurrencyCode } from '@/utils/deviceLocale';
import { parseClientName, parseNotes, parseProjectName } from '@/utils/fieldParsers';

export const BACKUP_FORMAT = 'toolroll-backup';
export const BACKUP_VERSION = 1;

export interface BackupContents extends Dataset {
  exportedAt: Instant;
}

// Each message completes a sentence that starts with the field's name.
const MISSING = 'is missing';
const NOT_TEXT = 'is not text';
const NOT_A_LIST = 'is not a list';

function createIntegerSchema(maximum: number): v.GenericSchema<unknown, number> {
  const message = `is not a whole number from 0 to ${maximum}`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(0, message),
    v.maxValue(maximum, message),
  );
}

/** Validates and normalizes text with a parser of the project form. */
function createFormTextSchema<Value>(
  parseText: (text: string) => ParseResult<Value>,
): v.GenericSchema<unknown, Value> {
  return v.pipe(
    v.string(NOT_TEXT),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parseText(dataset.value);
      if (result.error === undefined) return result.value;
      addIssue({ message: `is not allowed: ${result.error}` });
      return NEVER;
    }),
  );
}

function isInstant(text: string): boolean {
  return (
    /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/.test(text) &&
    isCalendarDate(text.slice(0, 10))
  );
}

const idSchema = v.pipe(v.string(NOT_TEXT), v.regex(/^[\w-]{1,64}$/, 'is not a valid id'));
const amountSchema = createIntegerSchema(MAX_AMOUNT_MINOR);
const dateSchema = v.pipe(
  v.string(NOT_TEXT),
  v.check(
    isCalendarDate,
    ({ input }) => `is not a real date in the form 2027-01-31 (${input.slice(0, 30)})`,
  ),
);
const instantSchema = v.pipe(
  v.string(NOT_TEXT),
  v.check(
    isInstant,
    ({ input }) =>
      `is not a real time in the form 2027-01-31T09:30:00.000Z (${input.slice(0, 30)})`,
  ),
);

const settingsSchema = v.object(
  {
    currencyCode: v.pipe(v.string(NOT_TEXT), v.check(isCurrencyCode, 'is not a currency code')),
    weekStartsOn: v.picklist([0, 1, 2, 3, 4, 5, 6], 'is not a whole number from 0 to 6'),
    paymentTermDays: createIntegerSchema(MAX_PAYMENT_TERM_DAYS),
  },
  MISSING,
);

const clientSchema = v.object(
  { id: idSchema, name: createFormTextSchema(parseClientName), createdAt: instantSchema },
  MISSING,
);

const projectSchema = v.object(
  {
    id: idSchema,
    name: createFormTextSchema(parseProjectName),
    clientId: idSchema,
    dueDate: v.nullable(dateSchema),
    amountMinor: amountSchema,
    notes: v.nullable(createFormTextSchema(parseNotes)),
    status: v.picklist(['active', 'invoiced'], 'is neither “active” nor “invoiced”'),
    invoicedAt: v.nullable(instantSchema),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  },
  MISSING,
);

const paymentSchema = v.object(
  {
    id: idSchema,
    projectId: idSchema,
    amountMinor: amountSchema,
    receivedOn: dateSchema,
    createdAt: instantSchema,
  },
  MISSING,
);

/** The fields that every version of the format has. */
export const backupHeaderSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export const backupContentsSchema: v.GenericSchema<unknown, BackupContents> = v.object(
  {
    exportedAt: instantSchema,
    settings: settingsSchema,
    clients: v.array(clientSchema, NOT_A_LIST),
    projects: v.array(projectSchema, NOT_A_LIST),
    payments: v.array(paymentSchema, NOT_A_LIST),
  },
  MISSING,
);
