import { screen } from 'expo-router/testing-library';
import { createJoinedProject } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressButton, pressChip } from '../support/userActions';

const PAYMENTS = [
  { amountMinor: 10000, receivedOn: '2026-03-15' },
  { amountMinor: 35000, receivedOn: '2026-12-31' },
];

async function openLastYear() {
  const app = await renderApp({
    projects: [createJoinedProject({ invoicedAt: '2026-12-21T15:00:00.000Z', payments: PAYMENTS })],
  });
  await pressButton('Earned this year, $0.00');
  await pressChip('2026');
  return app;
}

test('a year without payments has an empty state', async () => {
  await renderApp({ url: '/earnings' });
  expect(screen.getByText('Nothing earned in 2027')).toBeOnTheScreen();
});

test('a client’s row has the income and the average days to pay', async () => {
  await openLastYear();
  expect(
    screen.getByLabelText('Harbor Bakery, $450.00, 2 payments · pays in 10 days'),
  ).toBeOnTheScreen();
});

test('a tap on a bar shows its month', async () => {
  await openLastYear();
  await pressChip('March: $100.00');
  expect(screen.getByText('March: $100.00')).toBeOnTheScreen();
});

test('the stepper moves from the highest month to the previous one', async () => {
  await openLastYear();
  await pressButton('Previous month');
  expect(screen.getByRole('radio', { name: 'November: $0.00' })).toBeChecked();
});

test('the export is named after the selected year', async () => {
  const { shareFile } = await openLastYear();
  await pressButton('Export 2026 payments');
  await advanceTime(1);
  await pressButton('Save or send');
  expect(shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'toolroll-payments-2026.csv' }),
  );
});
