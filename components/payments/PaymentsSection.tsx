import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/designTokens';
import { useCalendar, useFormatters } from '@/contexts/RegionalContext';
import type { ProjectDraftController } from '@/hooks/useProjectDraft';
import { createId } from '@/services/createId';
import { getBalance } from '@/utils/paymentRules';
import { parseDraftAmounts } from '@/utils/projectDraft';
import { ActionButton } from '../common/ActionButton';
import { SectionHeading } from '../common/SectionHeading';
import { PaymentDraftFields } from './PaymentDraftFields';

interface PaymentsSectionProps {
  form: ProjectDraftController;
  isInvoiced: boolean;
}

/** Payments are part of the form's draft, so Save writes them and Cancel discards them. */
export function PaymentsSection({ form, isInvoiced }: PaymentsSectionProps): ReactElement {
  const { today } = useCalendar();
  const formatters = useFormatters();
  const { payments } = form.draft;
  const balanceMinor = getBalance(parseDraftAmounts(form.draft, formatters));

  function describeBalance(): string | undefined {
    if (payments.length === 0 || balanceMinor < 0) return undefined;
    return balanceMinor === 0 ? 'Paid in full' : `${formatters.formatAmount(balanceMinor)} left`;
  }

  function addPayment(): void {
    form.updateDraft({
      payments: [...payments, { id: createId(), amountText: '', receivedOn: today }],
    });
  }

  return (
    <View style={styles.section}>
      <SectionHeading title="Payments" detail={describeBalance()} surface="kraft" />
      {payments.map((payment, index) => (
        <PaymentDraftFields
          key={payment.id}
          form={form}
          payment={payment}
          paymentNumber={index + 1}
        />
      ))}
      {(balanceMinor > 0 || payments.length === 0) && (
        <ActionButton
          label={isInvoiced || payments.length > 0 ? 'Add a payment' : 'Add a deposit'}
          icon="add"
          appearance="outlined"
          onPress={addPayment}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, paddingVertical: space.xs },
});
