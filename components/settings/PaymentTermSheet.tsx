import type { ReactElement } from 'react';
import { useStoreValue } from '@/contexts/ProjectStoreContext';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useParsedField } from '@/hooks/useParsedField';
import { useSettingsUpdate } from '@/hooks/useSettingsUpdate';
import { parsePaymentTerm } from '@/utils/fieldParsers';
import { AppText } from '../common/AppText';
import { ChoiceChipGroup } from '../common/ChoiceChipGroup';
import { FormSheet } from '../common/FormSheet';
import { LabeledInput } from '../common/LabeledInput';

const COMMON_TERMS = ['7', '14', '30', '60'].map((value) => ({ value, label: `${value} days` }));

export function PaymentTermSheet(): ReactElement {
  const settings = useStoreValue('settings');
  const saveSettings = useSettingsUpdate();
  const field = useParsedField(String(settings.paymentTermDays), parsePaymentTerm);
  const { isSubmitting, submitForm } = useFormSubmission(field.hasEdits);

  function saveTerm(): void {
    const paymentTermDays = field.validateText();
    if (paymentTermDays !== undefined) submitForm(() => saveSettings({ paymentTermDays }));
  }

  return (
    <FormSheet title="Payment term" isSaving={isSubmitting} onSave={saveTerm}>
      <LabeledInput
        label="Days to pay"
        value={field.text}
        error={field.error}
        onChangeText={field.setText}
        keyboardType="number-pad"
        returnKeyType="done"
        onSubmitEditing={saveTerm}
        footer={
          <ChoiceChipGroup
            accessibilityLabel="Common terms"
            surface="kraft"
            options={COMMON_TERMS}
            selectedValue={field.text}
            onSelect={field.setText}
          />
        }
      />
      <AppText color="textSecondary">
        An unpaid invoice is late once this many days have passed since you invoiced it. The term
        applies to all your invoices.
      </AppText>
    </FormSheet>
  );
}
