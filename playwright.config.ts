import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const port = Number(process.env.E2E_PORT ?? 8099);
const baseURL = `http://localhost:${port}`;
const PHONE_VIEWPORT = { width: 390, height: 844 };

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  globalSetup: './e2e/support/buildBundle.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots.ts',
      use: {
        viewport: {
          width: Number(process.env.SCREENSHOT_WIDTH ?? PHONE_VIEWPORT.width),
          height: Number(process.env.SCREENSHOT_HEIGHT ?? PHONE_VIEWPORT.height),
        },
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
        reducedMotion: 'reduce',
      },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `${baseURL}/status`,
    // With CI set, Metro does not watch files, so an edit cannot reload a page during a test.
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' },
    timeout: 180_000,
  },
});
