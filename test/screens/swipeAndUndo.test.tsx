import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { STORAGE_ERROR_MESSAGE } from '@/constants/messages';
import { createJoinedProject, NOW } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  EXIT_ANIMATION_TIMEOUT_MS,
  firePan,
  FULL_SWIPE,
  getCard,
  listCardNames,
  openTab,
  pressButton,
  pressUndo,
  swipeCard,
} from '../support/userActions';

const ACTIVE = { projects: [createJoinedProject()], url: '/active' };
const INVOICED = { projects: [createJoinedProject({ invoicedAt: NOW })], url: '/invoiced' };

test('a full swipe plays a haptic at the commit distance and on commit', async () => {
  const { playHaptic } = await renderApp(ACTIVE);
  await swipeCard('logo-refresh', FULL_SWIPE);
  expect(playHaptic.mock.calls).toEqual([['threshold'], ['commit']]);
});

test.each([
  ['a partial swipe', FULL_SWIPE / 2],
  ['a left swipe', -FULL_SWIPE],
])('%s on an active card commits nothing', async (_name, translationX) => {
  await renderApp(ACTIVE);
  await swipeCard('logo-refresh', translationX);
  expect(listCardNames()).toEqual(['Logo refresh']);
});

test('a swipe that the OS cancels commits nothing', async () => {
  await renderApp(INVOICED);
  await firePan('swipe-logo-refresh', { translationX: -FULL_SWIPE }, State.CANCELLED);
  expect(listCardNames()).toEqual(['Logo refresh']);
});

test.each([
  ['Mark invoiced', ACTIVE, '“Logo refresh” invoiced'],
  ['Mark paid', INVOICED, '“Logo refresh” paid'],
  ['Delete', INVOICED, '“Logo refresh” deleted'],
])(
  'the accessibility action "%s" does what its swipe does',
  async (label, options, expectedMessage) => {
    await renderApp(options);
    const card = getCard('Logo refresh');
    const action = card.props.accessibilityActions.find(
      (candidate: { label: string }) => candidate.label === label,
    );

    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
    await advanceTime(EXIT_ANIMATION_TIMEOUT_MS);

    expect(listCardNames()).toEqual([]);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('a toast is announced to screen readers', async () => {
  await renderApp(ACTIVE);
  await swipeCard('logo-refresh', FULL_SWIPE);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    '“Logo refresh” invoiced. Undo is available.',
  );
});

test('a delete is committed before its toast expires', async () => {
  const { database } = await renderApp(INVOICED);
  await swipeCard('logo-refresh', -FULL_SWIPE);
  expect(database.readTables().projects).toEqual([]);
});

test('Undo expires after 5 s', async () => {
  await renderApp(INVOICED);
  await swipeCard('logo-refresh', -FULL_SWIPE);
  await advanceTime(5000);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('Undo dismisses its toast', async () => {
  await renderApp(INVOICED);
  await swipeCard('logo-refresh', -FULL_SWIPE);
  await pressButton('Undo');
  expect(screen.queryByText('Undo')).toBeNull();
});

test('five actions each have a toast, and Undo works in any order after a tab change', async () => {
  const names = ['a', 'b', 'c', 'd', 'e'];
  const { database } = await renderApp({
    projects: names.map((name) => createJoinedProject({ name, invoicedAt: NOW })),
    url: '/invoiced',
  });
  for (const name of names) await swipeCard(name, -FULL_SWIPE);
  await openTab('Clients');

  for (const name of ['c', 'a', 'e']) await pressUndo(`“${name}” deleted`);

  expect(database.readTables().projects.map(({ name }) => name)).toEqual(['a', 'c', 'e']);
});

test('a failed swipe shows the error toast, and the card can be swiped again', async () => {
  const { database } = await renderApp(ACTIVE);
  database.failNextWrite();
  await swipeCard('logo-refresh', FULL_SWIPE);
  expect(screen.getByText(STORAGE_ERROR_MESSAGE)).toBeOnTheScreen();
  expect(listCardNames()).toEqual(['Logo refresh']);

  await swipeCard('logo-refresh', FULL_SWIPE);
  expect(listCardNames()).toEqual([]);
});

test('a failed Undo stays available', async () => {
  const { database } = await renderApp(INVOICED);
  await swipeCard('logo-refresh', -FULL_SWIPE);
  database.failNextWrite();
  await pressButton('Undo');
  expect(screen.getByText(STORAGE_ERROR_MESSAGE)).toBeOnTheScreen();

  await pressButton('Undo');
  expect(listCardNames()).toEqual(['Logo refresh']);
});
