import type { CalendarDate } from '@/types/model';
import { buildRecords, type SampleProject, type SampleRecords } from './sampleBuilder';

const FIRST_SAMPLES: SampleProject[] = [
  {
    name: 'Logo refresh',
    clientName: 'Harbor Bakery',
    amountMinor: 45000,
    dueOffset: 1,
    notes: 'Two concepts, one round of changes.',
  },
  {
    name: 'Shop sign',
    clientName: 'Harbor Bakery',
    amountMinor: 62000,
    dueOffset: -25,
    invoiceOffset: -24,
  },
  { name: 'Spring menu design', clientName: 'Harbor Bakery', amountMinor: 30000, dueOffset: -4 },
  { name: 'Portfolio website', clientName: 'Nova Studio', amountMinor: 240000, dueOffset: 3 },
  { name: 'Bottle labels', clientName: 'Fern & Field', amountMinor: 78000 },
  {
    name: 'Brand guidelines',
    clientName: 'Nova Studio',
    amountMinor: 180000,
    dueOffset: -43,
    invoiceOffset: -41,
    payments: [[90000, -60]],
  },
  {
    name: 'Podcast cover art',
    clientName: 'Tidewater Audio',
    amountMinor: 95000,
    dueOffset: -6,
    invoiceOffset: -5,
  },
  {
    name: 'Winter catalogue',
    clientName: 'Harlow Press',
    amountMinor: 215000,
    dueOffset: -20,
    invoiceOffset: -19,
    payments: [[215000, -3]],
  },
];

const JOB_NAMES = [
  'Annual report',
  'Packaging design',
  'Landing page',
  'Pitch deck',
  'Event poster',
  'Newsletter template',
  'Icon set',
  'Product photos',
  'Trade fair banner',
  'Book cover',
  'Window lettering',
  'Price list',
  'Gift cards',
];
const CLIENT_PREFIXES = [
  'Harbor',
  'Nova',
  'Alder',
  'Copperline',
  'Juniper',
  'Northgate',
  'Søndervig',
  'Łódź',
  'Meridian',
  'Oakhollow',
  'Écluse',
];
const CLIENT_SUFFIXES = [
  'Bakery',
  'Studio',
  'Cycles',
  'Books',
  'Ceramics',
  'Coffee',
  'Theatre',
  'Print',
  'Florists',
  'Clinic',
  'Brewing',
  'Games',
  'Travel',
];
const PROJECTS_PER_CLIENT = 8;

/** Returns a deterministic, evenly spread integer from 0 to `limit` - 1. */
function hashIndex(index: number, salt: number, limit: number): number {
  return Math.floor(Math.abs(Math.sin(index * 12.9898 + salt * 78.233)) * 43758.5453) % limit;
}

function createClientName(clientIndex: number): string {
  // The two lengths are coprime, so each name is distinct until their product.
  const name = `${CLIENT_PREFIXES[clientIndex % CLIENT_PREFIXES.length]} ${CLIENT_SUFFIXES[clientIndex % CLIENT_SUFFIXES.length]}`;
  const repeatCount = Math.floor(clientIndex / (CLIENT_PREFIXES.length * CLIENT_SUFFIXES.length));
  return repeatCount === 0 ? name : `${name} ${repeatCount + 1}`;
}

/** One third of the generated projects is active, one third unpaid and one third paid. */
function generateSample(index: number, clientCount: number): SampleProject {
  const amountMinor = (4 + hashIndex(index, 1, 70)) * 5000;
  const sample = {
    name: JOB_NAMES[hashIndex(index, 2, JOB_NAMES.length)] ?? '',
    clientName: createClientName(hashIndex(index, 3, clientCount)),
    amountMinor,
  };
  if (index % 3 === 0) return { ...sample, dueOffset: hashIndex(index, 4, 90) + 4 };
  if (index % 3 === 1) {
    const invoiceOffset = -hashIndex(index, 5, 40);
    return { ...sample, dueOffset: invoiceOffset - 1, invoiceOffset };
  }
  const receivedOffset = -hashIndex(index, 6, 380);
  const invoiceOffset = receivedOffset - hashIndex(index, 7, 45);
  return {
    ...sample,
    dueOffset: invoiceOffset - 1,
    invoiceOffset,
    payments: [[amountMinor, receivedOffset]],
  };
}

export function createSampleRecords(projectCount: number, today: CalendarDate): SampleRecords {
  const clientCount = Math.ceil(projectCount / PROJECTS_PER_CLIENT) + 2;
  const samples = Array.from(
    { length: projectCount },
    (_, index) => FIRST_SAMPLES[index] ?? generateSample(index, clientCount),
  );
  return buildRecords(samples, today);
}
