import { createContext } from 'react';
import type { CalendarState } from '@/types/model';
import type { Formatters } from '@/utils/formatters';
import { useRequiredContext } from './useRequiredContext';

export const CalendarContext = createContext<CalendarState | null>(null);
export const FormattersContext = createContext<Formatters | null>(null);

export function useCalendar(): CalendarState {
  return useRequiredContext(CalendarContext, 'CalendarContext');
}

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersContext');
}
