import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/constants/designTokens';
import { useFormatters } from '@/contexts/RegionalContext';
import type { ProjectDraftController } from '@/hooks/useProjectDraft';
import type { PaymentDraft } from '@/types/projectForm';
import { formatPlainAmount } from '@/utils/amountFormat';
import { getBalance } from '@/utils/paymentRules';
import { parseDraftAmounts } from '@/utils/projectDraft';
import { ActionButton } from '../common/ActionButton';
import { ChoiceChipGroup } from '../common/ChoiceChipGroup';
import { AmountField } from '../project-form/AmountField';
import { DateField } from '../project-form/DateField';

interface PaymentDraftFieldsProps {
  form: ProjectDraftController;
  payment: PaymentDraft;
  /** Starts at 1. */
  paymentNumber: number;
}

export function PaymentDraftFields({
  form,
  payment,
  paymentNumber,
}: PaymentDraftFieldsProps): ReactElement {
  const { draft, errors, updateDraft, registerInput } = form;
  const formatters = useFormatters();
  const label = `Payment ${paymentNumber}`;
  const amountKey = `payments.${payment.id}.amountText` as const;
  const isAmountEmpty = payment.amountText === '';

  function updatePayment(field: 'amountText' | 'receivedOn', value: string): void {
    const payments = draft.payments.map((other) =>
      other.id === payment.id ? { ...other, [field]: value } : other,
    );
    updateDraft({ payments }, `payments.${payment.id}.${field}`);
  }

  const balanceMinor = getBalance(parseDraftAmounts(draft, formatters));
  const shortcuts = [
    { label: 'Half', value: Math.floor(balanceMinor / 2) },
    { label: 'All that’s left', value: balanceMinor },
  ].filter(({ value }) => value > 0);

  return (
    <View style={styles.payment}>
      <AmountField
        ref={(input) => registerInput(amountKey, input)}
        label={label}
        value={payment.amountText}
        error={errors[amountKey]}
        onChangeText={(amountText) => updatePayment('amountText', amountText)}
        autoFocus={isAmountEmpty}
        footer={
          isAmountEmpty &&
          shortcuts.length > 0 && (
            <ChoiceChipGroup
              accessibilityLabel="Amount shortcuts"
              surface="kraft"
              options={shortcuts}
              onSelect={(amountMinor) =>
                updatePayment(
                  'amountText',
                  formatPlainAmount(amountMinor, formatters.decimalSeparator),
                )
              }
            />
          )
        }
      />
      <DateField
        label="Received on"
        accessibilityLabel={`${label} received on`}
        value={payment.receivedOn}
        error={errors[`payments.${payment.id}.receivedOn`]}
        onChange={(receivedOn) => updatePayment('receivedOn', receivedOn)}
      />
      <ActionButton
        label={`Remove payment ${paymentNumber}`}
        appearance="plain"
        color="error"
        icon="remove-circle-outline"
        onPress={() =>
          updateDraft({ payments: draft.payments.filter(({ id }) => id !== payment.id) })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  payment: {
    gap: space.sm,
    padding: space.md,
    paddingBottom: space.xxs,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceTranslucent,
  },
});
