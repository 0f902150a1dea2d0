import fs from 'node:fs/promises';
import {
  addVirtualAuthenticator,
  exceedFreeReports,
  openMore,
  signInWithCode,
} from './support/accounts.mjs';
import {
  Account,
  ANALYSIS_TIMEOUT_MS,
  expect,
  getButton,
  openApp,
  test,
  waitForReadyUploads,
  waitUntilStored,
} from './support/fixtures.mjs';

const readStorage = page => page.evaluate(() => window.device.readStorage());

test('acceptance 7: a fourth report opens the paywall and is analysed after the purchase', async ({
  page,
  account,
  t,
}) => {
  await exceedFreeReports(page, account, t);
  await expect(
    page.getByRole('heading', { name: 'Pay once, keep it for life' }),
  ).toBeVisible({ timeout: ANALYSIS_TIMEOUT_MS });

  await getButton(page, 'Buy lifetime access · $19.99').click();
  await getButton(page, 'Done').click();

  await waitForReadyUploads(page, 1);
  const reports = await account.listRecords('reports');
  expect(reports.map(report => report.status)).toEqual(Array(4).fill('ready'));
});

test('acceptance 12: deleting the account returns to Welcome, and signing in again shows an empty app', async ({
  page,
  account,
  t,
}) => {
  await account.addReport();
  await openMore(page, account, t);
  await waitUntilStored(page, 'Ferritin');

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete for good').click();

  await expect(getButton(page, 'Send me a code')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain('Ferritin');
  await signInWithCode(page, account.email, t);
  await expect(
    page.getByRole('heading', { name: t('profiles:setup.title') }),
  ).toBeVisible();
  const newAccount = await Account.signIn({ email: account.email });
  expect(await newAccount.request('GET', '/me')).toMatchObject({
    profiles: [],
  });
});

test('a phone clears itself when another one deletes the account', async ({
  page,
  account,
}) => {
  await account.addReport();
  await openApp(page, account);
  await waitUntilStored(page, 'Ferritin');
  const otherPhone = await Account.signIn({ email: account.email });

  await otherPhone.request('DELETE', '/me');

  await expect(getButton(page, 'Send me a code')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain('account/');
});

test('deleting all data leaves the signed-in account without a profile', async ({
  page,
  account,
  t,
}) => {
  await account.addReport();
  await openMore(page, account, t);
  await waitUntilStored(page, 'Ferritin');

  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();

  await expect(
    page.getByRole('heading', { name: t('profiles:setup.title') }),
  ).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain('Ferritin');
});

test('a passkey created after a code sign-in signs in without an address', async ({
  page,
  account,
  t,
}) => {
  await addVirtualAuthenticator(page);
  await page.goto('/');
  await signInWithCode(page, account.email, t);
  await getButton(page, 'Create a passkey').click();
  await page.getByText('Passkey created.').waitFor();
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, account.email).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();

  await getButton(page, 'Use a passkey').click();

  await expect(getButton(page, 'Switch profile, now Anna')).toBeVisible();
});

test('the export is a ZIP with the results and the original', async ({
  page,
  account,
  t,
}) => {
  const report = await account.addReport();
  await openMore(page, account, t);
  await getButton(page, 'Export everything').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Export as ZIP').click();

  const archive = await fs.readFile(await (await download).path(), 'latin1');
  expect(archive).toContain('1-Anna/results.csv');
  expect(archive).toContain(`1-Anna/originals/2026-06-09-${report.id}-1.pdf`);
});
