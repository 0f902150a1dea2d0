// Renders the iOS app icon from the logo. Android draws its icon from vector resources.
import fs from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from './chromium.mjs';
import { ROOT_DIRECTORY } from './paths.mjs';

const ASSET_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'ios/Plainlab/Images.xcassets',
);
const ICON_SIZE = 1024;

const logo = fs.readFileSync(
  path.join(ASSET_DIRECTORY, 'Logo.imageset/Logo.svg'),
);
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({
  viewport: { width: ICON_SIZE, height: ICON_SIZE },
});
await page.setContent(`
  <style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; background: linear-gradient(135deg, #075D56, #0F8074) }
    svg { width: 68vw; height: 68vh }
  </style>
  ${logo}`);
await page.screenshot({
  path: path.join(ASSET_DIRECTORY, 'AppIcon.appiconset/AppIcon.png'),
});
await browser.close();
