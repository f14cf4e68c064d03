import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { SHARE_ERROR_MESSAGE } from '@/constants/messages';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useCalendar, useFormatters } from '@/contexts/RegionalContext';
import { useToasts } from '@/contexts/ToastContext';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useProjectDraft } from '@/hooks/useProjectDraft';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import type { JoinedProject } from '@/types/model';
import type { ProjectTransition } from '@/types/projectForm';
import { describeDeletionWarning } from '@/utils/actionMessages';
import { isPaid } from '@/utils/paymentRules';
import { createEditDraft, parseDraftAmounts } from '@/utils/projectDraft';
import { createReminderMessage } from '@/utils/reminderMessage';
import { FormSheet } from '../common/FormSheet';
import { PaymentsSection } from '../payments/PaymentsSection';
import { ProjectActionButtons } from './ProjectActionButtons';
import { ProjectFields } from './ProjectFields';

interface EditProjectSheetProps {
  project: JoinedProject;
}

export function EditProjectSheet({ project }: EditProjectSheetProps): ReactElement {
  const { requestConfirmation, shareMessage } = usePlatformServices();
  const { timeZone } = useCalendar();
  const formatters = useFormatters();
  const toasts = useToasts();
  const [initialDraft] = useState(() =>
    createEditDraft(project, formatters.decimalSeparator, timeZone),
  );
  const form = useProjectDraft(initialDraft);
  const { isSubmitting, submit } = useFormSubmission(form.hasEdits);
  const projectActions = useProjectActions();

  function saveDraft(transition?: ProjectTransition): void {
    const values = form.validateDraft();
    if (values) submit(() => projectActions.save(project.id, values, transition));
  }

  async function confirmAndDelete(): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${project.name}”?`,
      message: describeDeletionWarning(project),
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
    });
    return isConfirmed && projectActions.remove(project);
  }

  function sendReminder(): void {
    const values = form.validateDraft();
    if (!values?.invoicedOn) return;
    shareMessage(createReminderMessage(values, values.invoicedOn, formatters)).catch(() =>
      toasts.showError(SHARE_ERROR_MESSAGE),
    );
  }

  const isDraftPaid = isPaid({
    status: project.status,
    ...parseDraftAmounts(form.draft, formatters),
  });

  return (
    <FormSheet title="Edit project" isSaving={isSubmitting} onSave={() => saveDraft()}>
      <ProjectFields form={form} stage={project.status} />
      <PaymentsSection form={form} isInvoiced={project.status === 'invoiced'} />
      <ProjectActionButtons
        stage={isDraftPaid ? 'paid' : project.status}
        isDisabled={isSubmitting}
        onTransition={saveDraft}
        onSendReminder={sendReminder}
        onDuplicate={() =>
          router.replace({ pathname: '/project/new', params: { templateId: project.id } })
        }
        onDelete={() => submit(confirmAndDelete)}
      />
    </FormSheet>
  );
}
