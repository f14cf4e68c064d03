import type { CalendarDate, Client, Dataset } from '@/types/model';
import { addDays } from '@/utils/calendarDate';

export type SampleRecords = Omit<Dataset, 'settings'>;

/** Each `Offset` is a number of days from today. */
export interface SampleProject {
  name: string;
  clientName: string;
  amountMinor: number;
  dueOffset?: number;
  invoiceOffset?: number;
  payments?: [amountMinor: number, receivedOffset: number][];
  notes?: string;
}

/** Returns a deterministic id in the format of a UUID. */
function createSampleId(prefix: 'a' | 'b' | 'c', index: number): string {
  return `${prefix}0000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function buildRecords(samples: SampleProject[], today: CalendarDate): SampleRecords {
  const records: SampleRecords = { clients: [], projects: [], payments: [] };
  const clientsByName = new Map<string, Client>();
  const toInstant = (offset: number): string => `${addDays(today, offset)}T12:00:00.000Z`;

  samples.forEach(
    ({ name, clientName, amountMinor, dueOffset, invoiceOffset, payments = [], notes }, index) => {
      const id = createSampleId('a', index);
      const createdAt = toInstant(Math.min(dueOffset ?? 0, invoiceOffset ?? 0, 0) - 21);
      const client = clientsByName.get(clientName) ?? {
        id: createSampleId('c', clientsByName.size),
        name: clientName,
        createdAt,
      };
      clientsByName.set(clientName, client);

      records.projects.push({
        id,
        name,
        clientId: client.id,
        dueDate: dueOffset === undefined ? null : addDays(today, dueOffset),
        amountMinor,
        notes: notes ?? null,
        status: invoiceOffset === undefined ? 'active' : 'invoiced',
        invoicedAt: invoiceOffset === undefined ? null : toInstant(invoiceOffset),
        createdAt,
        updatedAt: createdAt,
      });
      for (const [paymentMinor, receivedOffset] of payments) {
        records.payments.push({
          id: createSampleId('b', records.payments.length),
          projectId: id,
          amountMinor: paymentMinor,
          receivedOn: addDays(today, receivedOffset),
          createdAt: toInstant(receivedOffset),
        });
      }
    },
  );

  return { ...records, clients: [...clientsByName.values()] };
}
