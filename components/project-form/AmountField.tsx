import type { ReactElement } from 'react';
import { useFormatters } from '@/contexts/RegionalContext';
import { formatPlainAmount } from '@/utils/amountFormat';
import { LabeledInput, type LabeledInputProps } from '../common/LabeledInput';

export function AmountField(inputProps: LabeledInputProps): ReactElement {
  const { currencySymbol, decimalSeparator } = useFormatters();
  return (
    <LabeledInput
      prefix={currencySymbol}
      placeholder={formatPlainAmount(0, decimalSeparator)}
      keyboardType="decimal-pad"
      // The iOS decimal pad has no return key; with this prop it gets one in a toolbar.
      returnKeyType="done"
      {...inputProps}
    />
  );
}
