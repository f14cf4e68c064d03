import type { ReactElement } from 'react';
import { useCalendar } from '@/contexts/RegionalContext';
import type { CalendarDate } from '@/types/model';
import { addDays } from '@/utils/calendarDate';
import { ChoiceChipGroup } from '../common/ChoiceChipGroup';
import { DateField } from './DateField';

interface DueDateFieldProps {
  value: CalendarDate | null;
  hasShortcuts: boolean;
  onChange: (date: CalendarDate | null) => void;
}

export function DueDateField({ value, hasShortcuts, onChange }: DueDateFieldProps): ReactElement {
  const { today } = useCalendar();
  const shortcuts = [
    { label: 'Today', value: today },
    { label: 'Tomorrow', value: addDays(today, 1) },
    { label: 'In a week', value: addDays(today, 7) },
  ];
  return (
    <DateField
      label="Due date"
      value={value}
      onChange={onChange}
      onClear={() => onChange(null)}
      footer={
        hasShortcuts && (
          <ChoiceChipGroup
            accessibilityLabel="Due date shortcuts"
            surface="kraft"
            options={shortcuts}
            selectedValue={value}
            onSelect={onChange}
          />
        )
      }
    />
  );
}
