/** A date without a time or time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** A UTC timestamp in the format of `Date.toISOString`. String order is chronological order. */
export type Instant = string;

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface Client {
  id: string;
  name: string;
  createdAt: Instant;
}

export interface Project {
  id: string;
  name: string;
  clientId: string;
  dueDate: CalendarDate | null;
  /** Hundredths of the currency unit, in every currency. */
  amountMinor: number;
  notes: string | null;
  status: 'active' | 'invoiced';
  /** Non-null exactly when `status` is `invoiced`. */
  invoicedAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Payment {
  id: string;
  projectId: string;
  amountMinor: number;
  receivedOn: CalendarDate;
  createdAt: Instant;
}

export interface Settings {
  currencyCode: string;
  weekStartsOn: Weekday;
  paymentTermDays: number;
}

/** A project joined with its client's name and its payments, ordered by `receivedOn`. */
export interface JoinedProject extends Project {
  clientName: string;
  payments: Payment[];
}

/** Every row of every table. */
export interface Dataset {
  settings: Settings;
  clients: Client[];
  projects: Project[];
  payments: Payment[];
}

/** The inputs of every rule that depends on the current date. */
export interface CalendarState {
  today: CalendarDate;
  lastDayOfWeek: CalendarDate;
  timeZone: string;
  paymentTermDays: number;
}
