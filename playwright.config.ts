import { defineConfig } from '@playwright/test';

import { PATIENCE_MS } from './e2e/support/user';
import { chromiumOptions } from './scripts/lib/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: PATIENCE_MS },
  projects: [
    { name: 'app', testIgnore: 'package.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { launchOptions: chromiumOptions() } },
    // Installing from a git URL downloads the dependencies and builds the app.
    {
      name: 'package',
      testMatch: 'package.spec.ts',
      timeout: 20 * 60_000,
      workers: 1,
      // A run empties its folder, and .ci/run has this one going beside the app's.
      outputDir: 'build/package-results',
    },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: PATIENCE_MS,
    screenshot: 'only-on-failure',
    serviceWorkers: 'block',
    launchOptions: chromiumOptions({ isLight: true }),
  },
});
