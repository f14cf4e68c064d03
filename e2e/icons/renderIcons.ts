import { readFileSync } from 'node:fs';
import { test } from '@playwright/test';

const SIZE = 1024;
// Android masks an adaptive icon and a splash image to the central two thirds.
const SAFE_ZONE_SCALE = 0.64;

const LAYERS_BY_IMAGE: Record<string, [sourceName: string, scale: number][]> = {
  icon: [
    ['canvas', 1],
    ['emblem', 1.06],
  ],
  'adaptive-background': [['canvas', 1]],
  'adaptive-foreground': [['emblem', SAFE_ZONE_SCALE]],
  'adaptive-monochrome': [['emblem-monochrome', SAFE_ZONE_SCALE]],
  splash: [['emblem', 0.84]],
};

test.use({ viewport: { width: SIZE, height: SIZE }, isMobile: false });

for (const [imageName, layers] of Object.entries(LAYERS_BY_IMAGE)) {
  test(imageName, async ({ page }) => {
    const elements = layers.map(
      ([sourceName, scale]) =>
        `<div style="position: fixed; inset: 0; scale: ${scale}">${readFileSync(`assets/source/${sourceName}.svg`, 'utf8')}</div>`,
    );
    await page.setContent(elements.join(''));
    await page.screenshot({ path: `assets/images/${imageName}.png`, omitBackground: true });
  });
}
