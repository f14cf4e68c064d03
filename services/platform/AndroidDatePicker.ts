import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { toLocalDate, toNoonInstant } from '@/utils/timeZone';
import type { DatePickerProps } from './PlatformServices';

/** Uses the imperative API, because the component reopens its dialog when a callback changes. */
export function AndroidDatePicker({
  value,
  timeZone,
  weekStartsOn,
  onChange,
  onClose,
}: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(toNoonInstant(value, timeZone)),
      firstDayOfWeek: weekStartsOn,
      onValueChange(_event, date) {
        onChange(toLocalDate(date.toISOString(), timeZone));
        onClose();
      },
      onDismiss: onClose,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}
