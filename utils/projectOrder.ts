import type { JoinedProject, Payment, Project } from '@/types/model';
import { getPaidDate } from './paymentRules';

/** Compares by code unit, with null last. */
function compareStrings(left: string | null, right: string | null): number {
  if (left === right) return 0;
  if (left === null) return 1;
  if (right === null) return -1;
  return left < right ? -1 : 1;
}

function compareByCreation(left: Project | Payment, right: Project | Payment): number {
  return compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id);
}

export function compareByDueDate(left: Project, right: Project): number {
  return compareStrings(left.dueDate, right.dueDate) || compareByCreation(left, right);
}

export function compareByInvoiceTime(left: Project, right: Project): number {
  return compareStrings(left.invoicedAt, right.invoicedAt) || compareByCreation(left, right);
}

export function compareByReceivedDate(left: Payment, right: Payment): number {
  return compareStrings(left.receivedOn, right.receivedOn) || compareByCreation(left, right);
}

export function compareNewestFirst(left: Project, right: Project): number {
  return compareByCreation(right, left);
}

export function compareLatestPaidFirst(left: JoinedProject, right: JoinedProject): number {
  return (
    compareStrings(getPaidDate(right), getPaidDate(left)) ||
    compareStrings(
      right.payments.at(-1)?.createdAt ?? null,
      left.payments.at(-1)?.createdAt ?? null,
    ) ||
    compareByCreation(left, right)
  );
}
