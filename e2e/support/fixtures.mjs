import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/scripts/paths.mjs';
import { findScreenDefects } from './audit.mjs';
import { Account } from './server.mjs';
import { createTranslator } from './translate.mjs';

export * from './phone.mjs';
export * from './server.mjs';
export { expect };

const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
// JavaScript drives the sheets' animations, so Playwright cannot finish them.
const ANIMATION_SETTLE_MS = 500;
const ALLOWED_CONSOLE_ERRORS = [
  // Chromium logs every refused or dropped request, which the app handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
];

export const test = baseTest.extend({
  /** Set with `test.use({ isLifetime: true })`. */
  isLifetime: [false, { option: true }],

  /** For a test that provokes a render error. */
  allowsConsoleErrors: [false, { option: true }],

  /** The system's text size; 2 is 200%. */
  fontScale: [1, { option: true }],

  baseURL: ({}, use) => use(process.env.PLAINLAB_PREVIEW_URL),

  language: ({ locale }, use) => use(locale.split('-')[0]),

  t: async ({ language }, use) => use(await createTranslator(language)),

  /** A new account with one profile, Anna. `openApp(page, account)` opens it. */
  async account({ language, isLifetime }, use) {
    const account = await Account.signIn({ language, isLifetime });
    await account.createProfile();
    await use(account);
  },

  /** Fails the test on an uncaught exception or a console error. */
  async page({ page, allowsConsoleErrors, fontScale }, use) {
    if (fontScale !== 1) {
      await page.addInitScript(
        scale => localStorage.setItem('device.fontScale', scale),
        fontScale,
      );
    }
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      const text = message.text();
      if (
        message.type() === 'error' &&
        !ALLOWED_CONSOLE_ERRORS.some(pattern => pattern.test(text))
      ) {
        errors.push(text);
      }
    });
    await use(page);
    if (!allowsConsoleErrors) {
      expect(errors, 'console errors').toEqual([]);
    }
  },

  /** Saves screenshots/<name>.<project>.png and audits the screen. A `height` shows more of a long screen, and grows with the text. */
  async capture({ page, viewport, fontScale }, use, { project }) {
    await use(async (name, { height } = {}) => {
      await page.setViewportSize({
        ...viewport,
        height: height ? height * fontScale : viewport.height,
      });
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${name}.${project.name}.png`),
      });
      expect.soft(await findScreenDefects(page), name).toEqual([]);
      await page.setViewportSize(viewport);
    });
  },
});
