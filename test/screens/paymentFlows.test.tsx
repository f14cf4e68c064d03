import { screen, within } from 'expo-router/testing-library';
import { createJoinedProject, NOW } from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  FULL_SWIPE,
  getCard,
  listCardNames,
  openProject,
  openTab,
  pickDate,
  pressButton,
  pressChip,
  pressUndo,
  swipeCard,
  typeText,
} from '../support/userActions';

const FORM_URL = '/project/logo-refresh';
const PARTLY_PAID = createJoinedProject({
  invoicedAt: '2026-12-02T15:00:00.000Z',
  payments: [{ amountMinor: 10000 }],
});
const PAID = createJoinedProject({ invoicedAt: NOW, payments: [{ amountMinor: 45000 }] });

test('a 900.00 deposit on 1,800.00: Outstanding is 900.00, 0.00 after a swipe and 900.00 after Undo', async () => {
  await renderApp({ projects: [createJoinedProject({ amountMinor: 180000 })], url: FORM_URL });
  await pressButton('Add a deposit');
  await pressButton('Half');
  await pressButton('Mark invoiced');
  await pressButton(/^Outstanding, \$900\.00/);

  await swipeCard('logo-refresh', FULL_SWIPE);
  await openTab('Dashboard');
  expect(screen.getByLabelText(/^Outstanding, \$0\.00/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Earned this year, $1,800.00')).toBeOnTheScreen();

  await pressUndo('“Logo refresh” paid');
  expect(screen.getByLabelText(/^Outstanding, \$900\.00/)).toBeOnTheScreen();
});

test('payments of 1,000.00 and 24.35 move 1,024.35 to Paid', async () => {
  await renderApp({
    projects: [createJoinedProject({ amountMinor: 102435, invoicedAt: NOW })],
    url: FORM_URL,
  });
  await pressButton('Add a payment');
  typeText('Payment 1', '1,000.00');
  await pressButton('Add a payment');
  typeText('Payment 2', '24.35');
  await pressButton('Save');
  await openTab('Invoiced');
  await pressChip('Paid');
  expect(within(getCard('Logo refresh')).getByText('PAID')).toBeOnTheScreen();
});

test('"Mark paid" settles a zero-amount invoice', async () => {
  await renderApp({
    projects: [createJoinedProject({ amountMinor: 0, invoicedAt: NOW })],
    url: FORM_URL,
  });
  await pressButton('Mark paid');
  expect(screen.getByLabelText('Outstanding, $0.00, 0 invoices waiting')).toBeOnTheScreen();
});

test('the Late chip lists an invoice with its balance and the days late', async () => {
  await renderApp({
    projects: [PARTLY_PAID, createJoinedProject({ name: 'Recent', invoicedAt: NOW })],
    url: '/invoiced',
  });
  await pressChip('Late');
  expect(screen.getByTestId('project-card')).toHaveTextContent(/\$350\.00 left.*11 days late/);
});

test('a payment and other edits are saved together', async () => {
  const { database } = await renderApp({ projects: [PARTLY_PAID], url: FORM_URL });
  typeText('Notes', 'Edited');
  typeText('Payment 1', '120');
  await pickDate(/^Payment 1 received on/, '2027-01-02');
  await pressButton('Save');
  expect(database.readTables()).toMatchObject({
    projects: [{ notes: 'Edited' }],
    payments: [{ amountMinor: 12000, receivedOn: '2027-01-02' }],
  });
});

test('Save in an open form does not reinsert a payment that Undo removed', async () => {
  const { database } = await renderApp({
    projects: [createJoinedProject({ invoicedAt: NOW })],
    url: '/invoiced',
  });
  await swipeCard('logo-refresh', FULL_SWIPE);
  await pressChip('Paid');
  await openProject('Invoiced');
  typeText('Notes', 'Edited');
  await pressButton('Undo');
  await pressButton('Save');
  expect(database.readTables()).toMatchObject({ projects: [{ notes: 'Edited' }], payments: [] });
});

test('a removed payment is deleted on Save', async () => {
  const { database } = await renderApp({ projects: [PARTLY_PAID], url: FORM_URL });
  await pressButton('Remove payment 1');
  await pressButton('Save');
  expect(database.readTables().payments).toEqual([]);
});

test.each([
  ['That’s more than the $450.00 left to pay', async () => typeText('Payment 1', '451')],
  ['You’ve already received $100.00', async () => typeText('Amount', '99')],
  ['Choose today or an earlier date', () => pickDate(/^Payment 1 received on/, '2027-01-13')],
])('the form shows the inline error "%s"', async (expectedError, enterInvalidValue) => {
  await renderApp({ projects: [PARTLY_PAID], url: FORM_URL });
  await enterInvalidValue();
  await pressButton('Save');
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('raising a paid project’s amount makes it unpaid', async () => {
  await renderApp({ projects: [PAID], url: FORM_URL });
  typeText('Amount', '500');
  await pressButton('Save');
  expect(screen.getByLabelText('Outstanding, $50.00, 1 invoice waiting')).toBeOnTheScreen();
});

test('the invoice date can be corrected', async () => {
  await renderApp({ projects: [PARTLY_PAID] });
  await openProject('Invoiced');
  await pickDate(/^Invoiced on:/, '2027-01-04');
  await pressButton('Save');
  expect(screen.getByText('Invoiced on Jan 4')).toBeOnTheScreen();
});

test('invoicing a prepaid project says that it went to Paid', async () => {
  await renderApp({
    projects: [createJoinedProject({ payments: [{ amountMinor: 45000 }] })],
    url: '/active',
  });
  await swipeCard('logo-refresh', FULL_SWIPE);
  expect(
    screen.getByText('“Logo refresh” was paid in advance, so it went to Paid'),
  ).toBeOnTheScreen();
});

test('a right swipe on a paid card commits nothing', async () => {
  await renderApp({ projects: [PAID], url: '/invoiced?filter=paid' });
  await swipeCard('logo-refresh', FULL_SWIPE);
  expect(listCardNames()).toEqual(['Logo refresh']);
});

test('the toast of a swipe delete names the deleted payments', async () => {
  await renderApp({ projects: [PARTLY_PAID], url: '/invoiced' });
  await swipeCard('logo-refresh', -FULL_SWIPE);
  expect(screen.getByText('“Logo refresh” and its 1 payment deleted')).toBeOnTheScreen();
});

test('the delete dialog names the payments', async () => {
  const { requestConfirmation } = await renderApp({ projects: [PARTLY_PAID], url: FORM_URL });
  await pressButton('Delete');
  expect(requestConfirmation.mock.calls[0][0].message).toContain('1 payment');
});

test('a reminder names the balance, the invoice date and the project', async () => {
  const { shareMessage } = await renderApp({ projects: [PARTLY_PAID], url: FORM_URL });
  await pressButton('Send reminder');
  expect(shareMessage).toHaveBeenCalledWith(
    expect.stringMatching(/\$350\.00.*December 2, 2026.*“Logo refresh”/),
  );
});

test('a paid invoice offers no reminder', async () => {
  await renderApp({ projects: [PAID], url: FORM_URL });
  expect(screen.queryByText('Send reminder')).toBeNull();
});
