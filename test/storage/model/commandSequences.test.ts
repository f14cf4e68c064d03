import * as fc from 'fast-check';
import { listClientSummaries } from '@/utils/clientSummaries';
import { listPaymentsInYear } from '@/utils/earnings';
import { getInvoiceDate, sumAmounts } from '@/utils/paymentRules';
import { filterProjects } from '@/utils/projectFilters';
import { getOutstandingTotal } from '@/utils/projectTotals';
import { createCalendar, NOW, TIME_ZONE, TODAY, US_FORMATTERS } from '../../support/factories';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';
import { expectSnapshotToMatchDatabase, openTestStore, sortById } from '../../support/testStore';
import { applyOperation, operations, type Simulation } from './modelOperations';
import {
  createModelState,
  getModelBalance,
  isModelUnpaid,
  listExistingClientIds,
  sumField,
  type ModelProject,
} from './referenceModel';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 100);
const TIMEOUT_PER_SEQUENCE_MS = 1000;

const INVARIANT_VIOLATIONS_QUERY = `
  SELECT 'orphan client' AS violation FROM clients WHERE id NOT IN (SELECT clientId FROM projects)
  UNION SELECT 'dangling project' FROM projects WHERE clientId NOT IN (SELECT id FROM clients)
  UNION SELECT 'dangling payment' FROM payments WHERE projectId NOT IN (SELECT id FROM projects)
  UNION SELECT 'duplicate client key' FROM clients GROUP BY nameKey HAVING count(*) > 1
  UNION SELECT 'invoicedAt mismatch' FROM projects WHERE (invoicedAt IS NULL) = (status = 'invoiced')`;

function expectProjectsToMatchModel({ app, state }: Simulation) {
  const actualProjects = app.store.getSnapshot().projects.map((project) => ({
    id: project.id,
    clientName: project.clientName,
    amountMinor: project.amountMinor,
    dueDate: project.dueDate,
    invoicedOn: getInvoiceDate(project, TIME_ZONE),
    payments: sortById(project.payments).map(({ id, amountMinor, receivedOn }) => ({
      id,
      amountMinor,
      receivedOn,
    })),
  }));
  const expectedProjects = Object.entries(state.projects).map(
    ([id, { clientId, payments, ...fields }]) => ({
      ...fields,
      id,
      clientName: state.clients[clientId].name,
      payments: sortById(payments),
    }),
  );
  expect(sortById(actualProjects)).toEqual(sortById(expectedProjects));
}

function getDisplayedTotals({ app }: Simulation) {
  const { projects, settings } = app.store.getSnapshot();
  const calendar = createCalendar(settings);
  const clients = listClientSummaries(projects, US_FORMATTERS.collator);
  return {
    counters: (['all', 'dueThisWeek', 'overdue'] as const).map(
      (filter) => filterProjects(projects, filter, calendar).length,
    ),
    outstanding: getOutstandingTotal(projects, calendar),
    earnedMinor: sumAmounts(listPaymentsInYear(projects, 2027)),
    clients: Object.fromEntries(
      clients.map(({ name, total, active, invoiced, owedMinor }) => [
        name,
        [
          total.projectCount,
          total.amountMinor,
          active.amountMinor,
          invoiced.amountMinor,
          owedMinor,
        ],
      ]),
    ),
  };
}

function getModelTotals({ state }: Simulation): ReturnType<typeof getDisplayedTotals> {
  const projects = Object.values(state.projects);
  const dueDates = projects
    .filter(({ invoicedOn }) => !invoicedOn)
    .map(({ dueDate }) => dueDate ?? '9999');
  const unpaid = projects.filter(isModelUnpaid);
  const isLate = ({ invoicedOn }: ModelProject) =>
    Date.parse(TODAY) - Date.parse(invoicedOn!) > state.paymentTermDays * 86_400_000;
  const getClientTotals = (rows: ModelProject[]) => [
    rows.length,
    sumField(rows, (row) => row.amountMinor),
    sumField(rows, (row) => (row.invoicedOn ? 0 : row.amountMinor)),
    sumField(rows, (row) => (row.invoicedOn ? row.amountMinor : 0)),
    sumField(rows.filter(isModelUnpaid), getModelBalance),
  ];
  return {
    counters: [
      dueDates.length,
      dueDates.filter((date) => date >= TODAY && date <= '2027-01-16').length,
      dueDates.filter((date) => date < TODAY).length,
    ],
    outstanding: {
      projectCount: unpaid.length,
      amountMinor: sumField(unpaid, getModelBalance),
      lateCount: unpaid.filter(isLate).length,
    },
    earnedMinor: sumField(
      projects.flatMap(({ payments }) => payments),
      (payment) => (payment.receivedOn.startsWith('2027') ? payment.amountMinor : 0),
    ),
    clients: Object.fromEntries(
      listExistingClientIds(state).map((id) => [
        state.clients[id].name,
        getClientTotals(projects.filter(({ clientId }) => clientId === id)),
      ]),
    ),
  };
}

test(
  'after any sequence of commands, SQLite and the displayed totals match the reference model',
  async () => {
    jest.useFakeTimers({ now: new Date(NOW) });
    const property = fc.asyncProperty(
      fc.array(operations, { maxLength: 50, size: 'max' }),
      async (sequence) => {
        const app = await openTestStore();
        const simulation: Simulation = {
          app,
          state: createModelState(),
          pendingUndos: [],
          idCount: 0,
        };
        for (const operation of sequence) {
          await applyOperation(simulation, operation);
          expect(app.database.queryRows(INVARIANT_VIOLATIONS_QUERY)).toEqual([]);
          expectProjectsToMatchModel(simulation);
          expect(getDisplayedTotals(simulation)).toEqual(getModelTotals(simulation));
        }
        await expectSnapshotToMatchDatabase(app);
        app.database.close();
      },
    );
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: SEQUENCE_COUNT });
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
