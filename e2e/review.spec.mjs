import {
  ANALYSIS_TIMEOUT_MS,
  expect,
  getButton,
  openAddReport,
  test,
} from './support/fixtures.mjs';
import {
  createBlankPhoto,
  DOUBTFUL_ROWS,
  openReport,
  openReview,
} from './support/review.mjs';

const getField = (page, label) => page.getByLabel(label, { exact: true });

async function enterFerritin(page) {
  await getButton(page, 'Date of the sample').click();
  await getField(page, 'Date of the sample').fill('2026-03-05');
  await getField(page, 'Name').fill('ferr');
  await getButton(page, /^Ferritin$/).click();
  await getField(page, 'Value').fill('11,5');
  await getField(page, 'Unit').fill('ng/mL');
  await getField(page, 'Range from').fill('15');
  await getField(page, 'Range to').fill('150');
  await getButton(page, 'Save').click();
}

test('a doubtful value is corrected beside its crop and flagged again', async ({
  page,
  account,
  t,
}) => {
  await account.addReport({ format: 'jpeg', rows: DOUBTFUL_ROWS });
  await openReview(page, account, t);
  await expect(
    page.getByRole('button', { name: t('review:crop.enlarge') }),
  ).toBeVisible();

  await getField(page, 'Value').fill('4.3');
  await getButton(page, 'Confirm values').click();

  await expect(
    page.getByLabel(/^Potassium, 4\.3 mmol\/L, In range/),
  ).toBeVisible();
  expect(await account.listRecords('reports')).toMatchObject([
    { status: 'ready' },
  ]);
});

test('someone else’s report is moved to their profile', async ({
  page,
  account,
  t,
}) => {
  const profile = await account.createProfile({ label: 'Dad', sex: 'male' });
  await account.addReport({ headerLines: ['Sex: Male'] });
  await openReview(page, account, t);

  await getButton(page, 'Move to another profile').click();
  await getButton(page, /Dad/).click();
  await expect(page.getByText(t('review:mismatch.title'))).toBeHidden();
  await getButton(page, 'Confirm values').click();

  await expect(page.getByText('Values saved.')).toBeVisible();
  expect(await account.listRecords('reports', profile)).toMatchObject([
    { status: 'ready' },
  ]);
});

test('an unreadable photo is entered by hand', async ({ page, account, t }) => {
  await account.addReport({ file: await createBlankPhoto(page) });
  await openReport(page, account, t, 'failed');
  await getButton(page, 'Enter values by hand').click();
  await expect(page.getByLabel('Photo of the report')).toBeVisible();

  await enterFerritin(page);

  await expect(page.getByLabel(/^Ferritin, 11\.5 ng\/mL, Low/)).toBeVisible();
});

test('a result is entered without any file', async ({ page, account }) => {
  await openAddReport(page, account);
  await getButton(page, 'Enter values by hand').click();

  await enterFerritin(page);

  await expect(
    page.getByRole('heading', { name: '5 March 2026' }),
  ).toBeVisible();
});

test('a protected PDF is read once its password is given', async ({
  page,
  account,
  t,
}) => {
  await account.addReport({ password: '12041990' });
  await openReport(page, account, t, 'failed');
  await getButton(page, 'Enter password').click();

  await getField(page, 'PDF password').fill('12041990');
  await getButton(page, 'Unlock and read').click();

  await expect(
    page.getByLabel(/^Ferritin, 11 ng\/mL, Low,/).last(),
  ).toBeVisible({ timeout: ANALYSIS_TIMEOUT_MS });
});

test('the original photo zooms in', async ({ page, account, t }) => {
  await account.addReport({ format: 'jpeg', rows: DOUBTFUL_ROWS });
  await openReport(page, account, t, 'needs_review');
  await getButton(page, 'View original').click();
  const photo = page.getByLabel('Photo of the report');
  const { width } = await photo.boundingBox();

  await photo.dblclick();

  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(2 * width);
});
