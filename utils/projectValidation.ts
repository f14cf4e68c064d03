import type { CalendarDate } from '@/types/model';
import type {
  PaymentDraft,
  ProjectDraft,
  ProjectFieldErrors,
  ProjectFieldKey,
  ProjectValues,
} from '@/types/projectForm';
import type { AmountFormatter } from './amountFormat';
import { parseAmount } from './amountParser';
import { parseClientName, parseNotes, parseProjectName } from './fieldParsers';
import { sumAmounts } from './paymentRules';

export interface ValidationContext {
  /** The draft without edits. Rules for new input skip its unchanged values. */
  initialDraft: ProjectDraft;
  today: CalendarDate;
  formatter: AmountFormatter;
}

export interface ProjectValidation {
  /** Null when `errors` has an entry. */
  values: ProjectValues | null;
  errors: ProjectFieldErrors;
}

type ErrorEntry = [key: ProjectFieldKey, message: string | undefined];

interface ParsedPayment extends PaymentDraft {
  amountMinor: number;
  parseError: string | undefined;
  isAmountEdited: boolean;
  isDateEdited: boolean;
}

function parsePayment(payment: PaymentDraft, context: ValidationContext): ParsedPayment {
  const initialPayment = context.initialDraft.payments.find(({ id }) => id === payment.id);
  const amount = parseAmount(payment.amountText, context.formatter);
  return {
    ...payment,
    amountMinor: amount.value ?? 0,
    parseError: amount.error,
    isAmountEdited: payment.amountText !== initialPayment?.amountText,
    isDateEdited: payment.receivedOn !== initialPayment?.receivedOn,
  };
}

// A stored date can be after `today` following a time zone change, so only edits are checked.
function checkEditedDate(
  date: CalendarDate | null,
  isEdited: boolean,
  today: CalendarDate,
): string | undefined {
  return isEdited && date !== null && date > today ? 'Choose today or an earlier date' : undefined;
}

function checkPaymentAmount(
  payment: ParsedPayment,
  balanceMinor: number,
  formatter: AmountFormatter,
): string | undefined {
  if (payment.amountMinor > balanceMinor) {
    return `That’s more than the ${formatter.formatAmount(balanceMinor)} left to pay`;
  }
  return payment.amountMinor === 0 ? 'Enter the amount you received' : undefined;
}

/** Checks each edited payment against what the unedited and the preceding payments leave. */
function checkPayments(
  payments: ParsedPayment[],
  initialBalanceMinor: number,
  { today, formatter }: ValidationContext,
): ErrorEntry[] {
  let balanceMinor = initialBalanceMinor;
  return payments.flatMap((payment): ErrorEntry[] => {
    let amountError = payment.parseError;
    if (payment.isAmountEdited) {
      amountError ??= checkPaymentAmount(payment, balanceMinor, formatter);
      if (!amountError) balanceMinor -= payment.amountMinor;
    }
    return [
      [`payments.${payment.id}.amountText`, amountError],
      [
        `payments.${payment.id}.receivedOn`,
        checkEditedDate(payment.receivedOn, payment.isDateEdited, today),
      ],
    ];
  });
}

export function validateProjectDraft(
  draft: ProjectDraft,
  context: ValidationContext,
): ProjectValidation {
  const { initialDraft, today, formatter } = context;
  const name = parseProjectName(draft.name);
  const clientName = parseClientName(draft.clientName);
  const amount = parseAmount(draft.amountText, formatter);
  const notes = parseNotes(draft.notes);
  const payments = draft.payments.map((payment) => parsePayment(payment, context));

  const receivedMinor = sumAmounts(payments.filter((payment) => !payment.isAmountEdited));
  const amountError =
    amount.value !== undefined && amount.value < receivedMinor
      ? `You’ve already received ${formatter.formatAmount(receivedMinor)}`
      : amount.error;
  // An invalid amount has its own error and sets no limit on the payments.
  const balanceMinor = amountError ? Infinity : (amount.value ?? 0) - receivedMinor;

  const entries: ErrorEntry[] = [
    ['name', name.error],
    ['clientName', clientName.error],
    ['amountText', amountError],
    [
      'invoicedOn',
      checkEditedDate(draft.invoicedOn, draft.invoicedOn !== initialDraft.invoicedOn, today),
    ],
    ['notes', notes.error],
    ...checkPayments(payments, balanceMinor, context),
  ];
  const errorEntries = entries.filter(([, message]) => message !== undefined);
  if (errorEntries.length > 0) return { values: null, errors: Object.fromEntries(errorEntries) };

  return {
    errors: {},
    values: {
      name: name.value ?? '',
      clientName: clientName.value ?? '',
      dueDate: draft.dueDate,
      amountMinor: amount.value ?? 0,
      notes: notes.value ?? null,
      invoicedOn: draft.invoicedOn,
      payments: payments.map(({ id, amountMinor, receivedOn }) => ({
        id,
        amountMinor,
        receivedOn,
      })),
    },
  };
}
