import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/designTokens';
import { MONTH_NAMES } from '@/constants/messages';
import { useFormatters } from '@/contexts/RegionalContext';
import type { Payment } from '@/types/model';
import { sumPaymentsByMonth } from '@/utils/earnings';
import { sumAmounts } from '@/utils/paymentRules';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { CardPocket } from '../common/CardPocket';
import { IconButton } from '../common/IconButton';
import { KraftCard } from '../common/KraftCard';
import { MonthlyBars } from './MonthlyBars';

interface YearEarningsCardProps {
  year: number;
  payments: Payment[];
}

export function YearEarningsCard({ year, payments }: YearEarningsCardProps): ReactElement {
  const { formatAmount } = useFormatters();
  const [pickedMonthIndex, setPickedMonthIndex] = useState<number | null>(null);
  const monthlyAmountsMinor = sumPaymentsByMonth(payments);
  const monthIndex =
    pickedMonthIndex ?? monthlyAmountsMinor.indexOf(Math.max(...monthlyAmountsMinor));

  return (
    <CardPocket>
      <KraftCard>
        <View style={styles.total}>
          <AppText variant="captionStrong" color="textSecondary">{`Earned in ${year}`}</AppText>
          <AmountText amountMinor={sumAmounts(payments)} variant="amountHero" />
        </View>
        <MonthlyBars
          monthlyAmountsMinor={monthlyAmountsMinor}
          selectedMonthIndex={monthIndex}
          onSelectMonth={setPickedMonthIndex}
        />
        <View style={styles.stepper}>
          <IconButton
            icon="chevron-back"
            color="primary"
            accessibilityLabel="Previous month"
            isDisabled={monthIndex === 0}
            onPress={() => setPickedMonthIndex(monthIndex - 1)}
          />
          <AppText
            aria-live="polite"
            variant="label"
            maxFontSizeMultiplier={1.2}
            isCentered
            style={styles.monthText}
          >
            {`${MONTH_NAMES[monthIndex]}: ${formatAmount(monthlyAmountsMinor[monthIndex] ?? 0)}`}
          </AppText>
          <IconButton
            icon="chevron-forward"
            color="primary"
            accessibilityLabel="Next month"
            isDisabled={monthIndex === 11}
            onPress={() => setPickedMonthIndex(monthIndex + 1)}
          />
        </View>
      </KraftCard>
    </CardPocket>
  );
}

const styles = StyleSheet.create({
  total: { paddingTop: space.sm, paddingBottom: space.sm },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.md,
    marginBottom: -space.sm,
  },
  monthText: { flex: 1 },
});
