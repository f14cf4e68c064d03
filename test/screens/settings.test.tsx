import { screen } from 'expo-router/testing-library';
import { STORAGE_ERROR_MESSAGE } from '@/constants/messages';
import { createJoinedProject } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { pressButton, pressChip, searchFor, typeText } from '../support/userActions';

async function changeCurrencyToEuro() {
  await pressButton(/^Currency/);
  await searchFor('eur');
  await pressChip(/^Euro,/);
}

test('the first launch stores the locale’s settings, and a later locale does not replace them', async () => {
  const { database, locale, restartApp } = await renderApp({
    locale: { currencyCode: 'EUR', firstWeekday: 2 },
  });
  locale.currencyCode = 'JPY';
  await restartApp();
  expect(database.readTables().settings).toMatchObject([
    { currencyCode: 'EUR', weekStartsOn: 1, paymentTermDays: 30 },
  ]);
});

test('a currency change relabels amounts and says so', async () => {
  await renderApp({ projects: [createJoinedProject({ dueDate: '2027-01-13' })], url: '/settings' });
  await changeCurrencyToEuro();
  await pressButton('Back');
  expect(screen.getByText('€450.00')).toBeOnTheScreen();
  expect(screen.getByText(/relabelled as EUR, not converted/)).toBeOnTheScreen();
});

test('a failed currency change shows the error toast and stays on the list', async () => {
  const { database } = await renderApp({ url: '/settings' });
  database.failNextWrite();
  await changeCurrencyToEuro();
  expect(screen.getByText(STORAGE_ERROR_MESSAGE)).toBeOnTheScreen();
  expect(screen).toHavePathname('/settings/currency');
});

test('the first day of the week changes the counter', async () => {
  await renderApp({ projects: [createJoinedProject({ dueDate: '2027-01-17' })], url: '/settings' });
  await pressButton(/^Week starts on/);
  await pressChip('Monday');
  await pressButton('Back');
  expect(screen.getByLabelText('1 Due this week')).toBeOnTheScreen();
});

test('the payment term changes which invoices are late', async () => {
  await renderApp({
    projects: [createJoinedProject({ invoicedAt: '2027-01-01T15:00:00.000Z' })],
    url: '/settings',
  });
  await pressButton(/^Clients pay within/);
  typeText('Days to pay', '10');
  await pressButton('Save');
  await pressButton('Back');
  expect(screen.getByText('1 invoice waiting · 1 late')).toBeOnTheScreen();
});
