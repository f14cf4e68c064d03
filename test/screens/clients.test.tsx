import { screen } from 'expo-router/testing-library';
import { createJoinedProject, NOW } from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  getCard,
  listCardNames,
  pressButton,
  pressElement,
  typeText,
} from '../support/userActions';

const PROJECTS = [
  createJoinedProject(),
  createJoinedProject({ name: 'Website', clientName: 'Nova Studio' }),
];

async function openClientDetail(projects = PROJECTS) {
  const app = await renderApp({ projects, url: '/clients' });
  await pressButton(/^Harbor Bakery,/);
  return app;
}

async function renameClientTo(name: string) {
  await pressButton('Rename client');
  typeText('Client name', name);
  await pressButton('Save');
}

test('a row shows the split and what the client still owes', async () => {
  await renderApp({
    projects: [PROJECTS[0], createJoinedProject({ name: 'Sign', invoicedAt: NOW, payments: [{}] })],
    url: '/clients',
  });
  expect(
    screen.getByLabelText(
      'Harbor Bakery, $900.00, 2 projects, Still owes $350.00, Active $450.00, Invoiced $450.00',
    ),
  ).toBeOnTheScreen();
});

test('the detail screen groups projects into Active, Invoiced and Paid', async () => {
  await openClientDetail([
    createJoinedProject({ name: 'C', invoicedAt: NOW, payments: [{ amountMinor: 45000 }] }),
    createJoinedProject({ name: 'B', invoicedAt: NOW }),
    createJoinedProject({ name: 'A' }),
  ]);
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Harbor Bakery',
    'Active',
    'Invoiced',
    'Paid',
  ]);
  expect(listCardNames()).toEqual(['A', 'B', 'C']);
});

test('a rename that changes only case needs no merge prompt', async () => {
  const { requestConfirmation } = await openClientDetail();
  await renameClientTo('HARBOR BAKERY');
  expect(screen.getByRole('heading', { name: 'HARBOR BAKERY' })).toBeOnTheScreen();
  expect(requestConfirmation).not.toHaveBeenCalled();
});

test('a blank name shows an inline error', async () => {
  await openClientDetail();
  await renameClientTo('  ');
  expect(screen.getByText('Name is required')).toBeOnTheScreen();
});

test('a merge moves the detail screen to the target, with the target’s spelling', async () => {
  await openClientDetail();
  await renameClientTo('nova studio');
  expect(screen.getByRole('heading', { name: 'Nova Studio' })).toBeOnTheScreen();
  expect(listCardNames()).toEqual(['Logo refresh', 'Website']);
});

test('Back after a merge returns to Clients', async () => {
  await openClientDetail();
  await renameClientTo('nova studio');
  await pressButton('Back');
  expect(screen.getAllByTestId('client-row')).toHaveLength(1);
});

test('declining a merge keeps the input and both clients', async () => {
  const { database, requestConfirmation } = await openClientDetail();
  requestConfirmation.mockResolvedValue(false);
  await renameClientTo('nova studio');
  expect(screen.getByLabelText('Client name')).toHaveDisplayValue('nova studio');
  expect(database.readTables().clients).toHaveLength(2);
});

test('deleting the client’s last project returns to Clients', async () => {
  await openClientDetail();
  await pressElement(getCard('Logo refresh'));
  await pressButton('Delete');
  expect(screen).toHavePathname('/clients');
});
