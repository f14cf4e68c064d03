import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';

/** A Tuesday, so that tomorrow is in the same week. */
const START_TIME = '2027-01-12T10:00:00-05:00';

const DRAG_STEP_COUNT = 12;
const DRAG_REST_MS = 150;

export async function openPreview(page: Page, url = '/', time = START_TIME) {
  await page.clock.setSystemTime(time);
  await page.goto(url);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

/** Starts the app again on the same database, without URL parameters. */
export async function restartApp(page: Page) {
  await page.goto('/');
  await expect(getHeading(page, 'Dashboard')).toBeVisible();
}

function toNameOptions(name: string | RegExp) {
  return { name, exact: true };
}

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', toNameOptions(name));
export const getChip = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', toNameOptions(name));
export const getField = (page: Page, name: string) =>
  page.getByRole('textbox', toNameOptions(name));
export const getHeading = (page: Page, name: string) =>
  page.getByRole('heading', toNameOptions(name));
export const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
export const getCards = (page: Page) => page.getByTestId('project-card').filter({ visible: true });
export const getCard = (page: Page, name: string) =>
  getCards(page).filter({ hasText: name }).first();
export const getClientRows = (page: Page) =>
  page.getByTestId('client-row').filter({ visible: true });
export const getTotalOutstanding = (page: Page) =>
  page.getByRole('group', { name: /^Total outstanding/ });

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).tap();
  await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
}

export async function openSettingsRow(page: Page, name: RegExp) {
  await getButton(page, 'Settings').tap();
  await getButton(page, name).tap();
}

export async function answerDialog(page: Page, label: string) {
  await page.getByRole('dialog').getByRole('button', { name: label }).tap();
}

export async function saveForm(page: Page) {
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Save')).toBeHidden();
}

export async function pickDate(page: Page, fieldName: RegExp, date: string) {
  await getButton(page, fieldName).tap();
  await page.getByLabel('Date picker').fill(date);
  await getButton(page, 'Done').tap();
}

export async function createProject(
  page: Page,
  { name = 'Logo refresh', client = 'Harbor Bakery', amount = '450', dueDate = '' } = {},
) {
  await getButton(page, /^(New project|Add a project)$/)
    .first()
    .tap();
  await getField(page, 'Project name').fill(name);
  await getField(page, 'Client').fill(client);
  if (dueDate) await pickDate(page, /^Due date:/, dueDate);
  await getField(page, 'Amount').fill(amount);
  await saveForm(page);
}

/**
 * Presses on `target` with real touch events, then moves through `offsets` from the start point.
 * Returns the release function.
 */
export async function startDrag(target: Locator, ...offsets: { x?: number; y?: number }[]) {
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const startX = (offsets[0]?.x ?? 0) < 0 ? box.x + box.width - 20 : box.x + 20;
  const startY = box.y + Math.min(box.height / 2, 40);
  const session = await target.page().context().newCDPSession(target.page());
  let point = { x: startX, y: startY };
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });

  for (const { x = 0, y = 0 } of offsets) {
    for (let remainingSteps = DRAG_STEP_COUNT; remainingSteps > 0; remainingSteps -= 1) {
      point = {
        x: point.x + (startX + x - point.x) / remainingSteps,
        y: point.y + (startY + y - point.y) / remainingSteps,
      };
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    }
  }
  return async ({ isFlick = false } = {}) => {
    // A release in motion starts a fling in Chromium, which then suppresses the next tap.
    if (!isFlick) await target.page().waitForTimeout(DRAG_REST_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  };
}

/** `widthFraction` is negative for a swipe to the left. */
export async function swipeCard(card: Locator, widthFraction: number) {
  const { width } = (await card.boundingBox())!;
  const release = await startDrag(card, { x: width * widthFraction });
  await release();
}

export const FULL_SWIPE = 0.85;
export const PARTIAL_SWIPE = 0.35;

export async function downloadExport(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save or send').tap(),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export async function chooseFile(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, /^Choose (a|another) file$/).tap(),
  ]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/octet-stream', buffer });
}

/** Scrolls every visible scroll view to its end, until a virtualized list stops growing. */
export async function scrollToEnd(page: Page) {
  let stableCount = 0;
  while (stableCount < 3) {
    const hasMoved = await page.evaluate(() =>
      [...document.querySelectorAll('div')]
        .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
        .map((element) => {
          const previousTop = element.scrollTop;
          element.scrollTop = element.scrollHeight;
          return element.scrollTop !== previousTop;
        })
        .includes(true),
    );
    stableCount = hasMoved ? 0 : stableCount + 1;
    await page.waitForTimeout(150);
  }
}
