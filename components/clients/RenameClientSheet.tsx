import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useClientRename } from '@/hooks/useClientRename';
import { useParsedField } from '@/hooks/useParsedField';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import type { ClientSummary } from '@/utils/clientSummaries';
import { parseClientName } from '@/utils/fieldParsers';
import { AppText } from '../common/AppText';
import { FormSheet } from '../common/FormSheet';
import { LabeledInput } from '../common/LabeledInput';

interface RenameClientSheetProps {
  client: ClientSummary;
}

export function RenameClientSheet({ client }: RenameClientSheetProps): ReactElement {
  const field = useParsedField(client.name, (text) => parseClientName(text, 'Name'));
  const { isSubmitting, submitForm } = useFormSubmission(field.hasEdits);
  const renameOrMerge = useClientRename(client);

  function saveName(): void {
    const name = field.validateText();
    if (name === undefined) return;
    submitForm(
      () => renameOrMerge(name),
      (id) => router.dismissTo({ pathname: '/clients/[id]', params: { id } }),
    );
  }

  return (
    <FormSheet title="Rename client" isSaving={isSubmitting} onSave={saveName}>
      <LabeledInput
        label="Client name"
        value={field.text}
        error={field.error}
        onChangeText={field.setText}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={saveName}
      />
      <AppText color="textSecondary">
        The new name appears on all of this client’s projects. To merge two clients, enter the other
        one’s name.
      </AppText>
    </FormSheet>
  );
}
