import { expect, getButton, openApp, test } from './support/fixtures.mjs';
import {
  clickRow,
  countRows,
  scrollList,
  scrollToStart,
} from './support/lists.mjs';

const VALUE_COUNT = 60;
// A quarter of the list's height on each side holds up to three of these rows.
const MAX_OFF_SCREEN_ROW_COUNT = 6;

const getField = (page, label) => page.getByLabel(label, { exact: true });

async function openLongReport(page, account) {
  await account.request('POST', '/reports/manual', {
    profileId: account.profile.id,
    labDate: '2026-06-09',
    labName: 'City Clinic',
    values: Array.from({ length: VALUE_COUNT }, (_, index) => ({
      name: `Marker ${index}`,
      value: '50',
    })),
  });
  await openApp(page, account);
  await page.getByText('City Clinic').click();
}

async function openLongEditor(page, account) {
  await openLongReport(page, account);
  await getButton(page, 'Report actions').click();
  await getButton(page, 'Edit values').last().click();
}

test('a scrolled list renders only the rows at the screen', async ({
  page,
  account,
}) => {
  await openLongEditor(page, account);
  await getButton(page, 'Marker 0').waitFor();

  await scrollList(page);

  await expect(async () => {
    const { renderedCount, visibleCount } = await countRows(page);
    expect(renderedCount - visibleCount).toBeLessThanOrEqual(
      MAX_OFF_SCREEN_ROW_COUNT,
    );
  }).toPass({ timeout: 30_000 });
});

test('saving scrolls to an invalid row that was unmounted, with its typed text', async ({
  page,
  account,
}) => {
  await openLongEditor(page, account);
  await getButton(page, 'Save').waitFor();
  await clickRow(getButton(page, `Marker ${VALUE_COUNT - 1}`));
  await getField(page, 'Value').fill('4..3');
  await expect(async () => {
    await scrollToStart(page);
    await expect(getField(page, 'Value')).toHaveCount(0, { timeout: 500 });
  }).toPass();

  await getButton(page, 'Save').click();

  await expect(getField(page, 'Value')).toBeInViewport();
  await expect(getField(page, 'Value')).toHaveValue('4..3');
});

test('closing a tall row leaves no gap in the list', async ({
  page,
  account,
}) => {
  await openLongEditor(page, account);
  await getButton(page, 'Save').waitFor();
  await getButton(page, 'Marker 0').click();
  await scrollList(page);
  await scrollToStart(page);

  await getButton(page, 'Leave this value out').click();

  await expect(getButton(page, 'Marker 7')).toBeInViewport();
});
