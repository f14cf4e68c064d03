import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SEARCH_DEBOUNCE_MS } from '@/constants/limits';
import { advanceTime, FRAME_WIDTH } from './renderApp';

export const EXIT_ANIMATION_TIMEOUT_MS = 300;
export const FULL_SWIPE = 0.8 * FRAME_WIDTH;

export async function pressElement(element: ReturnType<typeof screen.getByText>) {
  fireEvent.press(element);
  await advanceTime();
}

export const pressButton = (name: string | RegExp) =>
  pressElement(screen.getByRole('button', { name }));
export const pressChip = (name: string | RegExp) =>
  pressElement(screen.getByRole('radio', { name }));
export const openTab = (name: string) => pressElement(screen.getByTestId(`tab-${name}`));

export function getCard(projectName: string) {
  return screen.getByLabelText(new RegExp(`^${projectName}, `));
}

export async function openProject(tabName: string, projectName = 'Logo refresh') {
  await openTab(tabName);
  await pressElement(getCard(projectName));
}

export function listCardNames() {
  return screen
    .queryAllByTestId('project-card')
    .map((card) => card.props.accessibilityLabel.split(', ')[0]);
}

export function typeText(fieldLabel: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
}

export async function searchFor(text: string) {
  fireEvent.changeText(screen.getByPlaceholderText(/^Search/), text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

export async function pickDate(fieldName: RegExp, date: string) {
  await pressButton(fieldName);
  act(() => {
    const { onChange, onClose } = screen.getByTestId('date-picker').props;
    onChange(date);
    onClose();
  });
}

export async function createProjectInForm(
  name = 'Logo refresh',
  clientName = 'Harbor Bakery',
  amountText = '450',
) {
  await pressElement(screen.getAllByRole('button', { name: /^(New project|Add a project)$/ })[0]);
  typeText('Project name', name);
  typeText('Client', clientName);
  typeText('Amount', amountText);
  await pressButton('Save');
}

export async function firePan(
  gestureTestId: string,
  translation: { translationX?: number; translationY?: number },
  finalState: State = State.END,
) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...translation },
      { state: finalState, ...translation },
    ]);
  });
  await advanceTime(EXIT_ANIMATION_TIMEOUT_MS);
}

/** `translationX` is negative for a swipe to the left. */
export function swipeCard(projectId: string, translationX: number) {
  return firePan(`swipe-${projectId}`, { translationX });
}

export function pressUndo(message: string) {
  const toast = screen
    .getAllByTestId('toast')
    .find((element) => within(element).queryByText(message))!;
  return pressElement(within(toast).getByText('Undo'));
}
