import { fireEvent, screen, within } from 'expo-router/testing-library';
import { createJoinedProject, NOW } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  createProjectInForm,
  getCard,
  listCardNames,
  openTab,
  pressButton,
  pressChip,
  searchFor,
} from '../support/userActions';

const PROJECTS = [
  createJoinedProject(),
  createJoinedProject({ name: 'Website', clientName: 'Nova Studio' }),
];
const INVOICES = PROJECTS.map((project) => ({
  ...project,
  status: 'invoiced' as const,
  invoicedAt: NOW,
}));

test.each([
  ['/active', 'Nothing open. Add a project.'],
  ['/invoiced', 'No invoices waiting.'],
  ['/invoiced?filter=late', 'Nobody is late.'],
  ['/invoiced?filter=paid', 'Nothing paid yet.'],
  ['/clients', 'Clients appear when you add projects.'],
])('the empty state of %s is "%s"', async (url, expectedText) => {
  await renderApp({ url });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the search applies 150 ms after the last keystroke', async () => {
  await renderApp({ projects: PROJECTS, url: '/active' });
  fireEvent.changeText(screen.getByPlaceholderText(/^Search/), 'web');
  await advanceTime(149);
  expect(listCardNames()).toHaveLength(2);
  await advanceTime(1);
  expect(listCardNames()).toEqual(['Website']);
});

test('a chip without results shows "No matches."', async () => {
  await renderApp({ projects: PROJECTS, url: '/active' });
  await pressChip('Overdue');
  expect(screen.getByText('No matches.')).toBeOnTheScreen();
});

test('a search in Invoiced keeps the full total', async () => {
  await renderApp({ projects: INVOICES, url: '/invoiced' });
  await searchFor('zebra');
  expect(screen.getByText('No matches.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total outstanding, $900.00')).toBeOnTheScreen();
});

test('a new project that the search or chip would hide resets both', async () => {
  await renderApp({ projects: PROJECTS, url: '/active?filter=overdue' });
  await searchFor('nova');
  await createProjectInForm('Poster');
  expect(listCardNames()).toEqual(['Logo refresh', 'Website', 'Poster']);
});

test('a new project that matches the search keeps it', async () => {
  await renderApp({ projects: PROJECTS, url: '/active' });
  await searchFor('nova');
  await createProjectInForm('Poster', 'Nova Studio');
  expect(listCardNames()).toEqual(['Website', 'Poster']);
});

test('an earlier new project does not reset the chip of a counter', async () => {
  await renderApp();
  await createProjectInForm();
  await pressButton('0 Overdue');
  expect(screen.getByRole('radio', { name: 'Overdue' })).toBeChecked();
});

test('a chip stays selected after a tab change', async () => {
  await renderApp({ url: '/invoiced' });
  await pressChip('Late');
  await openTab('Clients');
  await openTab('Invoiced');
  expect(screen.getByRole('radio', { name: 'Late' })).toBeChecked();
});

test('the sticker shows the year of a date outside the current year', async () => {
  await renderApp({ projects: [createJoinedProject({ dueDate: '2028-03-01' })] });
  expect(within(getCard('Logo refresh')).getByText('2028')).toBeOnTheScreen();
});

test.each([
  [1, true],
  [2, false],
])('with %d cards, the swipe hint is displayed: %s', async (cardCount, expected) => {
  await renderApp({ projects: PROJECTS.slice(0, cardCount), url: '/active' });
  expect(screen.queryByText('Swipe right to mark it invoiced') !== null).toBe(expected);
});
