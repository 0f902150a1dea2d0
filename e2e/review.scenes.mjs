import { getButton, test } from './support/fixtures.mjs';
import {
  createBlankPhoto,
  DOUBTFUL_ROWS,
  openReport,
  openReview,
} from './support/review.mjs';

test('review', async ({ page, account, t, capture }) => {
  await account.addReport({
    format: 'jpeg',
    rows: [...DOUBTFUL_ROWS, ['Sodium', '1400', 'mmol/L', '135 - 145']],
  });
  await openReview(page, account, t);
  await page.getByRole('button', { name: t('review:crop.enlarge') }).waitFor();
  await capture('review', { height: 1100 });

  await getButton(page, t('reports:viewOriginal')).click();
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

  await getButton(page, t('reports:move.action')).click();
  await capture('review-move');
});

test('manual entry', async ({ page, account, t, capture }) => {
  await account.addReport({ file: await createBlankPhoto(page) });
  await openReport(page, account, t, 'failed');
  await getButton(page, t('reports:enterByHand')).click();
  await page.getByLabel(t('review:fields.name'), { exact: true }).fill('ferr');
  await getButton(page, t('save')).click();
  await capture('manual-entry');
});

test('password', async ({ page, account, t, capture }) => {
  await account.addReport({ password: '12041990' });
  await openReport(page, account, t, 'failed');
  await getButton(page, t('reports:password.enter')).click();
  await capture('pdf-password');
});
