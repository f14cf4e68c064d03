import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const PORT = 4173;

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim()
  );
}

export default defineConfig({
  outputDir: 'dist/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  webServer: { command: `sirv dist/preview --single --quiet --port ${PORT}`, port: PORT },
  projects: [
    { name: 'browser', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: 'captureScreenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
    { name: 'icons', testDir: 'e2e/icons', testMatch: 'renderIcons.ts' },
    { name: 'benchmark', testDir: 'e2e/benchmark', testMatch: 'runBenchmark.ts', timeout: 0 },
  ],
});
