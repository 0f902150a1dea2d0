import {
  chooseFiles,
  createReportFile,
  expect,
  getButton,
  openAddReport,
  openApp,
  setAirplaneMode,
  test,
  waitForReadyUploads,
  waitUntilStored,
} from './support/fixtures.mjs';

const BATCH_SIZE = 40;
const HANGING_REQUEST_NUMBER = 20;
const UPLOAD_URL = '**/api/reports';

test.use({ isLifetime: true });

test('acceptance 8: a photo added in airplane mode is queued, and ready after reconnecting', async ({
  page,
  account,
}) => {
  await openAddReport(page, account);
  await setAirplaneMode(page, true);
  await chooseFiles(
    getButton(page, 'Photo library'),
    await createReportFile({ format: 'jpeg' }),
  );
  await expect(page.getByText('Queued until you’re back online')).toBeVisible();

  await setAirplaneMode(page, false);
  await waitForReadyUploads(page, 1);
});

test('a cold start in airplane mode shows a report of a profile that was never opened', async ({
  page,
  account,
}) => {
  const profile = await account.createProfile({ label: 'Dad', sex: 'male' });
  const report = await account.addReport({ profile });
  await openApp(page, account);
  await waitUntilStored(page, report.id);

  await setAirplaneMode(page, true);
  await page.reload();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await getButton(page, /Anna/).click();
  await page.getByRole('radio', { name: 'Dad' }).click();
  await getButton(page, /9 June 2026/)
    .first()
    .click();
  await expect(
    page.getByText(report.values[0].explanation).last(),
  ).toBeVisible();
});

test('a report added on another device appears without a refresh', async ({
  page,
  account,
}) => {
  await openApp(page, account);
  await expect(page.getByText('Add your first report')).toBeVisible();
  await account.addReport();
  await expect(page.getByText('Latest report')).toBeVisible();
});

test('a 40-file import survives an outage and a killed app', async ({
  page,
  account,
}) => {
  const labDates = Array.from(
    { length: BATCH_SIZE },
    (_, index) => `${1986 + index}-05-17`,
  );
  const files = await Promise.all(
    labDates.map(labDate => createReportFile({ labDate })),
  );
  await account.request('PUT', `/profiles/${account.profile.id}`, {
    ...account.profile,
    birthDate: '1960-01-01',
  });

  let requestCount = 0;
  await page.route(UPLOAD_URL, async route => {
    requestCount += 1;
    if (requestCount <= 2) {
      await route.fulfill({ status: 503 });
    } else if (requestCount !== HANGING_REQUEST_NUMBER) {
      await route.continue();
    }
  });

  await openAddReport(page, account);
  await chooseFiles(getButton(page, 'PDF files'), files);
  await expect(page.getByText(`of ${BATCH_SIZE} ready`)).toBeVisible();
  await expect
    .poll(() => requestCount)
    .toBeGreaterThanOrEqual(HANGING_REQUEST_NUMBER);
  await page.reload();
  await getButton(page, 'Add report').first().click();

  await waitForReadyUploads(page, BATCH_SIZE);
  const reports = await account.listRecords('reports');
  expect(reports.map(report => report.labDate).sort()).toEqual(labDates);
});
