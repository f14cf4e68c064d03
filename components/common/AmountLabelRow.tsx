import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/designTokens';
import { useFormatters } from '@/contexts/RegionalContext';
import { AmountText } from './AmountText';
import { LabelRow, type LabelRowProps } from './LabelRow';

// The screen margins, the label's padding and the chevron.
const RESERVED_WIDTH = 112;

interface AmountLabelRowProps extends Omit<LabelRowProps, 'value' | 'valueElement' | 'titleColor'> {
  amountMinor: number;
  amountColor?: ColorName;
  /** Uses the larger type of a screen's main figures. */
  isTotal?: boolean;
}

export function AmountLabelRow({
  amountMinor,
  amountColor,
  isTotal = false,
  ...rowProps
}: AmountLabelRowProps): ReactElement {
  const { formatAmount } = useFormatters();
  return (
    <LabelRow
      {...rowProps}
      titleColor={isTotal ? 'primary' : 'text'}
      value={formatAmount(amountMinor)}
      valueElement={
        <AmountText
          amountMinor={amountMinor}
          color={amountColor}
          variant={isTotal ? 'amountLarge' : 'amountSmall'}
          reservedWidth={RESERVED_WIDTH}
        />
      }
    />
  );
}
