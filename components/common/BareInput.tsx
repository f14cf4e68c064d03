import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { colors, space, textVariants } from '@/constants/designTokens';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';

export interface BareInputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
}

/** A text input without a border, which fills a row. Its parent displays the focus state. */
export function BareInput(inputProps: BareInputProps): ReactElement {
  const { ScalableTextInput } = usePlatformServices();
  return (
    <ScalableTextInput
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={textVariants.body.maxScale}
      style={[styles.input, inputProps.multiline && styles.multiline]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    marginRight: space.sm,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 3 * textVariants.body.lineHeight, textAlignVertical: 'top' },
});
