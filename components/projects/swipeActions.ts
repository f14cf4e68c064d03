import type { ColorName } from '@/constants/designTokens';
import type { JoinedProject } from '@/types/model';
import { isPaid } from '@/utils/paymentRules';
import type { IconName } from '../common/AppIcon';

/** The direction in which the card moves: 1 is right and -1 is left. */
export type SwipeSign = 1 | -1;

export interface SwipeAction {
  name: 'invoice' | 'pay' | 'delete';
  sign: SwipeSign;
  label: string;
  accessibilityLabel: string;
  icon: IconName;
  color: ColorName;
}

const INVOICE: SwipeAction = {
  name: 'invoice',
  sign: 1,
  label: 'Invoiced',
  accessibilityLabel: 'Mark invoiced',
  icon: 'receipt',
  color: 'primary',
};
const PAY: SwipeAction = {
  name: 'pay',
  sign: 1,
  label: 'Paid',
  accessibilityLabel: 'Mark paid',
  icon: 'cash',
  color: 'success',
};
const DELETE: SwipeAction = {
  name: 'delete',
  sign: -1,
  label: 'Delete',
  accessibilityLabel: 'Delete',
  icon: 'trash',
  color: 'destructive',
};

const ACTIVE_ACTIONS = [INVOICE];
const UNPAID_ACTIONS = [PAY, DELETE];
const PAID_ACTIONS = [DELETE];

export function getSwipeActions(project: JoinedProject): SwipeAction[] {
  if (project.status === 'active') return ACTIVE_ACTIONS;
  return isPaid(project) ? PAID_ACTIONS : UNPAID_ACTIONS;
}

export function getSwipeHint(project: JoinedProject): string {
  if (project.status === 'active') return 'Swipe right to mark it invoiced';
  return isPaid(project) ? 'Swipe left to delete' : 'Swipe right when paid, left to delete';
}
