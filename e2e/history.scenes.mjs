import { copyDemoHistory } from './support/demo.mjs';
import {
  getButton,
  openApp,
  setDeviceSetting,
  test,
} from './support/fixtures.mjs';
import { clickRow } from './support/lists.mjs';

const LONG_SCREEN = { height: 1700 };
const MS_PER_DAY = 86_400_000;

test.use({ isLifetime: true });

test('history', async ({ page, account, t, capture }) => {
  await copyDemoHistory(account, 0);
  await account.request(
    'PUT',
    `/profiles/${account.profile.id}/reminders/tsh`,
    { analyteCode: 'tsh', dueDate: '2026-01-03' },
  );
  await openApp(page, account);
  await page.getByText(t('trends:summary.watch')).waitFor();
  await capture('home', { height: 1150 });

  await getButton(page, /, 11 ng\/mL/).click();
  await capture('value-detail', LONG_SCREEN);
  await page.getByTestId('chart-touch-area').click();
  await capture('value-detail-tooltip');

  await getButton(page, t('trends:share.valueTitle')).click();
  await capture('value-share');
  await page.keyboard.press('Escape');

  await getButton(page, t('reminders:set')).click();
  await capture('reminder-sheet');
  await setDeviceSetting(page, 'notificationPermission', 'denied');
  await getButton(page, t('reminders:save')).click();
  await capture('reminder-denied');
  await getButton(page, t('done')).click();

  await clickRow(getButton(page, /^\d.*, 11 ng\/mL/));
  await capture('report-insights', LONG_SCREEN);
  await getButton(page, t('trends:share.reportTitle')).click();
  await capture('report-share');
  await page.keyboard.press('Escape');
  await getButton(page, t('reports:actions')).click();
  await getButton(page, t('trends:date.title')).click();
  await page.getByText(t('trends:date.hint')).waitFor();
  await capture('report-date');
});

test('values in several units, with a notice', async ({
  page,
  account,
  t,
  capture,
}) => {
  await copyDemoHistory(account, 1);
  await openApp(page, account);
  await page.getByText(t('trends:summary.watch')).waitFor();
  await capture('home-notice');

  await getButton(page, t('trends:summary.allValues')).click();
  await capture('values', { height: 1150 });
  await getButton(page, /6[.,]9 mmol\/L/).click();
  await capture('value-detail-converted');
  await getButton(page, t('back')).click();
  await clickRow(getButton(page, /372/));
  await capture('value-detail-single');
  await getButton(page, t('back')).click();
  await page.getByLabel(t('trends:list.search')).fill('xyz');
  await capture('values-no-match');
});

test('a long history', async ({ page, account, capture }) => {
  for (let index = 0; index < 200; index += 1) {
    const value = (2.6 + 0.4 * Math.sin(index / 2) + index / 140).toFixed(1);
    await account.request('POST', '/reports/manual', {
      profileId: account.profile.id,
      labDate: new Date(Date.UTC(2016, 0, 1) + index * 18 * MS_PER_DAY)
        .toISOString()
        .slice(0, 10),
      values: [
        {
          name: 'TSH',
          value,
          unit: 'mIU/L',
          refLow: '0.4',
          refHigh: index < 120 ? '4.5' : '3.5',
        },
      ],
    });
  }
  await openApp(page, account);
  await getButton(page, /mIU\/L/).click();
  await page.getByRole('img', { name: /200/ }).waitFor();
  await capture('value-detail-long');
});

test('a value read from a file', async ({ page, account, t, capture }) => {
  await account.addReport();
  await openApp(page, account);
  await getButton(page, /, 11 ng\/mL/).click();
  await getButton(page, t('review:crop.enlarge')).waitFor();
  await capture('value-detail-source', { height: 1150 });
});

test('a relative with a long name and another language', async ({
  page,
  account,
  t,
  capture,
}) => {
  await account.request('PUT', `/profiles/${account.profile.id}`, {
    ...account.profile,
    label: 'Grandmother Valentyna',
    language: 'ru',
  });
  await account.createProfile();
  await copyDemoHistory(account, 0);
  await openApp(page, account);
  await page.getByText(t('trends:summary.watch')).waitFor();
  await capture('carer-home');
  await page.getByRole('tab', { name: t('tabs.assistant') }).click();
  await capture('carer-assistant');
  await page.getByRole('tab', { name: t('tabs.reports') }).click();
  await capture('carer-reports');
  await getButton(page, t('reports:status.ready')).first().click();
  await capture('carer-report-detail');
});
