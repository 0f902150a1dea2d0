import {
  ANALYSIS_TIMEOUT_MS,
  chooseFiles,
  createReportFile,
  getButton,
  openAddReport,
  SAMPLE_ROWS,
  setAirplaneMode,
  setDeviceSetting,
  test,
} from './support/fixtures.mjs';

test.use({ isLifetime: true });

const createPhotos = count =>
  Promise.all(
    Array.from({ length: count }, (_, index) =>
      createReportFile({ format: 'jpeg', rows: SAMPLE_ROWS.slice(index) }),
    ),
  );

test('upload queue', async ({ page, account, t, capture }) => {
  const storedFile = await createReportFile({ name: 'blood-june.pdf' });
  await account.addReport({ file: storedFile });
  await openAddReport(page, account, t('addReport'));
  await capture('add-report');

  await setDeviceSetting(page, 'cameraPermission', 'blocked');
  await getButton(page, t('upload:sources.scan')).click();
  await capture('add-report-camera-denied');

  const pdfButton = getButton(page, t('upload:sources.pdfs'));
  // The scene waits for rows, which a list renders only on screen.
  await page.setViewportSize({ ...page.viewportSize(), height: 3000 });
  await chooseFiles(pdfButton, [
    await createReportFile({ labDate: '2026-12-12' }),
    await createReportFile({ name: 'thyroid.pdf', labDate: null }),
    storedFile,
    await createReportFile({ name: 'locked.pdf', password: 'secret' }),
  ]);
  await chooseFiles(
    getButton(page, t('upload:sources.photos')),
    await createReportFile({ format: 'jpeg', rows: [] }),
  );
  await getButton(page, t('upload:actions.retake')).waitFor({
    timeout: ANALYSIS_TIMEOUT_MS,
  });
  await getButton(page, t('upload:actions.review')).last().waitFor();
  await page.route('**/api/reports', () => {});
  await chooseFiles(
    pdfButton,
    await Promise.all(
      ['2023', '2024', '2025'].map(year =>
        createReportFile({ labDate: `${year}-03-01` }),
      ),
    ),
  );
  await capture('add-report-queue', { height: 1200 });

  await setAirplaneMode(page, true);
  await getButton(page, t('back')).click();
  await page.getByRole('tab', { name: t('tabs.reports') }).click();
  await capture('reports-offline-unsent');

  await page.getByRole('tab', { name: t('tabs.more') }).click();
  await getButton(page, account.email).click();
  await capture('sign-out-unsent');
});

test('page grouping', async ({ page, account, t, capture }) => {
  await openAddReport(page, account, t('addReport'));
  await chooseFiles(
    getButton(page, t('upload:sources.photos')),
    await createPhotos(4),
  );
  await getButton(page, t('upload:group.join')).first().click();
  await capture('group-pages');

  await getButton(page, t('upload:group.enlarge')).first().click();
  await capture('group-pages-enlarged');
});

test('camera', async ({ page, account, t, capture }) => {
  await openAddReport(page, account, t('addReport'));
  await setDeviceSetting(page, 'scanner', 'unavailable');
  await getButton(page, t('upload:sources.scan')).click();
  for (const photo of await createPhotos(2)) {
    await chooseFiles(getButton(page, t('upload:camera.shutter')), photo);
  }
  await capture('camera');
});
