import type { CalendarDate } from '@/types/model';
import type { ProjectValues } from '@/types/projectForm';
import type { Formatters } from './formatters';
import { getBalance } from './paymentRules';

export function createReminderMessage(
  project: ProjectValues,
  invoiceDate: CalendarDate,
  formatters: Formatters,
): string {
  const balance = formatters.formatAmount(getBalance(project));
  return [
    `Hi ${project.clientName},`,
    `A friendly reminder that ${balance} is still open on my invoice of ` +
      `${formatters.formatLongDate(invoiceDate)} for “${project.name}”. ` +
      'Could you let me know when I can expect it? If it’s already on its way, please ignore this.',
    'Thank you!',
  ].join('\n\n');
}
