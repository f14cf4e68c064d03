import { act, fireEvent, screen } from 'expo-router/testing-library';
import { ProjectCardButton } from '@/components/projects/ProjectCardButton';
import { createJoinedProject } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  FULL_SWIPE,
  getCard,
  pressButton,
  pressElement,
  swipeCard,
  typeText,
} from '../support/userActions';

jest.mock('@/components/projects/ProjectCardButton', () => {
  const actual = jest.requireActual('@/components/projects/ProjectCardButton');
  return { ProjectCardButton: jest.fn(actual.ProjectCardButton) };
});

const ROW_HEIGHT = 125;
const TALLEST_PHONE_HEIGHT = 956;
const BATCH_TIMEOUT_MS = 100;

function createProjects(projectCount: number) {
  return Array.from({ length: projectCount }, (_, index) =>
    createJoinedProject({ name: `Job ${String(index).padStart(4, '0')}` }),
  );
}

async function openListAndResetCounts() {
  await renderApp({ projects: createProjects(5), url: '/active' });
  await advanceTime(1000);
  jest.mocked(ProjectCardButton).mockClear();
}

function listRenderedIds() {
  return [...new Set(jest.mocked(ProjectCardButton).mock.calls.map(([{ project }]) => project.id))];
}

/** Sends the layout events that a phone would, until the list stops mounting rows. */
async function layOutList() {
  for (let batchCount = 0; batchCount < 15; batchCount += 1) {
    for (const cell of screen.UNSAFE_root.findAll(
      ({ props }) => props.onCellLayout && props.item,
    )) {
      const { index, cellKey, onCellLayout } = cell.props;
      const layout = { x: 0, y: index * ROW_HEIGHT, width: 390, height: ROW_HEIGHT };
      act(() => onCellLayout({ nativeEvent: { layout } }, cellKey, index));
    }
    await advanceTime(BATCH_TIMEOUT_MS);
  }
}

test('a list of 5,000 mounts at most 40 cards while it is scrolled', async () => {
  await renderApp({ projects: createProjects(5000), url: '/active' });
  const list = screen.getByTestId('list');
  const layoutMeasurement = { width: 390, height: TALLEST_PHONE_HEIGHT };
  const contentSize = { width: 390, height: 5000 * ROW_HEIGHT };
  fireEvent(list, 'layout', { nativeEvent: { layout: layoutMeasurement } });
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  await layOutList();

  fireEvent.scroll(list, {
    nativeEvent: { contentOffset: { x: 0, y: 100 * ROW_HEIGHT }, contentSize, layoutMeasurement },
  });
  await layOutList();

  expect(getCard('Job 0103')).toBeOnTheScreen();
  expect(screen.getAllByTestId('project-card').length).toBeLessThanOrEqual(40);
});

test('a keystroke before the debounce renders no card', async () => {
  await openListAndResetCounts();
  fireEvent.changeText(screen.getByPlaceholderText(/^Search/), 'j');
  await advanceTime(149);
  expect(listRenderedIds()).toEqual([]);
});

test('editing one project renders no other card', async () => {
  await openListAndResetCounts();
  await pressElement(getCard('Job 0002'));
  typeText('Amount', '1');
  await pressButton('Save');
  expect(listRenderedIds()).toEqual(['job-0002']);
});

test('a swipe and its Undo render no other card', async () => {
  await openListAndResetCounts();
  await swipeCard('job-0002', FULL_SWIPE);
  await pressButton('Undo');
  expect(listRenderedIds()).toEqual(['job-0002']);
});
