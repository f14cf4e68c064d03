import { expect, test } from '@playwright/test';
import {
  answerDialog,
  getButton,
  getCards,
  getField,
  getHeading,
  getText,
  openPreview,
  startDrag,
} from './support/previewActions';
import { SCREENS } from './support/screenCatalog';

test('a job with a new client takes two taps besides typing', async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'Add a project').tap();
  await expect(getField(page, 'Project name')).toBeFocused();
  await page.keyboard.type('Logo refresh\nHarbor Bakery\n450');
  await getButton(page, 'Save').tap();
  await expect(getButton(page, '1 Active')).toBeVisible();
});

test('a failed write keeps the form and its input', async ({ page }) => {
  await openPreview(page, '/project/create?failWrites=1');
  await getField(page, 'Project name').fill('Logo refresh');
  await getField(page, 'Client').fill('Harbor Bakery');
  await getButton(page, 'Save').tap();
  await expect(getText(page, "Couldn't save. Try again.")).toBeVisible();
  await expect(getField(page, 'Project name')).toHaveValue('Logo refresh');
});

test('a swipe down with edits can be declined', async ({ page }) => {
  await openPreview(page, '/project/create');
  await getField(page, 'Project name').fill('Logo refresh');
  const release = await startDrag(getHeading(page, 'New project'), { y: 200 });
  await release();
  await answerDialog(page, 'Keep editing');
  await expect(getField(page, 'Project name')).toHaveValue('Logo refresh');
});

test('a merge shows the target client with both clients’ projects', async ({ page }) => {
  await openPreview(page, '/?sample=8');
  await SCREENS['client-rename'](page);
  await getField(page, 'Client name').fill('nova studio');
  await getButton(page, 'Save').tap();
  await answerDialog(page, 'Merge');
  await expect(getHeading(page, 'Nova Studio')).toBeVisible();
  await expect(getCards(page)).toHaveCount(5);
});
