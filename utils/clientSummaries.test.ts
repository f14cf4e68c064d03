import { createJoinedProject, NOW, US_FORMATTERS } from '@/test/support/factories';
import {
  describeOwedAmount,
  findClientSummary,
  listClientSummaries,
  suggestClientNames,
} from './clientSummaries';

test('clients are ordered by locale collation', () => {
  const projects = ['Zeta', 'école', 'Alpha', 'Fern'].map((clientName) =>
    createJoinedProject({ name: clientName, clientName }),
  );
  expect(listClientSummaries(projects, US_FORMATTERS.collator).map(({ name }) => name)).toEqual([
    'Alpha',
    'école',
    'Fern',
    'Zeta',
  ]);
});

test.each([
  [[], null],
  [[{ amountMinor: 5000 }], 'Still owes $400.00'],
  [[{ amountMinor: 45000 }], 'All invoices paid'],
])('an invoice of 450.00 with payments %j is described as %s', (payments, expectedText) => {
  const client = findClientSummary(
    [createJoinedProject({ invoicedAt: NOW, payments })],
    'harbor-bakery',
  )!;
  expect(describeOwedAmount(client, US_FORMATTERS)).toBe(expectedText);
});

test('suggestions omit the name that is already typed', () => {
  expect(suggestClientNames(['Nova', 'Nova Studio', 'Harbor'], 'nova')).toEqual(['Nova Studio']);
});
