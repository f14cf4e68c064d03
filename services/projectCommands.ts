import type { CalendarDate, Instant, JoinedProject } from '@/types/model';
import type { ProjectTransition, ProjectValues } from '@/types/projectForm';
import { toLocalDate, toNoonInstant } from '@/utils/timeZone';
import { findOrInsertClient, removeClientIfOrphaned, restoreClient } from './clientCommands';
import { findProject, type CommandContext, type CommandResult } from './Command';
import { createId } from './createId';
import { transitionProject } from './transitionCommands';

/** Keeps the stored time of day unless the user changed the date. */
function correctInvoicedAt(
  invoicedAt: Instant | null,
  invoicedOn: CalendarDate | null,
  timeZone: string,
): Instant | null {
  if (invoicedAt === null || invoicedOn === null) return invoicedAt;
  return toLocalDate(invoicedAt, timeZone) === invoicedOn
    ? invoicedAt
    : toNoonInstant(invoicedOn, timeZone);
}

async function replacePayments(
  { transaction, now }: CommandContext,
  projectId: string,
  storedPayments: JoinedProject['payments'],
  payments: ProjectValues['payments'],
): Promise<void> {
  const removedPayments = storedPayments.filter(
    ({ id }) => !payments.some((payment) => payment.id === id),
  );
  await transaction.deletePayments(removedPayments.map(({ id }) => id));
  await transaction.upsertPayments(
    payments.map((payment) => ({
      ...payment,
      projectId,
      createdAt: storedPayments.find(({ id }) => id === payment.id)?.createdAt ?? now,
    })),
  );
}

/** Creates or updates the project with `projectId`, then applies `transition` if one is given. */
export async function saveProject(
  context: CommandContext,
  projectId: string,
  values: ProjectValues,
  transition?: ProjectTransition,
): Promise<CommandResult> {
  const { transaction, now, timeZone } = context;
  const storedProject = await findProject(context, projectId);
  const clientId = await findOrInsertClient(context, {
    id: createId(),
    name: values.clientName,
    createdAt: now,
  });

  await transaction.upsertProjects([
    {
      id: projectId,
      name: values.name,
      clientId,
      dueDate: values.dueDate,
      amountMinor: values.amountMinor,
      notes: values.notes,
      status: storedProject?.status ?? 'active',
      invoicedAt: correctInvoicedAt(storedProject?.invoicedAt ?? null, values.invoicedOn, timeZone),
      createdAt: storedProject?.createdAt ?? now,
      updatedAt: now,
    },
  ]);
  await replacePayments(context, projectId, storedProject?.payments ?? [], values.payments);
  if (storedProject && storedProject.clientId !== clientId) {
    await removeClientIfOrphaned(context, storedProject.clientId);
  }

  const transitionResult = transition
    ? await transitionProject(context, projectId, transition)
    : {};
  return {
    changedScope: { projectId },
    createdProjectId: storedProject ? undefined : projectId,
    undo: transitionResult.undo,
  };
}

async function restoreProject(
  context: CommandContext,
  project: JoinedProject,
): Promise<CommandResult> {
  if (await findProject(context, project.id)) return {};
  const clientId = await restoreClient(context, project.clientId);
  await context.transaction.upsertProjects([{ ...project, clientId }]);
  await context.transaction.upsertPayments(project.payments);
  return { changedScope: { projectId: project.id } };
}

/** Deletes the project at once. Its row and payments stay in memory, in the `undo` closure. */
export async function deleteProject(
  context: CommandContext,
  projectId: string,
): Promise<CommandResult> {
  const project = await findProject(context, projectId);
  if (!project) return {};
  await context.transaction.deleteProject(projectId);
  await removeClientIfOrphaned(context, project.clientId);
  return {
    changedScope: { projectId },
    undo: (undoContext) => restoreProject(undoContext, project),
  };
}
