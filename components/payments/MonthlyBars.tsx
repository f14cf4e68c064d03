import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/constants/designTokens';
import { MONTH_NAMES } from '@/constants/messages';
import { useFormatters } from '@/contexts/RegionalContext';
import { AppText } from '../common/AppText';
import { TouchTarget } from '../common/TouchTarget';

const MAX_BAR_HEIGHT = 116;
const MIN_BAR_HEIGHT = 3;

interface MonthlyBarsProps {
  monthlyAmountsMinor: number[];
  selectedMonthIndex: number;
  onSelectMonth: (monthIndex: number) => void;
}

export function MonthlyBars({
  monthlyAmountsMinor,
  selectedMonthIndex,
  onSelectMonth,
}: MonthlyBarsProps): ReactElement {
  const { formatAmount } = useFormatters();
  const maxAmountMinor = Math.max(1, ...monthlyAmountsMinor);

  return (
    <View role="radiogroup" aria-label="Earnings by month" style={styles.chart}>
      {MONTH_NAMES.map((monthName, monthIndex) => {
        const amountMinor = monthlyAmountsMinor[monthIndex] ?? 0;
        const isSelected = monthIndex === selectedMonthIndex;
        const height = Math.max(MIN_BAR_HEIGHT, (amountMinor / maxAmountMinor) * MAX_BAR_HEIGHT);
        return (
          <TouchTarget
            key={monthName}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${monthName}: ${formatAmount(amountMinor)}`}
            onPress={() => onSelectMonth(monthIndex)}
            style={[styles.column, isSelected && styles.selectedColumn]}
          >
            <View
              style={[
                styles.bar,
                amountMinor === 0 && styles.emptyBar,
                isSelected && styles.selectedBar,
                { height },
              ]}
            />
            <AppText
              variant="compactLabel"
              color={isSelected ? 'amount' : 'textSecondary'}
              isCentered
            >
              {monthName[0]}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', minHeight: MAX_BAR_HEIGHT + space.xl + space.xs },
  // Twelve columns are narrower than a touch target, so the card also has month stepper buttons.
  column: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: space.xs,
    minWidth: 0,
    padding: space.xxs + 1,
    borderRadius: radii.label,
  },
  selectedColumn: { backgroundColor: colors.surfaceTranslucent },
  bar: {
    borderTopLeftRadius: radii.label,
    borderTopRightRadius: radii.label,
    backgroundColor: colors.primary,
  },
  emptyBar: { backgroundColor: colors.divider },
  selectedBar: { backgroundColor: colors.amount },
});
