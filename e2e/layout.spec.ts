import { expect, test, type Page } from '@playwright/test';
import { openPreview, scrollToEnd } from './support/previewActions';
import { SCREENS } from './support/screenCatalog';

test.use({ viewport: { width: 320, height: 568 } });

/** Returns the visible texts that overflow horizontally, and the amounts that are wrapped or cut. */
function findClippedTexts(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('#root [dir="auto"]:not(input, textarea)')]
      .filter((element) => element.checkVisibility() && element.textContent)
      // The suggestions scroll horizontally.
      .filter((element) => !element.closest('[data-testid="client-suggestions"]'))
      .filter((element) => {
        const range = document.createRange();
        range.selectNodeContents(element);
        const style = getComputedStyle(element);
        const box = element.getBoundingClientRect();
        const hasEllipsis = style.textOverflow === 'ellipsis';
        const isCut = !hasEllipsis && element.scrollWidth > element.clientWidth + 1;
        const isWrappedAmount =
          element.dataset.testid === 'amount' && range.getClientRects().length > 1;
        return box.left < 0 || box.right > window.innerWidth || isCut || isWrappedAmount;
      })
      .map((element) => element.textContent),
  );
}

/** Returns the scrolled texts whose bottom edge is below the top of the tab bar or quick-add. */
function findCoveredTexts(page: Page) {
  return page.evaluate(() => {
    const isVisible = (element: Element) => element.checkVisibility();
    const scrollView = [...document.querySelectorAll('#root div')]
      .filter(isVisible)
      .find((element) => getComputedStyle(element).overflowY === 'auto')!;
    const overlays = [
      ...document.querySelectorAll(
        '[role="tablist"], [aria-label="New project"], [aria-label="Save"]',
      ),
    ].filter((element) => isVisible(element) && !scrollView.contains(element));
    const overlayTop = Math.min(...overlays.map((element) => element.getBoundingClientRect().top));
    return [...scrollView.querySelectorAll('[dir="auto"], [role="button"]')]
      .filter((element) => element.getBoundingClientRect().bottom > overlayTop)
      .map((element) => element.textContent);
  });
}

for (const textScale of [1, 2]) {
  for (const [name, openScreen] of Object.entries(SCREENS)) {
    test(`${name}, with maximum values at text scale ${textScale}, has no clipped or covered content`, async ({
      page,
    }) => {
      await openPreview(page, `/?sample=12&extreme=1&textScale=${textScale}`);
      await openScreen(page);
      await page.waitForTimeout(300);
      expect(await findClippedTexts(page)).toEqual([]);

      await scrollToEnd(page);
      expect(await findClippedTexts(page)).toEqual([]);
      expect(await findCoveredTexts(page)).toEqual([]);
    });
  }
}

test('the exact total of 500 invoices at the maximum amount fits its label', async ({ page }) => {
  await openPreview(page, '/?sample=1500&extreme=1');
  await expect(
    page.getByRole('button', { name: /^Outstanding, \$4,999,999,990\.00, 500 invoices/ }),
  ).toBeVisible();
  expect(await findClippedTexts(page)).toEqual([]);
});
