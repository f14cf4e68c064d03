import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCalendar } from '@/contexts/RegionalContext';
import { createListRouteParams } from '@/hooks/useListQuery';
import type { JoinedProject } from '@/types/model';
import { getYear } from '@/utils/calendarDate';
import { listPaymentsInYear } from '@/utils/earnings';
import { sumAmounts } from '@/utils/paymentRules';
import { describeOutstanding } from '@/utils/projectDescriptions';
import { getOutstandingTotal } from '@/utils/projectTotals';
import { AmountLabelRow } from '../common/AmountLabelRow';

interface MoneySummaryProps {
  projects: JoinedProject[];
}

export function MoneySummary({ projects }: MoneySummaryProps): ReactElement {
  const calendar = useCalendar();
  const outstanding = getOutstandingTotal(projects, calendar);
  const hasPayments = projects.some((project) => project.payments.length > 0);

  return (
    <View>
      <AmountLabelRow
        isTotal
        title="Outstanding"
        subtitle={describeOutstanding(outstanding)}
        amountMinor={outstanding.amountMinor}
        isLast={!hasPayments}
        onPress={() =>
          router.navigate({ pathname: '/invoiced', params: createListRouteParams('waiting') })
        }
      />
      {hasPayments && (
        <AmountLabelRow
          title="Earned this year"
          amountMinor={sumAmounts(listPaymentsInYear(projects, getYear(calendar.today)))}
          amountColor="success"
          isFirst={false}
          onPress={() => router.navigate('/earnings')}
        />
      )}
    </View>
  );
}
