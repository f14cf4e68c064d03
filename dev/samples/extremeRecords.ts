import {
  MAX_AMOUNT_MINOR,
  MAX_CLIENT_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
} from '@/constants/limits';
import type { CalendarDate } from '@/types/model';
import { buildRecords, type SampleProject, type SampleRecords } from './sampleBuilder';

const NAME_SOURCES = [
  [
    'Complete visual identity and wayfinding system for the waterfront market. ',
    'International Waterfront Redevelopment and Heritage Society ',
  ],
  ['Оформление витрины и фирменный стиль для новой пекарни. ', 'Студия Север '],
  ['春のメニューデザインと店舗サインの制作', '株式会社みなとベーカリー'],
  ['W', 'M'],
] as const;

function repeatToLength(text: string, length: number): string {
  return text.repeat(length).slice(0, length).replace(/ $/, '.');
}

function createExtremeSample(index: number): SampleProject {
  const [name, clientName] = NAME_SOURCES[index % NAME_SOURCES.length] ?? NAME_SOURCES[0];
  const stages: Partial<SampleProject>[] = [
    { dueOffset: index - 400 },
    { dueOffset: -401, invoiceOffset: -400, payments: [[1, -2]] },
    { dueOffset: -30, invoiceOffset: -29, payments: [[MAX_AMOUNT_MINOR, 0]] },
  ];
  return {
    name: repeatToLength(name, MAX_PROJECT_NAME_LENGTH),
    clientName: repeatToLength(clientName, MAX_CLIENT_NAME_LENGTH),
    notes: repeatToLength(name, MAX_NOTES_LENGTH),
    amountMinor: MAX_AMOUNT_MINOR,
    ...stages[index % stages.length],
  };
}

/** Returns projects with maximum-length text in several scripts and maximum amounts. */
export function createExtremeRecords(projectCount: number, today: CalendarDate): SampleRecords {
  return buildRecords(
    Array.from({ length: projectCount }, (_, index) => createExtremeSample(index)),
    today,
  );
}
