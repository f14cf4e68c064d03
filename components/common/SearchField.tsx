import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { boxShadows, colors, radii, sizes, space } from '@/constants/designTokens';
import { SEARCH_DEBOUNCE_MS } from '@/constants/limits';
import { AppIcon } from './AppIcon';
import { BareInput } from './BareInput';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  placeholder: string;
  /** Called after the debounce. The typed text is local state, so a keystroke renders only this field. */
  onSearch: (text: string) => void;
}

export function SearchField({ placeholder, onSearch }: SearchFieldProps): ReactElement {
  // Null until the first keystroke, so that mounting starts no search.
  const [text, setText] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);

  const submitSearch = useEffectEvent(onSearch);
  useEffect(() => {
    if (text === null) return;
    const timer = setTimeout(() => submitSearch(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <AppIcon name="search" color="textSecondary" />
      <BareInput
        aria-label={placeholder}
        role="searchbox"
        placeholder={placeholder}
        value={text ?? ''}
        onChangeText={setText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {!!text && (
        <IconButton
          icon="close-circle"
          color="placeholder"
          accessibilityLabel="Clear search"
          onPress={() => setText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.search,
    paddingLeft: space.md,
    borderRadius: radii.field,
    borderWidth: sizes.borderStrong,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: boxShadows.raised,
  },
  focused: { borderColor: colors.brass, backgroundColor: colors.input },
});
