import type {
  CalendarState,
  Client,
  Dataset,
  JoinedProject,
  Payment,
  Project,
  Settings,
} from '@/types/model';
import type { ProjectValues } from '@/types/projectForm';
import { getLastDayOfWeek } from '@/utils/calendarDate';
import { createFormatters } from '@/utils/formatters';

/** A Tuesday, so that tomorrow is in the same week. */
export const TODAY = '2027-01-12';
export const NOW = '2027-01-12T15:00:00.000Z';
export const TIME_ZONE = 'America/New_York';
export const SETTINGS: Settings = { currencyCode: 'USD', weekStartsOn: 0, paymentTermDays: 30 };
export const US_FORMATTERS = createFormatters(
  { languageTag: 'en-US', regionCode: 'US', decimalSeparator: '.' },
  'USD',
);

const CREATED_AT = '2026-12-01T15:00:00.000Z';

export function createCalendar({
  today = TODAY,
  timeZone = TIME_ZONE,
  weekStartsOn = SETTINGS.weekStartsOn,
  paymentTermDays = 30,
} = {}): CalendarState {
  return { today, timeZone, paymentTermDays, lastDayOfWeek: getLastDayOfWeek(today, weekStartsOn) };
}

export function createClient(overrides: Partial<Client> = {}): Client {
  return { id: 'harbor-bakery', name: 'Harbor Bakery', createdAt: CREATED_AT, ...overrides };
}

export function createPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: 'payment-1',
    projectId: 'logo-refresh',
    amountMinor: 10000,
    receivedOn: '2027-01-05',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createProjectRow(overrides: Partial<Project> = {}): Project {
  return {
    id: 'logo-refresh',
    name: 'Logo refresh',
    clientId: 'harbor-bakery',
    dueDate: null,
    amountMinor: 45000,
    notes: null,
    status: overrides.invoicedAt ? 'invoiced' : 'active',
    invoicedAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

function toId(name: string) {
  return name.toLowerCase().replace(/\W+/g, '-');
}

type ProjectOverrides = Partial<Omit<JoinedProject, 'payments'>> & {
  payments?: Partial<Payment>[];
};

/** Derives the ids from the names, and the status from `invoicedAt`. */
export function createJoinedProject({
  name = 'Logo refresh',
  clientName = 'Harbor Bakery',
  payments = [],
  ...overrides
}: ProjectOverrides = {}): JoinedProject {
  const row = createProjectRow({ id: toId(name), name, clientId: toId(clientName), ...overrides });
  return {
    ...row,
    clientName,
    payments: payments.map((payment, index) =>
      createPayment({ id: `${row.id}-payment-${index}`, projectId: row.id, ...payment }),
    ),
  };
}

export function createDataset(projects: JoinedProject[], settings = SETTINGS): Dataset {
  const clientNamesById = new Map(
    projects.map(({ clientId, clientName }) => [clientId, clientName]),
  );
  return {
    settings,
    clients: [...clientNamesById].map(([id, name]) => createClient({ id, name })),
    projects: projects.map(({ clientName, payments, ...row }) => row),
    payments: projects.flatMap(({ payments }) => payments),
  };
}

export function createValues(overrides: Partial<ProjectValues> = {}): ProjectValues {
  return {
    name: 'Logo refresh',
    clientName: 'Harbor Bakery',
    dueDate: null,
    amountMinor: 45000,
    notes: null,
    invoicedOn: null,
    payments: [],
    ...overrides,
  };
}
