import { test } from './support/fixtures.mjs';
import {
  createBlankPhoto,
  DOUBTFUL_ROWS,
  openReport,
  openReview,
} from './support/review.mjs';

const clickButton = (page, name) => page.getByRole('button', { name }).click();

test('review', async ({ page, account, t, capture }) => {
  await account.addReport({
    format: 'jpeg',
    rows: [...DOUBTFUL_ROWS, ['Sodium', '1400', 'mmol/L', '135 - 145']],
  });
  await openReview(page, account, t);
  await page.getByRole('button', { name: t('review:crop.enlarge') }).waitFor();
  await capture('review', { height: 1100 });

  await clickButton(page, t('reports:viewOriginal'));
  await page.getByLabel(t('review:original.photo')).waitFor();
  await capture('original');
});

test('review of someone else’s undated report', async ({
  page,
  account,
  t,
  capture,
}) => {
  await account.createProfile({ label: 'Dad', sex: 'male' });
  await account.addReport({
    labDate: null,
    name: 'results.pdf',
    headerLines: ['Sex: Male'],
  });
  await openReview(page, account, t);
  await capture('review-mismatch');

  await clickButton(page, t('reports:move.action'));
  await capture('review-move');
});

test('manual entry', async ({ page, account, t, capture }) => {
  await account.addReport({ file: await createBlankPhoto(page) });
  await openReport(page, account, t, 'failed');
  await clickButton(page, t('reports:enterByHand'));
  await page.getByLabel(t('review:fields.name'), { exact: true }).fill('ferr');
  await clickButton(page, t('save'));
  await capture('manual-entry');
});

test('password', async ({ page, account, t, capture }) => {
  await account.addReport({ password: '12041990' });
  await openReport(page, account, t, 'failed');
  await clickButton(page, t('reports:password.enter'));
  await capture('pdf-password');
});
