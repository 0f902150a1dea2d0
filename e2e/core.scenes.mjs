import {
  createEmail,
  createReportFile,
  expect,
  getButton,
  getSignInCode,
  openApp,
  SAMPLE_ROWS,
  test,
} from './support/fixtures.mjs';

test.use({ isLifetime: true });

test('sign-in and profile setup', async ({ page, t, capture }) => {
  const email = createEmail();
  await page.goto('/');
  await page.getByLabel(t('auth:email.label')).waitFor();
  await capture('welcome');

  await getButton(page, t('auth:email.send')).click();
  await capture('welcome-invalid');

  await page.getByLabel(t('auth:email.label')).fill(email);
  await getButton(page, t('auth:email.send')).click();
  await page.getByLabel(t('auth:code.label')).waitFor();
  await capture('code');
  await page.getByLabel(t('auth:code.label')).fill('000000');
  await page.getByRole('alert').waitFor();
  await capture('code-wrong');

  await page.getByLabel(t('auth:code.label')).fill(await getSignInCode(email));
  await page
    .getByRole('button', { name: t('profiles:setup.continue') })
    .click();
  await capture('profile-setup-invalid');
});

test('empty account', async ({ page, account, t, capture }) => {
  await openApp(page, account);
  await page.getByText(t('home:empty.title')).waitFor();
  await capture('home-empty');

  await page.getByRole('tab', { name: t('tabs.reports') }).click();
  await capture('reports-empty');
  await page.getByRole('radio', { name: t('trends:list.values') }).click();
  await capture('values-empty');

  await page.getByRole('tab', { name: t('tabs.more') }).click();
  await capture('more');

  await page
    .getByRole('button', {
      name: t('profiles:switcher.label', { name: 'Anna' }),
    })
    .click();
  await capture('profile-switcher');
});

test('reports', async ({ page, account, t, capture }) => {
  await account.addReport({
    labDate: '2025-12-04',
    rows: SAMPLE_ROWS.slice(0, 3),
  });
  await account.addReport({ labDate: '2026-12-12' });
  const file = await createReportFile({ name: 'damaged.pdf' });
  await account.addReport({
    file: { ...file, buffer: file.buffer.subarray(0, 200) },
  });
  await openApp(page, account);
  await page.getByRole('heading', { name: t('home:latestReport') }).waitFor();
  await capture('home-two-reports');

  await page.getByRole('tab', { name: t('tabs.reports') }).click();
  await capture('reports');

  await page.getByRole('button', { name: 'damaged.pdf' }).click();
  await capture('report-failed');

  await page.getByRole('button', { name: t('back') }).click();
  await page
    .getByRole('button', { name: t('reports:status.ready') })
    .first()
    .click();
  await expect(page.getByText(t('reports:viewOriginal'))).toBeVisible();
  await capture('report-detail');

  await getButton(page, t('reports:actions')).click();
  await capture('report-actions');
  await getButton(page, t('reports:editValues')).last().click();
  await getButton(page, t('save')).waitFor();
  await capture('edit-values');
  await getButton(page, t('back')).click();
  await getButton(page, t('reports:actions')).click();
  await getButton(page, t('reports:delete.action')).last().click();
  await page.getByText(t('reports:delete.title')).waitFor();
  await capture('report-delete');
});
