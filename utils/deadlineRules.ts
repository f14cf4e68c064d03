import type { CalendarState, Project } from '@/types/model';

export function isOverdue({ status, dueDate }: Project, calendar: CalendarState): boolean {
  return status === 'active' && dueDate !== null && dueDate < calendar.today;
}

export function isDueThisWeek({ status, dueDate }: Project, calendar: CalendarState): boolean {
  return (
    status === 'active' &&
    dueDate !== null &&
    dueDate >= calendar.today &&
    dueDate <= calendar.lastDayOfWeek
  );
}
