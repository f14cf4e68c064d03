import type { ReactElement } from 'react';
import type { DatePickerProps } from '@/services/platform/PlatformServices';
import { isCalendarDate } from '@/utils/calendarDate';

export function BrowserDatePicker({ value, onChange }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date picker"
      value={value}
      onChange={({ target }) => isCalendarDate(target.value) && onChange(target.value)}
    />
  );
}
