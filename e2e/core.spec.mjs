import {
  createEmail,
  expect,
  getSignInCode,
  openApp,
  test,
} from './support/fixtures.mjs';

async function fillProfile(page, { name, sex, birthDate }) {
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByRole('radio', { name: sex, exact: true }).click();
  await page.getByRole('button', { name: 'Date of birth' }).click();
  await page.getByLabel('Date of birth', { exact: true }).fill(birthDate);
}

async function openReportList(page, account) {
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Reports' }).click();
}

async function swipeLeft(locator) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.move(x + width - 20, y + height / 2);
  await mouse.down();
  await mouse.move(x + 40, y + height / 2, { steps: 12 });
  await mouse.up();
}

test('acceptance 1: after a first sign-in, Home asks for the first report and has no summary', async ({
  page,
  t,
}) => {
  const email = createEmail();
  await page.goto('/');
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await getSignInCode(email));
  await fillProfile(page, {
    name: 'Anna',
    sex: 'Female',
    birthDate: '1990-04-12',
  });

  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(
    page.getByRole('heading', { name: t('home:empty.title') }),
  ).toBeVisible();
  await expect(page.getByText('Your summary')).toBeHidden();
});

test('acceptance 3: 8.0 with the range 10–20 is flagged low', async ({
  page,
  account,
}) => {
  await account.addReport({ rows: [['Iron', '8.0', 'umol/L', '10 - 20']] });
  await openReportList(page, account);

  await page.getByRole('button', { name: /^9 June.*Ready/ }).click();

  await expect(page.getByLabel(/^Iron, 8\.0 umol\/L, Low,/)).toBeVisible();
});

test('acceptance 10: a Spanish report is explained in German once the interface is German', async ({
  page,
  account,
}) => {
  await account.addReport({
    language: 'es',
    rows: [['Hierro', '45', 'ug/dL', '60 - 170']],
  });
  await openApp(page, account);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Language/ }).click();

  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.getByRole('tab', { name: 'Befunde' }).click();
  await page.getByRole('button', { name: /^9\. Juni.*Fertig/ }).click();

  const row = page.getByLabel(/^Eisen, 45 ug\/dL, Niedrig,/);
  await expect(row).toBeVisible();
  await expect(row).toContainText(/unter/i);
});

test('acceptance 11: a report deleted by swipe leaves the list and the server', async ({
  page,
  account,
}) => {
  const keptReport = await account.addReport({ labDate: '2025-12-04' });
  await account.addReport({ labDate: '2026-06-09' });
  await openReportList(page, account);
  const row = page.getByRole('button', { name: /^9 June.*Ready/ });

  await swipeLeft(row);
  await page.getByRole('button', { name: 'Delete report' }).click();

  await expect(page.getByText('Report deleted.')).toBeVisible();
  await expect(row).toBeHidden();
  await expect(
    page.getByRole('button', { name: /^4 December.*Ready/ }),
  ).toBeVisible();
  expect(await account.listRecords('reports')).toMatchObject([
    { id: keptReport.id },
  ]);
});

test('an added profile becomes the active one', async ({ page, account }) => {
  await openApp(page, account);
  await page.getByRole('button', { name: 'Switch profile' }).click();
  await page.getByRole('button', { name: 'Add profile' }).click();
  await fillProfile(page, {
    name: 'Dad',
    sex: 'Male',
    birthDate: '1955-09-30',
  });

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByRole('button', { name: 'Switch profile, now Dad' }),
  ).toBeVisible();
});
