import type { JoinedProject } from '@/types/model';
import type { ProjectDraft } from '@/types/projectForm';
import { formatPlainAmount, type AmountNotation } from './amountFormat';
import { parseAmount } from './amountParser';
import { getInvoiceDate, type ProjectAmounts } from './paymentRules';

export const EMPTY_PROJECT_DRAFT: ProjectDraft = {
  name: '',
  clientName: '',
  dueDate: null,
  amountText: '',
  notes: '',
  invoicedOn: null,
  payments: [],
};

/** Copies the fields that repeat work has in common: no dates and no payments. */
export function createDuplicateDraft(
  project: JoinedProject,
  decimalSeparator: string,
): ProjectDraft {
  return {
    ...EMPTY_PROJECT_DRAFT,
    name: project.name,
    clientName: project.clientName,
    amountText:
      project.amountMinor === 0 ? '' : formatPlainAmount(project.amountMinor, decimalSeparator),
    notes: project.notes ?? '',
  };
}

export function createEditDraft(
  project: JoinedProject,
  decimalSeparator: string,
  timeZone: string,
): ProjectDraft {
  return {
    ...createDuplicateDraft(project, decimalSeparator),
    dueDate: project.dueDate,
    invoicedOn: getInvoiceDate(project, timeZone),
    payments: project.payments.map(({ id, amountMinor, receivedOn }) => ({
      id,
      amountText: formatPlainAmount(amountMinor, decimalSeparator),
      receivedOn,
    })),
  };
}

/** Parses the amounts for display while the user types. Invalid text counts as 0. */
export function parseDraftAmounts(draft: ProjectDraft, notation: AmountNotation): ProjectAmounts {
  const toAmountMinor = (text: string): number => parseAmount(text, notation).value ?? 0;
  return {
    amountMinor: toAmountMinor(draft.amountText),
    payments: draft.payments.map(({ amountText }) => ({ amountMinor: toAmountMinor(amountText) })),
  };
}
