import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@/constants/designTokens';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useStoreValue } from '@/contexts/ProjectStoreContext';
import { useCalendar, useFormatters } from '@/contexts/RegionalContext';
import type { CalendarDate } from '@/types/model';
import { ActionButton } from '../common/ActionButton';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { FormField, type FormFieldProps } from '../common/FormField';
import { IconButton } from '../common/IconButton';
import { TouchTarget } from '../common/TouchTarget';

interface DateFieldProps extends FormFieldProps {
  accessibilityLabel?: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

export function DateField({
  label,
  accessibilityLabel = label,
  error,
  footer,
  value,
  onChange,
  onClear,
}: DateFieldProps): ReactElement {
  const { DatePicker, isDatePickerInline } = usePlatformServices();
  const { today, timeZone } = useCalendar();
  const { formatFieldDate } = useFormatters();
  const { weekStartsOn } = useStoreValue('settings');
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ? formatFieldDate(value) : 'No date';

  function togglePicker(): void {
    Keyboard.dismiss();
    // The inline picker emits no event for the date that it already displays.
    if (isDatePickerInline && value === null) onChange(today);
    setIsOpen(!isOpen);
  }

  function closePicker(): void {
    setIsOpen(false);
  }

  function clearDate(): void {
    closePicker();
    onClear?.();
  }

  const picker = (
    <DatePicker
      value={value ?? today}
      timeZone={timeZone}
      weekStartsOn={weekStartsOn}
      onChange={onChange}
      onClose={closePicker}
    />
  );
  const inlinePicker = (
    <View style={styles.pickerPanel}>
      {picker}
      <ActionButton
        label="Done"
        appearance="plain"
        onPress={closePicker}
        style={styles.doneButton}
      />
    </View>
  );

  return (
    <FormField
      label={label}
      error={error}
      isFocused={isOpen}
      footer={
        <>
          {isOpen && (isDatePickerInline ? inlinePicker : picker)}
          {footer}
        </>
      }
    >
      <TouchTarget
        accessibilityLabel={`${accessibilityLabel}: ${valueText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={styles.value}
      >
        <AppIcon name="calendar-outline" color="textSecondary" />
        <AppText color={value ? 'text' : 'placeholder'}>{valueText}</AppText>
      </TouchTarget>
      {value !== null && onClear && (
        <IconButton
          icon="close-circle"
          color="placeholder"
          accessibilityLabel={`Clear ${label.toLowerCase()}`}
          onPress={clearDate}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  pickerPanel: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  doneButton: {
    alignSelf: 'stretch',
    borderRadius: 0,
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
  },
});
