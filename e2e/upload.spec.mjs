import {
  ANALYSIS_TIMEOUT_MS,
  chooseFiles,
  createReportFile,
  expect,
  getButton,
  getDeviceState,
  openAddReport,
  SAMPLE_ROWS,
  setDeviceSetting,
  test,
  waitForReadyUploads,
} from './support/fixtures.mjs';

function createPagePhotos() {
  return Promise.all(
    [SAMPLE_ROWS.slice(0, 3), SAMPLE_ROWS.slice(3)].map(rows =>
      createReportFile({ format: 'jpeg', rows }),
    ),
  );
}

test('acceptance 2: a scanned two-page report is ready with a flag and an explanation for each value', async ({
  page,
  account,
}) => {
  await openAddReport(page, account);
  await chooseFiles(
    getButton(page, 'Scan with camera'),
    await createPagePhotos(),
  );
  await getButton(page, 'Ready · 5 values').click({
    timeout: ANALYSIS_TIMEOUT_MS,
  });

  const [report] = await account.listRecords('reports');
  expect(
    Object.fromEntries(
      report.values.map(value => [value.printedName, value.flag]),
    ),
  ).toEqual({
    Hemoglobin: 'in_range',
    Ferritin: 'low',
    TSH: 'discuss',
    Glucose: 'in_range',
    Creatinine: 'in_range',
  });
  // The list renders only the rows on screen.
  await page.setViewportSize({ ...page.viewportSize(), height: 2000 });
  for (const { explanation } of report.values) {
    await expect(page.getByText(explanation).last()).toBeVisible();
  }
  await expect(
    page.getByText(/^(In range|Low|Discuss)$/).filter({ visible: true }),
  ).toHaveCount(5);
});

test.describe('as a lifetime user', () => {
  test.use({ isLifetime: true });

  test('acceptance 5: five PDFs imported at once are listed by lab date', async ({
    page,
    account,
  }) => {
    const labDates = [
      '2025-03-14',
      '2026-06-09',
      '2024-11-02',
      '2026-01-20',
      '2025-09-30',
    ];
    const files = await Promise.all(
      labDates.map(labDate => createReportFile({ labDate })),
    );
    await openAddReport(page, account);
    await chooseFiles(getButton(page, 'PDF files'), files);
    await waitForReadyUploads(page, 5);

    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Reports' }).click();
    await expect(getButton(page, /Northside Laboratory.*Ready/)).toHaveText([
      /^9 June/,
      /^20 January/,
      /^30 September/,
      /^14 March/,
      /^2 November/,
    ]);
  });
});

test('acceptance 9: without the camera permission, scan explains and links to settings, and the library works', async ({
  page,
  account,
}) => {
  await openAddReport(page, account);
  await setDeviceSetting(page, 'cameraPermission', 'blocked');
  await getButton(page, 'Scan with camera').click();
  await expect(page.getByRole('alert')).toContainText(
    'Plainlab needs the camera',
  );
  await getButton(page, 'Open Settings').click();
  expect(await getDeviceState(page, 'settingsOpenCount')).toBe(1);

  await chooseFiles(
    getButton(page, 'Photo library'),
    await createReportFile({ format: 'jpeg' }),
  );
  await waitForReadyUploads(page, 1);
});

test('a file that was added before links to its report', async ({
  page,
  account,
}) => {
  const file = await createReportFile({ labDate: '2026-06-09' });
  await account.addReport({ file });
  await openAddReport(page, account);
  await chooseFiles(getButton(page, 'PDF files'), file);

  await expect(page.getByText('You’ve already added this file')).toBeVisible();
  await getButton(page, `View: ${file.name}`).click();
  await expect(
    page.getByRole('heading', { name: '9 June 2026' }),
  ).toBeVisible();
});

test('photos of a stored report are pointed out as the same results', async ({
  page,
  account,
}) => {
  await account.addReport();
  await openAddReport(page, account);
  await chooseFiles(getButton(page, 'Photo library'), await createPagePhotos());
  await page.getByRole('radio', { name: 'All one report' }).click();
  await getButton(page, 'Add 1 report').click();

  await expect(
    page.getByText('Same results as a report you already have'),
  ).toBeVisible({ timeout: ANALYSIS_TIMEOUT_MS });
});
