import {
  expect,
  getButton,
  openApp,
  setAirplaneMode,
  test,
  waitUntilStored,
} from './support/fixtures.mjs';

const LAB_DATE = '2026-06-09';
const LH_ROWS = [
  ['LH', '30.0', 'IU/L', 'Follicular: 2.4 - 12.6'],
  ['', '', '', 'Ovulation: 14.0 - 95.6'],
  ['', '', '', 'Luteal: 1.0 - 11.4'],
];

const press = (page, name) => getButton(page, name).last().click();
const getVisibleText = (page, text) =>
  page.getByText(text).filter({ visible: true });

async function openDiary(page, account) {
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Diary' }).click();
  await page.getByText('Habits').waitFor();
}

async function openLatestReport(page) {
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByText('Northside Laboratory').click();
}

async function pickValue(page, label, value) {
  await press(page, `${label}:`);
  await page.getByLabel(label, { exact: true }).fill(value);
  await press(page, 'Done');
}

async function addWeight(page, text, date) {
  await press(page, 'Add entry');
  await page.getByLabel('Weight', { exact: true }).fill(text);
  if (date) {
    await pickValue(page, 'Date', date);
    await pickValue(page, 'Time', '00:30');
  }
  await press(page, 'Save');
}

test('acceptance 6: flow three days before the lab date makes the LH explanation name the follicular phase', async ({
  page,
  account,
}) => {
  await page.clock.setFixedTime(`${LAB_DATE}T12:00:00`);
  await openDiary(page, account);
  await press(page, 'Cycle');
  await press(page, /^6 June 2026/);
  await page.getByRole('radio', { name: 'Medium' }).click();
  await expect(page.getByRole('heading', { name: 'Day 4' })).toBeVisible();
  await press(page, 'Back');

  await account.addReport({
    labDate: LAB_DATE,
    rows: [['LH', '6.1', 'IU/L', '2.4 - 12.6']],
  });
  await openLatestReport(page);

  await expect(
    getVisibleText(page, 'Taken in the follicular phase'),
  ).toBeVisible();
});

test('the same LH value is flagged differently in two phases', async ({
  page,
  account,
}) => {
  await account.addReport({ labDate: LAB_DATE, rows: LH_ROWS });
  await openApp(page, account);
  await openLatestReport(page);
  const getResult = phase =>
    getButton(page, /LH/).filter({ hasText: `${phase} phase` });

  await press(page, 'Log a period');
  await pickValue(page, 'First day', '2026-06-06');
  await press(page, 'Save');
  await expect(getResult('follicular')).toContainText('High');

  await press(page, 'Change phase');
  await page.getByRole('radio', { name: 'Ovulatory phase' }).click();
  await expect(getResult('ovulatory')).toContainText('In range');
});

test('offline edits are replayed exactly once after a restart', async ({
  page,
  account,
}) => {
  await openDiary(page, account);
  await setAirplaneMode(page, true);
  await press(page, 'Weight');
  await addWeight(page, '63,8');
  await press(page, 'Back');
  await press(page, 'Cycle');
  await page.getByRole('radio', { name: 'Heavy' }).click();
  await waitUntilStored(page, 'heavy');

  await page.reload();
  await page.getByRole('tab', { name: 'Diary' }).click();
  await expect(getButton(page, 'Weight')).toContainText('63.8 kg');
  const writtenPaths = [];
  page.on('response', response => {
    if (response.request().method() === 'PUT') {
      writtenPaths.push(response.url().split('/').at(-2));
    }
  });
  await setAirplaneMode(page, false);

  await expect(getButton(page, 'Cycle · day 1')).toBeVisible();
  expect(writtenPaths).toEqual(['tracker-entries', 'cycle-days']);
  expect(await account.listRecords('trackerEntries')).toMatchObject([
    { v1: 63.8 },
  ]);
});

test.describe('in Auckland, where daylight saving began on 28 September 2025', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test.beforeEach(({ page }) =>
    page.clock.setFixedTime('2025-09-30T00:10:00+13:00'),
  );

  test('an entry gets the offset of its own date', async ({
    page,
    account,
  }) => {
    await openDiary(page, account);
    await press(page, 'Weight');

    await addWeight(page, '64', '2025-09-27');
    await addWeight(page, '65', '2025-09-29');

    await expect
      .poll(async () =>
        (await account.listRecords('trackerEntries'))
          .map(entry => entry.at)
          .sort(),
      )
      .toEqual(['2025-09-27T00:30:00+12:00', '2025-09-29T00:30:00+13:00']);
  });

  test('the cycle day counts local dates across the 23-hour day', async ({
    page,
    account,
  }) => {
    await account.request(
      'PUT',
      `/profiles/${account.profile.id}/cycle-days/2025-09-26`,
      { flow: 'medium' },
    );

    await openDiary(page, account);

    await expect(getButton(page, 'Cycle · day 5')).toContainText('24 October');
  });
});
