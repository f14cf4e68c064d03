import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@/constants/designTokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export interface FormFieldProps {
  label: string;
  error?: string;
  /** Displayed below the error, such as suggestions or shortcuts. */
  footer?: ReactNode;
}

/** A label, a bordered row with `children`, and the inline error. */
export function FormField({
  label,
  error,
  footer,
  isFocused,
  children,
}: PropsWithChildren<FormFieldProps & { isFocused: boolean }>): ReactElement {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <View style={styles.row}>
        <View style={[styles.border, isFocused && styles.focused, !!error && styles.invalid]} />
        {children}
      </View>
      {!!error && (
        <View style={styles.error}>
          <AppIcon name="alert-circle" color="error" size={sizes.iconSmall} />
          <AppText role="alert" variant="chip" color="error">
            {error}
          </AppText>
        </View>
      )}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.field,
    paddingLeft: space.lg - space.xxs,
    paddingRight: space.xs,
    borderRadius: radii.field,
    backgroundColor: colors.input,
  },
  // A separate layer, so that a wider border does not move the text.
  border: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    pointerEvents: 'none',
  },
  focused: { borderWidth: sizes.borderStrong, borderColor: colors.primary },
  invalid: { borderWidth: sizes.borderStrong, borderColor: colors.error },
  error: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
