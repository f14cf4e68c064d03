import { createCalendar, createJoinedProject, NOW } from '@/test/support/factories';
import { selectNextDeadlines, selectProjects, type ListFilter } from './projectFilters';

function selectNames(filter: ListFilter, overrides: Parameters<typeof createJoinedProject>[0][]) {
  return selectProjects(overrides.map(createJoinedProject), filter, createCalendar()).map(
    ({ name }) => name,
  );
}

test('active projects are ordered by due date, with undated ones last', () => {
  const projects = [
    { name: 'Undated' },
    { name: 'Later', dueDate: '2027-03-01' },
    { name: 'Sooner', dueDate: '2027-01-01' },
  ];
  expect(selectNames('all', projects)).toEqual(['Sooner', 'Later', 'Undated']);
});

test('ties are ordered by createdAt, then id', () => {
  expect(selectNames('all', [{ name: 'A', createdAt: NOW }, { name: 'C' }, { name: 'B' }])).toEqual(
    ['B', 'C', 'A'],
  );
});

test('waiting invoices are ordered oldest first', () => {
  const projects = [
    { name: 'New', invoicedAt: NOW },
    { name: 'Old', invoicedAt: '2026-01-01T00:00:00.000Z' },
  ];
  expect(selectNames('waiting', projects)).toEqual(['Old', 'New']);
});

test('paid invoices are ordered latest payment first', () => {
  const projects = ['2027-01-02', '2027-01-09'].map((receivedOn) => ({
    name: receivedOn,
    invoicedAt: NOW,
    payments: [{ amountMinor: 45000, receivedOn }],
  }));
  expect(selectNames('paid', projects)).toEqual(['2027-01-09', '2027-01-02']);
});

test('the next deadlines are the three earliest due dates', () => {
  const projects = ['2027-04-01', '2027-03-01', '2027-02-01', '2027-01-01'].map((dueDate) =>
    createJoinedProject({ name: dueDate, dueDate }),
  );
  expect(selectNextDeadlines(projects, createCalendar()).map(({ name }) => name)).toEqual([
    '2027-01-01',
    '2027-02-01',
    '2027-03-01',
  ]);
});

test('an undated project is not a next deadline', () => {
  expect(selectNextDeadlines([createJoinedProject()], createCalendar())).toEqual([]);
});
