import type { ReactElement } from 'react';
import { useStoreValue } from '@/contexts/ProjectStoreContext';
import { listRecentClientNames, suggestClientNames } from '@/utils/clientSummaries';
import { LabeledInput, type LabeledInputProps } from '../common/LabeledInput';
import { ClientSuggestions } from './ClientSuggestions';

interface ClientFieldProps extends Pick<LabeledInputProps, 'ref' | 'error'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Called for the return key and after a suggestion is picked. */
  onComplete: () => void;
}

export function ClientField({
  value,
  onChangeText,
  onComplete,
  ...inputProps
}: ClientFieldProps): ReactElement {
  const clientNames = listRecentClientNames(useStoreValue('projects'));
  const suggestions = suggestClientNames(clientNames, value);

  function selectSuggestion(name: string): void {
    onChangeText(name);
    onComplete();
  }

  return (
    <LabeledInput
      {...inputProps}
      label="Client"
      placeholder="Who is it for?"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={onComplete}
      footer={
        suggestions.length > 0 && (
          <ClientSuggestions names={suggestions} onSelect={selectSuggestion} />
        )
      }
    />
  );
}
