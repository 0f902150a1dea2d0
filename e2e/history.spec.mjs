import {
  Account,
  expect,
  getDeviceState,
  openApp,
  test,
} from './support/fixtures.mjs';

const buildFerritinRows = result => [
  ['Ferritin', result, 'ng/mL', '15 - 150'],
  ['Hemoglobin', '13.4', 'g/dL', '12.0 - 15.5'],
];

async function addFerritinHistory(account) {
  await account.addReport({
    labDate: '2025-06-09',
    rows: buildFerritinRows('24'),
  });
  await account.addReport({
    labDate: '2026-06-09',
    rows: buildFerritinRows('11'),
  });
}

const getButton = (page, name) => page.getByRole('button', { name });

test('acceptance 4: the newer report shows how ferritin changed', async ({
  page,
  account,
}) => {
  await addFerritinHistory(account);
  await openApp(page, account);

  await getButton(page, /9 June 2026/).click();

  await expect(
    page.getByRole('heading', { name: 'Changes since previous' }),
  ).toBeVisible();
  await expect(
    getButton(page, 'Ferritin, fell from 24 to 11 ng/mL, −13'),
  ).toBeVisible();
});

test('acceptance 11: deleting a report removes its trend points', async ({
  page,
  account,
}) => {
  await addFerritinHistory(account);
  await openApp(page, account);
  await getButton(page, /^Ferritin, 11 ng\/mL/).click();
  await expect(
    page.getByRole('img', { name: /Ferritin, 2 results/ }),
  ).toBeVisible();

  await getButton(page, /^9 Jun 2026, 11/).click();
  await getButton(page, 'Report actions').click();
  await getButton(page, 'Delete report').click();
  await page.getByRole('heading', { name: 'Delete this report?' }).waitFor();
  await getButton(page, 'Delete report').click();

  await expect(
    page.getByRole('img', { name: /Ferritin, 1 result: 24 ng\/mL/ }),
  ).toBeVisible();
  await expect(getButton(page, /^9 Jun 2026/)).toHaveCount(0);
});

test('a result equal to a bound is drawn on the edge of the band', async ({
  page,
  account,
}) => {
  await account.addReport({ rows: buildFerritinRows('15') });
  await openApp(page, account);
  await getButton(page, /^Ferritin, 15 ng\/mL/).click();
  const chart = page.getByRole('img', { name: /Ferritin/ });

  const dot = await chart.locator('circle').last().boundingBox();
  const band = await chart.locator('rect').first().boundingBox();

  expect(dot.y + dot.height / 2).toBeCloseTo(band.y + band.height, 0);
  expect(dot.x + dot.width / 2).toBeCloseTo(band.x + band.width / 2, 0);
});

test('a report is shared in the language chosen for it', async ({
  page,
  account,
}) => {
  await account.addReport({ rows: buildFerritinRows('11') });
  await openApp(page, account);
  await getButton(page, /9 June 2026/).click();

  await getButton(page, 'Share this report').click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByText(/Resultados de laboratorio/).waitFor();
  await getButton(page, 'Share as text').click();

  await expect
    .poll(() => getDeviceState(page, 'sharedTexts'))
    .toEqual([
      expect.stringContaining('Ferritina: 11 ng/mL (rango 15–150), bajo'),
    ]);
});

test('a reminder is scheduled again on a new phone', async ({
  page,
  browser,
  account,
}) => {
  await account.addReport({ rows: buildFerritinRows('11') });
  await openApp(page, account);
  await getButton(page, /^Ferritin, 11 ng\/mL/).click();
  await getButton(page, 'Set retest reminder').click();
  await getButton(page, 'Save reminder').click();
  await expect.poll(() => account.listRecords('reminders')).toHaveLength(1);

  const newPhone = await browser.newPage();
  await openApp(newPhone, await Account.signIn({ email: account.email }));

  await expect
    .poll(() => getDeviceState(newPhone, 'scheduledNotifications'))
    .toHaveLength(1);
  await newPhone.close();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Fiji']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a lab date is shown as printed', async ({ page, account }) => {
      await account.addReport({
        labDate: '2025-03-01',
        rows: buildFerritinRows('24'),
      });

      await openApp(page, account);

      await expect(getButton(page, /\b1 March 2025/)).toBeVisible();
    });
  });
}
