import type { CalendarDate, Payment } from './model';

export interface PaymentDraft {
  id: string;
  amountText: string;
  receivedOn: CalendarDate;
}

/** The project form's fields, as typed. */
export interface ProjectDraft {
  name: string;
  clientName: string;
  dueDate: CalendarDate | null;
  amountText: string;
  notes: string;
  invoicedOn: CalendarDate | null;
  payments: PaymentDraft[];
}

/** The project form's fields, validated and normalized. */
export interface ProjectValues {
  name: string;
  clientName: string;
  dueDate: CalendarDate | null;
  amountMinor: number;
  notes: string | null;
  invoicedOn: CalendarDate | null;
  payments: Pick<Payment, 'id' | 'amountMinor' | 'receivedOn'>[];
}

export type ProjectFieldKey =
  | 'name'
  | 'clientName'
  | 'amountText'
  | 'invoicedOn'
  | 'notes'
  | `payments.${string}.${'amountText' | 'receivedOn'}`;

/** Keys are inserted in the order in which the form displays its fields. */
export type ProjectFieldErrors = Partial<Record<ProjectFieldKey, string>>;

export type ProjectTransition = 'invoice' | 'reactivate' | 'pay';
