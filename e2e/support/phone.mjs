// Drives the simulated phone of dev/preview/.
import { expect } from '@playwright/test';
import { ANALYSIS_TIMEOUT_MS } from './server.mjs';

export function getButton(page, name) {
  return page.getByRole('button', { name });
}

/** Opens the app with the account's session in the keystore. */
export async function openApp(page, account) {
  await page.addInitScript(token => {
    // Once for each token, so that a reload after sign-out stays signed out.
    if (localStorage.getItem('e2e.seededToken') !== token) {
      localStorage.setItem('e2e.seededToken', token);
      localStorage.setItem('device.token', token);
    }
  }, account.token);
  await page.goto('/');
}

/** Presses a control that opens a picker or the scanner, and picks `files`. */
export async function chooseFiles(control, files) {
  const fileChooser = control.page().waitForEvent('filechooser');
  await control.click();
  await (await fileChooser).setFiles(files);
}

/** See DEFAULT_SETTINGS in dev/preview/device.js. */
export function setDeviceSetting(page, name, value) {
  return page.evaluate(
    entry => localStorage.setItem(...entry),
    [`device.${name}`, value],
  );
}

/** Reads what the app did to the phone, such as 'clipboardText' or 'sharedTexts'. */
export function getDeviceState(page, name) {
  return page.evaluate(key => window.device[key], name);
}

async function serveAppCode(route) {
  const response = await fetch(route.request().url());
  await route.fulfill({
    contentType: response.headers.get('content-type'),
    body: Buffer.from(await response.arrayBuffer()),
  });
}

function isAppCode(url) {
  return url.protocol === 'http:' && !url.pathname.startsWith('/api/');
}

/** Cuts the network. The app's own code still loads, so `page.reload()` is a cold start. */
export async function setAirplaneMode(page, isOn) {
  if (isOn) {
    await page.route(isAppCode, serveAppCode);
  } else {
    await page.unroute(isAppCode, serveAppCode);
  }
  await page.context().setOffline(isOn);
}

export async function openAddReport(page, account, buttonName = 'Add report') {
  await openApp(page, account);
  await getButton(page, buttonName).first().click();
}

/** On the Add report screen, in English. */
export function waitForReadyUploads(page, count) {
  return expect(page.getByText(`${count} of ${count} ready`)).toBeVisible({
    timeout: ANALYSIS_TIMEOUT_MS,
  });
}

/** Waits until the phone's storage contains `text`, so that a restart would find it. */
export function waitUntilStored(page, text) {
  return expect
    .poll(() => page.evaluate(() => window.device.readStorage()))
    .toContain(text);
}
