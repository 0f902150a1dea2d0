import {
  getButton,
  openApp,
  setAirplaneMode,
  test,
} from './support/fixtures.mjs';
import { clickRow } from './support/lists.mjs';
import { DOUBTFUL_ROWS, openReport } from './support/review.mjs';

const SYNC_URL = '**/api/profiles/*/sync*';

const openTab = (page, t, name) =>
  page.getByRole('tab', { name: t(`tabs.${name}`) }).click();

function replaceSyncedReports(page, reports) {
  return page.route(SYNC_URL, async route => {
    const json = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...json, changed: { ...json.changed, reports } },
    });
  });
}

test('first sync', async ({ page, account, t, capture }) => {
  await page.route(SYNC_URL, () => {});
  await openApp(page, account);
  await page.getByRole('progressbar').waitFor();
  await capture('home-loading');
  for (const tabName of ['reports', 'assistant', 'diary']) {
    await openTab(page, t, tabName);
    await capture(`${tabName}-loading`);
  }

  await page.route(SYNC_URL, route => route.fulfill({ status: 503 }));
  await page.reload();
  await page.getByText(t('loadFailed')).waitFor();
  await capture('home-sync-error');
  for (const tabName of ['reports', 'assistant', 'diary']) {
    await openTab(page, t, tabName);
    await capture(`${tabName}-sync-error`);
  }
});

test('report under analysis', async ({ page, account, t, capture }) => {
  const report = await account.addReport();
  const pendingReport = {
    ...report,
    status: 'analysing',
    values: [],
    pageCount: 3,
    readPageCount: 1,
  };
  await page.route(`**/api/reports/${report.id}`, route =>
    route.fulfill({ json: pendingReport }),
  );
  await replaceSyncedReports(page, [pendingReport]);
  await openReport(page, account, t, 'analysing');
  await capture('report-analysing');
});

test('report that needs a check', async ({ page, account, t, capture }) => {
  await account.addReport({ rows: DOUBTFUL_ROWS });
  await openReport(page, account, t, 'needs_review');
  await capture('report-needs-review');
  await getButton(page, t('back')).click();
  await openTab(page, t, 'home');
  await capture('home-needs-review');
});

test('offline', async ({ page, account, t, capture }) => {
  const goBack = () =>
    page.getByRole('button', { name: t('back'), exact: true }).click();
  await account.addReport();
  await openApp(page, account);
  await page.getByText(t('trends:summary.watch')).waitFor();
  await setAirplaneMode(page, true);
  await capture('home-offline');

  await getButton(page, t('assistant:visit.title')).click();
  await capture('visit-offline');
  await goBack();

  await page.getByText('Northside Laboratory').click();
  await getButton(page, t('trends:share.reportTitle')).click();
  await capture('report-share-offline');
  await page.keyboard.press('Escape');
  await getButton(page, t('reports:viewOriginal')).click();
  await capture('original-offline');
  await goBack();
  await goBack();

  await openTab(page, t, 'more');
  await getButton(page, t('billing:unlock')).click();
  await capture('paywall-offline');
});

test('records deleted on another device', async ({
  page,
  account,
  t,
  capture,
}) => {
  const report = await account.addReport();
  await openReport(page, account, t, 'ready');
  await clickRow(getButton(page, /, 11 ng\/mL/).first());
  await account.request('DELETE', `/reports/${report.id}`);
  await page.getByText(t('trends:missing.title')).waitFor();
  await capture('value-missing');
  await getButton(page, t('back')).click();
  await capture('report-missing');
});

test('expired session', async ({ page, account, t, capture }) => {
  await page.route(SYNC_URL, route =>
    route.fulfill({ status: 401, json: { code: 'session_expired' } }),
  );
  await openApp(page, account);
  await page.getByText(t('errors:session_expired')).waitFor();
  await capture('welcome-expired');
});

test('rejected edit', async ({ page, account, t, capture }) => {
  const habitUrl = `/profiles/${account.profile.id}/habits/walk`;
  await account.request('PUT', habitUrl, { name: 'Walk' });
  await page.route(`**/api${habitUrl}/days/*`, route =>
    route.fulfill({ status: 404, json: { code: 'not_found' } }),
  );
  await openApp(page, account);
  await openTab(page, t, 'diary');
  await clickRow(page.getByRole('checkbox').last());
  await getButton(page, t('offline:rejected.details')).waitFor();
  await capture('rejected-edit');
  await getButton(page, t('offline:rejected.details')).click();
  await capture('rejected-edit-details');
});

test.describe('with a malformed record', () => {
  test.use({ allowsConsoleErrors: true });

  test('error boundary', async ({ page, account, t, capture }) => {
    const report = await account.addReport();
    await replaceSyncedReports(page, [{ ...report, values: [null] }]);
    await openApp(page, account);
    await page.getByText(t('crash.title')).waitFor();
    await capture('crash');
  });
});
