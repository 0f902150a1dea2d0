import { openApp } from './phone.mjs';

/** Potassium is printed without its decimal point, so the analyzer asks for a check. */
export const DOUBTFUL_ROWS = [
  ['Hemoglobin', '13.4', 'g/dL', '12.0 - 15.5'],
  ['Potassium', '43', 'mmol/L', '3.5 - 5.1'],
  ['Glucose', '88', 'mg/dL', '70 - 99'],
];

/** Opens the first listed report that has `status`. */
export async function openReport(page, account, t, status) {
  await openApp(page, account);
  await page.getByRole('tab', { name: t('tabs.reports') }).click();
  await page
    .getByRole('button')
    .filter({
      has: page.getByText(t(`reports:status.${status}`), { exact: true }),
    })
    .first()
    .click();
}

export async function openReview(page, account, t) {
  await openReport(page, account, t, 'needs_review');
  await page
    .getByRole('button', { name: t('reports:needsReview.action') })
    .click();
}

/** A screenshot of the page before the app opens: an image without text. */
export async function createBlankPhoto(page) {
  return { name: 'photo.png', buffer: await page.screenshot() };
}
