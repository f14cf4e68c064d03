import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SHARE_ERROR_MESSAGE } from '@/constants/messages';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useCalendar, useFormatters } from '@/contexts/RegionalContext';
import { useToasts } from '@/contexts/ToastContext';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useProjectDraft } from '@/hooks/useProjectDraft';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import type { JoinedProject } from '@/types/model';
import type { ProjectTransition } from '@/types/projectForm';
import { describeDeletionWarning } from '@/utils/actionMessages';
import { isPaid } from '@/utils/paymentRules';
import { createEditDraft, parseDraftAmounts } from '@/utils/projectDraft';
import { createReminderMessage } from '@/utils/reminderMessage';
import { ButtonRow } from '../common/ButtonRow';
import { FormSheet } from '../common/FormSheet';
import { SectionHeading } from '../common/SectionHeading';
import { PaymentsSection } from '../payments/PaymentsSection';
import { ProjectFields } from './ProjectFields';

interface EditProjectSheetProps {
  project: JoinedProject;
}

export function EditProjectSheet({ project }: EditProjectSheetProps): ReactElement {
  const { requestConfirmation, shareMessage } = usePlatformServices();
  const { timeZone } = useCalendar();
  const formatters = useFormatters();
  const toasts = useToasts();
  const form = useProjectDraft(createEditDraft(project, formatters.decimalSeparator, timeZone));
  const { isSubmitting, submitForm } = useFormSubmission(form.hasEdits);
  const projectActions = useProjectActions();
  const deletePrompt = useExclusiveTask();

  function saveDraft(transition?: ProjectTransition): void {
    const values = form.validateDraft();
    if (values) submitForm(() => projectActions.saveProject(project.id, values, transition));
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${project.name}”?`,
      message: describeDeletionWarning(project),
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) submitForm(() => projectActions.deleteProject(project));
  }

  function sendReminder(): void {
    const values = form.validateDraft();
    if (!values?.invoicedOn) return;
    shareMessage(createReminderMessage(values, values.invoicedOn, formatters)).catch(() =>
      toasts.showError(SHARE_ERROR_MESSAGE),
    );
  }

  function openDuplicate(): void {
    router.replace({ pathname: '/project/create', params: { templateId: project.id } });
  }

  const isInvoiced = project.status === 'invoiced';
  const isDraftPaid = isPaid({
    status: project.status,
    ...parseDraftAmounts(form.draft, formatters),
  });

  return (
    <FormSheet title="Edit project" isSaving={isSubmitting} onSave={() => saveDraft()}>
      <ProjectFields form={form} stage={project.status} />
      {project.status === 'active' && (
        <ButtonRow
          isDisabled={isSubmitting}
          buttons={[
            {
              label: 'Mark invoiced',
              icon: 'receipt-outline',
              onPress: () => saveDraft('invoice'),
            },
          ]}
        />
      )}
      {isInvoiced && !isDraftPaid && (
        <ButtonRow
          isDisabled={isSubmitting}
          buttons={[
            {
              label: 'Mark paid',
              icon: 'cash-outline',
              color: 'success',
              onPress: () => saveDraft('pay'),
            },
            { label: 'Send reminder', icon: 'paper-plane-outline', onPress: sendReminder },
          ]}
        />
      )}
      <PaymentsSection form={form} isInvoiced={isInvoiced} />
      <SectionHeading title="More" surface="kraft" />
      {isInvoiced && (
        <ButtonRow
          isDisabled={isSubmitting}
          buttons={[
            {
              label: 'Move back to active',
              icon: 'arrow-undo-outline',
              onPress: () => saveDraft('reactivate'),
            },
          ]}
        />
      )}
      <ButtonRow
        isDisabled={isSubmitting}
        buttons={[
          { label: 'Duplicate', icon: 'copy-outline', onPress: openDuplicate },
          {
            label: 'Delete',
            icon: 'trash-outline',
            color: 'error',
            onPress: () => void deletePrompt.runExclusively(confirmAndDelete),
          },
        ]}
      />
    </FormSheet>
  );
}
