import type { Instant, JoinedProject } from '@/types/model';
import type { ProjectTransition } from '@/types/projectForm';
import { getBalance, isAwaitingPayment } from '@/utils/paymentRules';
import { toLocalDate } from '@/utils/timeZone';
import { findProject, type CommandContext, type CommandResult } from './Command';
import { createId } from './createId';

/** Writes `invoicedAt` and the matching `status`. Undo reverts only these two fields. */
async function setInvoicedAt(
  context: CommandContext,
  project: JoinedProject,
  invoicedAt: Instant | null,
): Promise<CommandResult> {
  const status = invoicedAt === null ? 'active' : 'invoiced';
  await context.transaction.upsertProjects([
    { ...project, status, invoicedAt, updatedAt: context.now },
  ]);
  return {
    changedScope: { projectId: project.id },
    async undo(undoContext) {
      const currentProject = await findProject(undoContext, project.id);
      return currentProject ? setInvoicedAt(undoContext, currentProject, project.invoicedAt) : {};
    },
  };
}

async function recordBalancePayment(
  { transaction, now, timeZone }: CommandContext,
  project: JoinedProject,
): Promise<CommandResult> {
  const payment = {
    id: createId(),
    projectId: project.id,
    amountMinor: getBalance(project),
    receivedOn: toLocalDate(now, timeZone),
    createdAt: now,
  };
  await transaction.upsertPayments([payment]);
  const changedScope = { projectId: project.id };
  return {
    changedScope,
    async undo(undoContext) {
      await undoContext.transaction.deletePayments([payment.id]);
      return { changedScope };
    },
  };
}

/** Does nothing when `transition` does not apply to the stored project, as on a double tap. */
export async function transitionProject(
  context: CommandContext,
  projectId: string,
  transition: ProjectTransition,
): Promise<CommandResult> {
  const project = await findProject(context, projectId);
  if (!project) return {};
  switch (transition) {
    case 'invoice':
      return project.status === 'active' ? setInvoicedAt(context, project, context.now) : {};
    case 'reactivate':
      return project.status === 'invoiced' ? setInvoicedAt(context, project, null) : {};
    case 'pay':
      return isAwaitingPayment(project) ? recordBalancePayment(context, project) : {};
  }
}
