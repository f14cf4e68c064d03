import { expect, test, type Page } from '@playwright/test';
import { getButton, getHeading, openPreview } from './support/previewActions';

/**
 * Returns the bytes of the database file, after optionally overwriting its SQLite header.
 * It first leaves the app, whose worker holds an exclusive lock on the file.
 */
async function accessDatabaseFile(page: Page, { shouldCorrupt = false } = {}) {
  await page.goto('/metadata.json');
  await page.waitForTimeout(1000);
  return page.evaluate(async (shouldOverwriteHeader) => {
    // expo-sqlite stores each database in a pool file, after 4,096 bytes of metadata.
    const metadataLength = 4096;
    const directory = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('expo-sqlite');
    for await (const handle of directory.values()) {
      const fileHandle = handle as FileSystemFileHandle;
      if (!(await (await fileHandle.getFile()).text()).includes('toolroll.db\0')) continue;
      if (shouldOverwriteHeader) {
        const writable = await fileHandle.createWritable({ keepExistingData: true });
        await writable.write({
          type: 'write',
          position: metadataLength,
          data: 'corrupt header bytes',
        });
        await writable.close();
      }
      return new Uint8Array(await (await fileHandle.getFile()).arrayBuffer()).join();
    }
    throw new Error('No pool file holds toolroll.db');
  }, shouldCorrupt);
}

test('a corrupt database gives the error screen and is not overwritten, also on Retry', async ({
  page,
}) => {
  await openPreview(page, '/?sample=8');
  const corruptBytes = await accessDatabaseFile(page, { shouldCorrupt: true });

  await openPreview(page);
  await getButton(page, 'Retry').tap();

  await expect(getButton(page, 'Retry')).toBeEnabled();
  await expect(getHeading(page, 'Can’t open your projects')).toBeVisible();
  expect(await accessDatabaseFile(page)).toBe(corruptBytes);
});
