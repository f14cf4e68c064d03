import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useProjectStore } from '@/contexts/ProjectStoreContext';
import { useFormatters } from '@/contexts/RegionalContext';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useProjectDraft } from '@/hooks/useProjectDraft';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { createId } from '@/services/createId';
import { createDuplicateDraft, EMPTY_PROJECT_DRAFT } from '@/utils/projectDraft';
import { FormSheet } from '../common/FormSheet';
import { ProjectFields } from './ProjectFields';

export function NewProjectSheet(): ReactElement {
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  const store = useProjectStore();
  const { decimalSeparator } = useFormatters();
  const [initialDraft] = useState(() => {
    const template = store.getSnapshot().projects.find(({ id }) => id === templateId);
    return template ? createDuplicateDraft(template, decimalSeparator) : EMPTY_PROJECT_DRAFT;
  });
  const form = useProjectDraft(initialDraft);
  const { isSubmitting, submitForm } = useFormSubmission(form.hasEdits);
  const projectActions = useProjectActions();

  function saveDraft(): void {
    const values = form.validateDraft();
    if (values) submitForm(() => projectActions.saveProject(createId(), values));
  }

  return (
    <FormSheet title="New project" isSaving={isSubmitting} onSave={saveDraft}>
      <ProjectFields form={form} stage="new" />
    </FormSheet>
  );
}
