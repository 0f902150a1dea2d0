import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config.mjs';

const SMALL_PHONE = { width: 320, height: 640 };

export default defineConfig({
  ...baseConfig,
  testMatch: '*.scenes.mjs',
  use: { ...baseConfig.use, deviceScaleFactor: 1.5 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'de', use: { locale: 'de-DE', viewport: SMALL_PHONE } },
    { name: 'uk', use: { locale: 'uk-UA', viewport: SMALL_PHONE } },
    { name: 'large-text', use: { fontScale: 2 } },
  ],
});
