import { expect, test, type Page } from '@playwright/test';
import { parse } from 'papaparse';
import {
  chooseFile,
  downloadExport,
  getButton,
  getChip,
  getText,
  openPreview,
  openTab,
  restartApp,
} from './support/previewActions';
import { SCREENS } from './support/screenCatalog';

async function readAllTabs(page: Page) {
  await restartApp(page);
  const texts = [];
  for (const tabName of ['Dashboard', 'Active', 'Invoiced', 'Clients']) {
    await openTab(page, tabName);
    await expect(page.getByRole('heading', { name: tabName, exact: true })).toBeVisible();
    texts.push(await page.locator('#root').innerText());
  }
  return texts;
}

test('a backup restored in a new profile shows the same figures on all four tabs', async ({
  page,
  browser,
}) => {
  await openPreview(page, '/?sample=8&currency=EUR&firstWeekday=4');
  await SCREENS.backup(page);
  const { buffer } = await downloadExport(page);
  const expectedTexts = await readAllTabs(page);

  const newPage = await (await browser.newContext()).newPage();
  await openPreview(newPage);
  await getButton(newPage, 'Restore from a backup').tap();
  await chooseFile(newPage, buffer);
  await getButton(newPage, 'Restore this backup').tap();
  await expect(getText(newPage, 'Backup restored')).toBeVisible();

  expect(await readAllTabs(newPage)).toEqual(expectedTexts);
});

test('a file over 20 MB is refused', async ({ page }) => {
  await openPreview(page, '/settings/restore');
  await chooseFile(page, Buffer.alloc(21 * 1024 * 1024));
  await expect(getText(page, /over 20 MB/)).toBeVisible();
});

test.describe('de-DE', () => {
  test.use({ locale: 'de-DE' });

  test('the payments spreadsheet has a byte order mark, semicolons and decimal commas', async ({
    page,
  }) => {
    await openPreview(page, '/?sample=8&currency=EUR');
    await SCREENS.spreadsheet(page);
    await getChip(page, 'Payments').tap();
    await expect(getText(page, '2 payments')).toBeVisible();

    const { buffer } = await downloadExport(page);

    expect([...buffer.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(
      parse(buffer.toString(), { header: true, delimiter: ';', skipEmptyLines: true }).data,
    ).toMatchObject([
      { 'Received on': '2026-11-13', Amount: '900,00', Currency: 'EUR' },
      { 'Received on': '2027-01-09', Amount: '2150,00', Currency: 'EUR' },
    ]);
  });
});
