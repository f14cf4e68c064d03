import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { colors } from '@/constants/designTokens';
import { toLocalDate, toNoonInstant } from '@/utils/timeZone';
import type { DatePickerProps } from './PlatformServices';

export function IosDatePicker({ value, timeZone, onChange }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      themeVariant="light"
      accentColor={colors.primary}
      value={new Date(toNoonInstant(value, timeZone))}
      onValueChange={(_event, date) => onChange(toLocalDate(date.toISOString(), timeZone))}
    />
  );
}
