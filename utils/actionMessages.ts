import type { JoinedProject } from '@/types/model';
import type { ProjectTransition } from '@/types/projectForm';
import { isPaid } from './paymentRules';
import { pluralize } from './pluralize';

/** `project` is the state after `transition`. */
export function describeTransition(project: JoinedProject, transition: ProjectTransition): string {
  switch (transition) {
    case 'invoice':
      return isPaid(project)
        ? `“${project.name}” was paid in advance, so it went to Paid`
        : `“${project.name}” invoiced`;
    case 'reactivate':
      return `“${project.name}” moved back to active`;
    case 'pay':
      return `“${project.name}” paid`;
  }
}

export function describeDeletion({ name, payments }: JoinedProject): string {
  return payments.length > 0
    ? `“${name}” and its ${pluralize(payments.length, 'payment')} deleted`
    : `“${name}” deleted`;
}

export function describeDeletionWarning({ payments }: JoinedProject): string {
  return payments.length > 0
    ? `This also deletes ${pluralize(payments.length, 'payment')} from your earnings.`
    : 'It will be removed from this phone.';
}
