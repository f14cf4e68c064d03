import type { ReactElement } from 'react';
import type { ProjectDraftController } from '@/hooks/useProjectDraft';
import { LabeledInput } from '../common/LabeledInput';
import { AmountField } from './AmountField';
import { ClientField } from './ClientField';
import { DateField } from './DateField';
import { DueDateField } from './DueDateField';

interface ProjectFieldsProps {
  form: ProjectDraftController;
  stage: 'new' | 'active' | 'invoiced';
}

export function ProjectFields({ form, stage }: ProjectFieldsProps): ReactElement {
  const { draft, errors, updateDraft, registerInput, focusInput } = form;
  return (
    <>
      <LabeledInput
        ref={(input) => registerInput('name', input)}
        label="Project name"
        placeholder="What’s the job?"
        value={draft.name}
        error={errors.name}
        onChangeText={(name) => updateDraft({ name }, 'name')}
        autoFocus={stage === 'new'}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusInput('clientName')}
      />
      <ClientField
        ref={(input) => registerInput('clientName', input)}
        value={draft.clientName}
        error={errors.clientName}
        onChangeText={(clientName) => updateDraft({ clientName }, 'clientName')}
        onComplete={() => focusInput('amountText')}
      />
      <DueDateField
        value={draft.dueDate}
        hasShortcuts={stage !== 'invoiced'}
        onChange={(dueDate) => updateDraft({ dueDate })}
      />
      <AmountField
        ref={(input) => registerInput('amountText', input)}
        label="Amount"
        value={draft.amountText}
        error={errors.amountText}
        onChangeText={(amountText) => updateDraft({ amountText }, 'amountText')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusInput('notes')}
      />
      {stage === 'invoiced' && draft.invoicedOn !== null && (
        <DateField
          label="Invoiced on"
          value={draft.invoicedOn}
          error={errors.invoicedOn}
          onChange={(invoicedOn) => updateDraft({ invoicedOn }, 'invoicedOn')}
        />
      )}
      <LabeledInput
        ref={(input) => registerInput('notes', input)}
        label="Notes"
        placeholder="Scope, links, anything to remember"
        value={draft.notes}
        error={errors.notes}
        onChangeText={(notes) => updateDraft({ notes }, 'notes')}
        multiline
      />
    </>
  );
}
