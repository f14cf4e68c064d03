import { expect, test, type Page } from '@playwright/test';
import axe from 'axe-core';
import { openPreview } from './support/previewActions';
import { SCREENS } from './support/screenCatalog';
import { STATES } from './support/stateCatalog';

const MIN_TARGET_SIZE = 44;
const STATE_NAMES = [
  'dashboard-empty',
  'active-swipe-partial',
  'active-undo',
  'form-errors',
  'form-date-picker',
  'form-payment-errors',
  'restore-error',
  'storage-error',
  'render-error',
  'page-not-found',
];

// axe skips text outside the viewport, so the viewport is tall enough for each whole screen.
test.use({ viewport: { width: 390, height: 2000 } });

async function findSeriousViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Excludes the chart's twelve columns, which have full-size stepper buttons as an equivalent. */
function findSmallTargets(page: Page) {
  return page.evaluate(
    (minSize) =>
      [
        ...document.querySelectorAll<HTMLElement>(
          '[role="button"], [role="radio"], [role="tab"], input, textarea',
        ),
      ]
        .filter(
          (element) =>
            element.checkVisibility() && !element.closest('[aria-label="Earnings by month"]'),
        )
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => element.ariaLabel),
    MIN_TARGET_SIZE,
  );
}

const scenarios: typeof STATES = {
  ...Object.fromEntries(
    Object.entries(SCREENS).map(([name, openScreen]) => [name, ['/?sample=20', openScreen]]),
  ),
  ...Object.fromEntries(STATE_NAMES.map((name) => [name, STATES[name]])),
};

for (const [name, [url, ...steps]] of Object.entries(scenarios)) {
  test(`${name} has no serious axe violation and no small touch target`, async ({ page }) => {
    await openPreview(page, url);
    for (const runStep of steps) await runStep(page);
    await page.waitForTimeout(500);

    expect(await findSeriousViolations(page)).toEqual([]);
    expect(await findSmallTargets(page)).toEqual([]);
  });
}
