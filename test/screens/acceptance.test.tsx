import { screen, within } from 'expo-router/testing-library';
import { createJoinedProject, NOW } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  createProjectInForm,
  FULL_SWIPE,
  getCard,
  listCardNames,
  openProject,
  openTab,
  pressButton,
  pressChip,
  searchFor,
  swipeCard,
  typeText,
} from '../support/userActions';

test('check 1, fresh install: zero counters, the empty card and no sign-in', async () => {
  await renderApp();

  for (const label of ['0 Active', '0 Due this week', '0 Overdue']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(screen.queryByText(/sign.?in|log.?in/i)).toBeNull();
});

test('check 2, create a project: the card and the counters show it', async () => {
  await renderApp();

  await pressButton('Add a project');
  typeText('Project name', 'Logo refresh');
  typeText('Client', 'Harbor Bakery');
  await pressChip('Tomorrow');
  typeText('Amount', '450');
  await pressButton('Save');

  expect(screen.getByLabelText('1 Active')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 Due this week')).toBeOnTheScreen();
  await openTab('Active');
  for (const text of ['Logo refresh', 'Harbor Bakery', 'JAN', '13', '$450.00']) {
    expect(within(getCard('Logo refresh')).getByText(text)).toBeOnTheScreen();
  }
});

test('check 3, overdue project: the counter is 1 and the sticker is red', async () => {
  await renderApp({ projects: [createJoinedProject({ dueDate: '2027-01-11' })] });

  expect(screen.getByLabelText('1 Overdue')).toBeOnTheScreen();
  await openTab('Active');
  expect(
    within(getCard('Logo refresh')).getByTestId('sticker-overdue', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('check 4, mark invoiced by swipe: the project moves to Invoiced with today’s date', async () => {
  await renderApp({ projects: [createJoinedProject()] });
  await openTab('Active');

  await swipeCard('logo-refresh', FULL_SWIPE);

  expect(listCardNames()).toEqual([]);
  await openTab('Invoiced');
  expect(within(getCard('Logo refresh')).getByText('Invoiced on Jan 12')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total outstanding, $450.00')).toBeOnTheScreen();
});

test('check 5, undo invoicing: the project is active and invoicedAt is null', async () => {
  const { database } = await renderApp({ projects: [createJoinedProject()] });
  await openTab('Active');
  await swipeCard('logo-refresh', FULL_SWIPE);
  await advanceTime(4500);

  await pressButton('Undo');

  expect(listCardNames()).toEqual(['Logo refresh']);
  expect(database.readTables().projects).toMatchObject([{ status: 'active', invoicedAt: null }]);
});

test('check 6, one-gesture delete: the project and its client are gone after a restart', async () => {
  const { database, restartApp } = await renderApp({
    projects: [createJoinedProject({ invoicedAt: NOW })],
  });
  await openTab('Invoiced');

  await swipeCard('logo-refresh', -FULL_SWIPE);
  await advanceTime(6000);
  await restartApp();

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(database.readTables()).toMatchObject({ projects: [], clients: [] });
});

test('check 7, search: "nova" lists only Nova Studio’s projects', async () => {
  await renderApp({
    projects: [
      createJoinedProject(),
      createJoinedProject({ name: 'Website', clientName: 'Nova Studio' }),
    ],
  });
  await openTab('Active');

  await searchFor('nova');

  expect(listCardNames()).toEqual(['Website']);
});

test('check 8, client totals: 450 and 300 are 2 projects and 750.00', async () => {
  await renderApp({
    projects: [createJoinedProject(), createJoinedProject({ name: 'Menu', amountMinor: 30000 })],
  });

  await openTab('Clients');

  const row = within(screen.getByTestId('client-row'));
  expect(row.getByText('2 projects')).toBeOnTheScreen();
  expect(row.getByText('$750.00')).toBeOnTheScreen();
});

test('check 9, validation: a blank name and 12.345 show inline errors and save nothing', async () => {
  const { database } = await renderApp();
  await pressButton('Add a project');

  typeText('Amount', '12.345');
  await pressButton('Save');

  expect(screen.getByText('Name is required')).toBeOnTheScreen();
  expect(screen.getByText(/^Use at most 2 decimals/)).toBeOnTheScreen();
  expect(database.readTables()).toMatchObject({ projects: [], clients: [] });
});

test('check 10, offline use: create, edit and invoice persist without a request', async () => {
  const networkMock = jest.fn();
  Object.assign(globalThis, {
    fetch: networkMock,
    XMLHttpRequest: networkMock,
    WebSocket: networkMock,
  });
  const { database, restartApp } = await renderApp();

  await createProjectInForm();
  await openProject('Active');
  typeText('Amount', '500');
  await pressButton('Save');
  await swipeCard(String(database.readTables().projects[0].id), FULL_SWIPE);
  await restartApp();

  await openTab('Invoiced');
  expect(within(getCard('Logo refresh')).getByText('$500.00')).toBeOnTheScreen();
  expect(networkMock).not.toHaveBeenCalled();
});
