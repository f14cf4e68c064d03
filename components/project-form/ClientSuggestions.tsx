import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/designTokens';
import { ChoiceChip } from '../common/ChoiceChip';

interface ClientSuggestionsProps {
  names: string[];
  onSelect: (name: string) => void;
}

/** One scrolling row, so that the suggestions fit between the field and the keyboard. */
export function ClientSuggestions({ names, onSelect }: ClientSuggestionsProps): ReactElement {
  return (
    <ScrollView
      testID="client-suggestions"
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {names.map((name) => (
        <ChoiceChip key={name} label={name} surface="kraft" onPress={() => onSelect(name)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -space.lg },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
