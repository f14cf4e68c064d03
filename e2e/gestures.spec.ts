import { expect, test } from '@playwright/test';
import {
  FULL_SWIPE,
  getButton,
  getCard,
  getCards,
  getHeading,
  getText,
  openPreview,
  openTab,
  PARTIAL_SWIPE,
  startDrag,
  swipeCard,
} from './support/previewActions';

const REVEALED_ACTIONS = [
  {
    tabName: 'Active',
    widthFraction: PARTIAL_SWIPE,
    buttonName: 'Mark invoiced',
    message: '“Logo refresh” invoiced',
  },
  {
    tabName: 'Invoiced',
    widthFraction: PARTIAL_SWIPE,
    buttonName: 'Mark paid',
    message: '“Shop sign” paid',
  },
  {
    tabName: 'Invoiced',
    widthFraction: -PARTIAL_SWIPE,
    buttonName: 'Delete',
    message: '“Shop sign” deleted',
  },
];

for (const { tabName, widthFraction, buttonName, message } of REVEALED_ACTIONS) {
  test(`a partial swipe reveals "${buttonName}", which commits only when tapped`, async ({
    page,
  }) => {
    await openPreview(page, '/?sample=2');
    await openTab(page, tabName);

    await swipeCard(getCards(page), widthFraction);
    await page.waitForTimeout(600);
    await expect(page.getByTestId('toast')).toHaveCount(0);
    await getButton(page, buttonName).tap();

    await expect(getText(page, message)).toBeVisible();
  });
}

test('a short flick reveals the action and commits nothing', async ({ page }) => {
  await openPreview(page, '/active?sample=1');
  const release = await startDrag(getCards(page), { x: 80 });
  await release({ isFlick: true });
  await expect(getButton(page, 'Mark invoiced')).toBeVisible();
  await page.waitForTimeout(600);
  await expect(getCards(page)).toHaveCount(1);
});

test('dragging back inside the commit distance commits nothing', async ({ page }) => {
  await openPreview(page, '/active?sample=1');
  // The last segment is slow, because Swipeable adds the release velocity to the offset.
  const release = await startDrag(getCards(page), { x: 280 }, { x: 130 }, { x: 142 });
  await release();
  await expect(getButton(page, 'Mark invoiced')).toBeVisible();
  await expect(getCards(page)).toHaveCount(1);
});

test('a tap closes a revealed card, and the next tap opens the form', async ({ page }) => {
  await openPreview(page, '/active?sample=1');
  await swipeCard(getCards(page), PARTIAL_SWIPE);
  await page.waitForTimeout(600);
  const { y } = (await getCards(page).boundingBox())!;

  await page.touchscreen.tap(250, y + 40);
  await expect(getButton(page, 'Mark invoiced')).toBeHidden();
  await page.waitForTimeout(600);
  await page.touchscreen.tap(250, y + 40);

  await expect(getHeading(page, 'Edit project')).toBeVisible();
});

test('a card still opens after a swipe in a direction without an action', async ({ page }) => {
  await openPreview(page, '/active?sample=1');
  await swipeCard(getCards(page), -FULL_SWIPE);
  await page.waitForTimeout(600);
  await getCards(page).tap();
  await expect(getHeading(page, 'Edit project')).toBeVisible();
});

test('a vertical drag on a card scrolls the list', async ({ page }) => {
  await openPreview(page, '/active?sample=60');
  const release = await startDrag(getCards(page).nth(2), { y: -300 });
  await release();
  await expect(getHeading(page, 'Active')).not.toBeInViewport();
});

test('the card returns to its position after a failed write', async ({ page }) => {
  await openPreview(page, '/active?sample=1&failWrites=1');
  const initialBox = await getCards(page).boundingBox();
  await swipeCard(getCards(page), FULL_SWIPE);
  await expect(getText(page, "Couldn't save. Try again.")).toBeVisible();
  await expect.poll(() => getCards(page).boundingBox()).toEqual(initialBox);
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`Undo returns the card and its neighbor to their positions, with motion preference "${reducedMotion}"`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openPreview(page, '/active?sample=3');
    const getBoxes = () =>
      Promise.all(['Spring menu', 'Logo refresh'].map((name) => getCard(page, name).boundingBox()));
    const initialBoxes = await getBoxes();

    await swipeCard(getCard(page, 'Spring menu'), FULL_SWIPE);
    await getButton(page, 'Undo').tap();

    await expect.poll(getBoxes).toEqual(initialBoxes);
  });
}

test('a toast still expires after a tap on its message', async ({ page }) => {
  await openPreview(page, '/active?sample=1');
  await swipeCard(getCards(page), FULL_SWIPE);
  await getText(page, '“Logo refresh” invoiced').tap();
  await expect(page.getByTestId('toast')).toHaveCount(0);
});

test('the older of two toasts can be undone', async ({ page }) => {
  await openPreview(page, '/active?sample=3');
  await swipeCard(getCard(page, 'Logo refresh'), FULL_SWIPE);
  await swipeCard(getCard(page, 'Spring menu'), FULL_SWIPE);
  await expect(getCards(page)).toHaveCount(0);
  await page.getByTestId('toast').filter({ hasText: 'Logo refresh' }).getByRole('button').tap();
  await expect(getCards(page)).toHaveText([/Logo refresh/]);
});
