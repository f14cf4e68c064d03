import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { textVariants, type ColorName } from '@/constants/designTokens';
import { useFormatters } from '@/contexts/RegionalContext';
import { AppText } from './AppText';

// An upper bound on the average glyph width of an amount in the system fonts, in em.
const GLYPH_WIDTH_EM = 0.63;
// The screen margins plus the padding of a fabric label.
const DEFAULT_RESERVED_WIDTH = 88;

interface AmountTextProps {
  amountMinor: number;
  variant: 'amountHero' | 'amountLarge' | 'amount' | 'amountSmall';
  color?: ColorName;
  /** The part of the screen width that the amount cannot use. */
  reservedWidth?: number;
}

/** Limits its font size so that the amount is never wrapped or truncated. */
export function AmountText({
  amountMinor,
  variant,
  color = 'amount',
  reservedWidth = DEFAULT_RESERVED_WIDTH,
}: AmountTextProps): ReactElement {
  const text = useFormatters().formatAmount(amountMinor);
  const availableWidth = useSafeAreaFrame().width - reservedWidth;
  const { fontSize, maxScale } = textVariants[variant];
  const fittingScale = availableWidth / (text.length * GLYPH_WIDTH_EM * fontSize);

  return (
    <AppText
      testID="amount"
      variant={variant}
      color={color}
      maxFontSizeMultiplier={Math.max(1, Math.min(maxScale, fittingScale))}
      style={[
        styles.amount,
        fittingScale > 0 && fittingScale < 1 && { fontSize: fontSize * fittingScale },
      ]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'], letterSpacing: -0.4 },
});
