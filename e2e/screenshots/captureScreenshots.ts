import { test } from '@playwright/test';
import { openPreview } from '../support/previewActions';
import { SCREENS } from '../support/screenCatalog';
import { STATES } from '../support/stateCatalog';

const OUTPUT_DIRECTORY = 'dist/screenshots';
const ANIMATION_TIMEOUT_MS = 700;

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

const SCREEN_VARIANTS = {
  screen: '/?sample=90',
  extreme: '/?sample=12&extreme=1',
  'large-text': '/?sample=8&textScale=2',
};

const scenarios = {
  ...Object.fromEntries(
    Object.entries(SCREEN_VARIANTS).flatMap(([variant, url]) =>
      Object.entries(SCREENS).map(([name, openScreen]) => [
        `${variant}-${name}`,
        [url, openScreen],
      ]),
    ),
  ),
  ...Object.fromEntries(Object.entries(STATES).map(([name, state]) => [`state-${name}`, state])),
} as typeof STATES;

for (const viewport of VIEWPORTS) {
  test.describe(`width ${viewport.width}`, () => {
    test.use({ viewport });
    for (const [name, [url, ...steps]] of Object.entries(scenarios)) {
      test(name, async ({ page }) => {
        await openPreview(page, url);
        for (const runStep of steps) await runStep(page);
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${viewport.width}/${name}.png` });
      });
    }
  });
}
