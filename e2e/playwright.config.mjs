import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium } from '../dev/scripts/chromium.mjs';
import { CACHE_DIRECTORY } from '../dev/scripts/paths.mjs';

export default defineConfig({
  testMatch: '*.spec.mjs',
  globalSetup: './support/startStack.mjs',
  outputDir: path.join(CACHE_DIRECTORY, 'e2e-results'),
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // The specification allows two minutes for an analysis.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
