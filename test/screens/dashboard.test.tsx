import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { createJoinedProject, NOW } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import { listCardNames, openTab, pressButton, pressChip, searchFor } from '../support/userActions';

const PROJECTS = [
  createJoinedProject({ name: 'Late', dueDate: '2027-01-11' }),
  createJoinedProject({ name: 'Soon', dueDate: '2027-01-12' }),
  createJoinedProject({ name: 'Undated' }),
];

function emitForeground() {
  act(() => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });
}

test.each([
  ['3 Active', 'All', ['Late', 'Soon', 'Undated']],
  ['1 Due this week', 'Due this week', ['Soon']],
  ['1 Overdue', 'Overdue', ['Late']],
])(
  'the counter "%s" opens Active with the chip %s',
  async (counterLabel, chipName, expectedNames) => {
    await renderApp({ projects: PROJECTS });
    await pressButton(counterLabel);
    expect(screen.getByRole('radio', { name: chipName })).toBeChecked();
    expect(listCardNames()).toEqual(expectedNames);
  },
);

test('a second tap on a counter clears the search and applies its chip again', async () => {
  await renderApp({ projects: PROJECTS });
  await pressButton('1 Overdue');
  await pressChip('All');
  await searchFor('soon');
  await openTab('Dashboard');

  await pressButton('1 Overdue');

  expect(screen.getByPlaceholderText(/^Search/)).toHaveDisplayValue('');
  expect(listCardNames()).toEqual(['Late']);
});

test('a counter’s chip stays applied while the other tabs preload', async () => {
  await renderApp({ projects: PROJECTS });
  await pressButton('1 Overdue');
  for (let tabCount = 0; tabCount < 3; tabCount += 1) await advanceTime(500);
  expect(listCardNames()).toEqual(['Late']);
});

test('Outstanding opens Invoiced', async () => {
  await renderApp({ projects: [createJoinedProject({ invoicedAt: '2026-11-01T15:00:00.000Z' })] });
  await pressButton('Outstanding, $450.00, 1 invoice waiting · 1 late');
  expect(screen).toHavePathname('/invoiced');
});

test('Up next lists the projects that have a deadline', async () => {
  await renderApp({ projects: PROJECTS });
  expect(listCardNames()).toEqual(['Late', 'Soon']);
});

test('the earnings line is absent until a payment exists', async () => {
  await renderApp({ projects: [createJoinedProject({ invoicedAt: NOW })] });
  expect(screen.queryByText('Earned this year')).toBeNull();
});

test('a tab press plays a haptic', async () => {
  const { playHaptic } = await renderApp();
  await openTab('Clients');
  expect(playHaptic.mock.calls).toEqual([['tap']]);
});

test('counters update at midnight', async () => {
  await renderApp({ projects: PROJECTS, now: '2027-01-12T23:59:58-05:00' });
  await advanceTime(2000);
  expect(screen.getByLabelText('2 Overdue')).toBeOnTheScreen();
});

test('counters update on foreground after a day in the background', async () => {
  await renderApp({ projects: PROJECTS });
  jest.setSystemTime(new Date('2027-01-13T08:00:00-05:00'));
  emitForeground();
  expect(screen.getByLabelText('2 Overdue')).toBeOnTheScreen();
});

test('counters update within a minute of a time zone change', async () => {
  const { locale } = await renderApp({ projects: PROJECTS });
  locale.timeZone = 'Pacific/Auckland';
  await advanceTime(60_000);
  expect(screen.getByLabelText('2 Overdue')).toBeOnTheScreen();
});
