import { useState, type ReactElement } from 'react';
import { AppText } from './AppText';
import { BareInput, type BareInputProps } from './BareInput';
import { FormField, type FormFieldProps } from './FormField';

export interface LabeledInputProps extends FormFieldProps, BareInputProps {
  prefix?: string;
}

export function LabeledInput({
  label,
  error,
  footer,
  prefix,
  accessibilityLabel = label,
  ...inputProps
}: LabeledInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} error={error} footer={footer} isFocused={isFocused}>
      {!!prefix && (
        <AppText aria-hidden color="textSecondary">
          {prefix}
        </AppText>
      )}
      <BareInput
        aria-label={accessibilityLabel}
        accessibilityHint={error}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
    </FormField>
  );
}
