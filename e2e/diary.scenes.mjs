import {
  getButton,
  getPastDate,
  openApp,
  setAirplaneMode,
  test,
} from './support/fixtures.mjs';
import { clickRow } from './support/lists.mjs';

test.use({ isLifetime: true });

async function openDiary(page, account, t) {
  await openApp(page, account);
  await page.getByRole('tab', { name: t('tabs.diary') }).click();
  await page.getByText(t('trackers:bp.title')).waitFor();
}

async function openDemoDiary(page, account, t) {
  await account.request(
    'POST',
    `/dev/profiles/${account.profile.id}/demo-diary`,
  );
  await openDiary(page, account, t);
}

const press = (page, name) => getButton(page, name).last().click();

test('diary and cycle', async ({ page, account, t, capture }) => {
  await openDemoDiary(page, account, t);
  await capture('diary', { height: 950 });

  await getButton(page, t('cycle:title')).first().click();
  await capture('cycle', { height: 1700 });
  await press(page, t('cycle:history.all'));
  await capture('cycle-history');
  await press(page, t('back'));
  await press(page, t('cycle:stateForm.choices'));
  await capture('cycle-state-form');
});

test('illness', async ({ page, account, t, capture }) => {
  await openDemoDiary(page, account, t);
  await press(page, t('illness:title'));
  await capture('illness');
  await press(page, 'Cold');
  await capture('illness-episode', { height: 1100 });
  await press(page, t('diary:addEntry'));
  await page.getByRole('radio', { name: t('illness:wellbeing.3') }).click();
  await page.getByRole('checkbox', { name: t('diary:symptoms.cough') }).click();
  await capture('illness-entry-form', { height: 950 });
});

test('trackers and habits', async ({ page, account, t, capture }) => {
  await openDemoDiary(page, account, t);
  await press(page, t('trackers:bp.title'));
  await capture('tracker-pressure-week');
  await press(page, t('diary:addEntry'));
  await page
    .getByRole('textbox', { name: t('trackers:bp.systolic') })
    .fill('90');
  await page
    .getByRole('textbox', { name: t('trackers:bp.diastolic') })
    .fill('95');
  await press(page, t('save'));
  await capture('tracker-form-invalid');
  await press(page, t('back'));
  await capture('discard-changes');
  await press(page, t('discard.confirm'));
  await press(page, t('back'));

  await press(page, t('trackers:sleep.title'));
  await page.getByRole('radio', { name: t('trackers:span.year') }).click();
  await capture('tracker-sleep-year');
  await press(page, t('diary:addEntry'));
  await capture('tracker-form-sleep');
  await press(page, t('back'));
  await press(page, t('back'));
  await clickRow(getButton(page, 'Walk'));
  await capture('habit');
  await press(page, t('trackers:habits.edit'));
  await press(page, t('delete'));
  await capture('habit-delete');
});

test('empty diary', async ({ page, account, t, capture }) => {
  await openDiary(page, account, t);
  await capture('diary-empty');
  await clickRow(
    page.getByRole('button', { name: t('diary:add'), exact: true }),
  );
  await capture('habit-form');
  await press(page, t('back'));
  await press(page, t('trackers:glucose.title'));
  await capture('tracker-empty');
  await press(page, t('diary:addEntry'));
  await capture('tracker-form-glucose');
  await press(page, t('back'));
  await press(page, t('back'));
  await press(page, t('illness:title'));
  await capture('illness-empty');
  await press(page, t('illness:addEpisode'));
  await capture('illness-form');
  await page.getByLabel(t('illness:form.name')).fill('Flu');
  await press(page, t('save'));
  await page.getByText(t('illness:noEntriesMessage')).waitFor();
  await capture('illness-episode-empty');
  await press(page, t('back'));
  await press(page, t('back'));

  await press(page, t('cycle:row.empty'));
  await capture('cycle-empty');
  await setAirplaneMode(page, true);
  await page.getByRole('radio', { name: t('cycle:flow.medium') }).click();
  await page.getByText(t('cycle:offline')).last().waitFor();
  await capture('cycle-offline', { height: 1100 });
  await press(page, t('back'));

  await page.getByRole('tab', { name: t('tabs.more') }).click();
  await press(page, t('diary:unitSettings.title'));
  await capture('units');
});

test('notes on a report', async ({ page, account, t, capture }) => {
  await account.request(
    'PUT',
    `/profiles/${account.profile.id}/illness-episodes/flu`,
    {
      title: 'Flu',
      startDate: getPastDate(12),
    },
  );
  await account.addReport({
    labDate: getPastDate(10),
    rows: [['LH', '6.1', 'IU/L', '2.4 - 12.6']],
  });
  await openApp(page, account);
  await page.getByText('Northside Laboratory').click();
  await capture('report-diary-notes', { height: 950 });
  await press(page, t('cycle:note.setPhase'));
  await capture('report-phase-sheet');
  await page.getByRole('radio', { name: t('cycle:note.useLog') }).click();
  await press(page, t('cycle:logPeriod.title'));
  await capture('cycle-log-period');
  await press(page, t('back'));

  await press(page, t('cycle:note.setPhase'));
  const syncResponse = page.waitForResponse('**/sync*');
  await page.getByRole('radio', { name: t('trends:phases.luteal') }).click();
  await syncResponse;
  await clickRow(getButton(page, /6[.,]1/).last());
  await getButton(page, t('review:crop.enlarge')).waitFor();
  await capture('value-detail-diary-notes', { height: 1200 });
});

test('hormones across the cycle', async ({ page, account, t, capture }) => {
  await account.request(
    'POST',
    `/dev/profiles/${account.profile.id}/demo-diary`,
  );
  for (const [daysAgo, progesterone, estradiol] of [
    [61, '0.4', '48'],
    [43, '11.2', '160'],
    [15, '1.1', '95'],
  ]) {
    await account.addReport({
      labDate: getPastDate(daysAgo),
      rows: [
        ['Progesterone', progesterone, 'ng/mL', 'Follicular 0.1 - 0.9'],
        ['', '', '', 'Luteal 1.8 - 23.9'],
        ['Estradiol', estradiol, 'pg/mL', 'Follicular 12 - 233'],
        ['', '', '', 'Luteal 22 - 341'],
      ],
    });
  }
  await openApp(page, account);
  await page.getByText('Northside Laboratory').click();
  await capture('hormones-report', { height: 1300 });
  await clickRow(getButton(page, /1[.,]1 ng\/mL/).first());
  await getButton(page, t('review:crop.enlarge')).waitFor();
  await capture('hormones-value', { height: 1500 });
});

test('a life stage', async ({ page, account, t, capture }) => {
  await account.request(
    'PUT',
    `/profiles/${account.profile.id}/reproductive-states/pregnancy`,
    { state: 'pregnancy', startDate: getPastDate(60) },
  );
  await openDiary(page, account, t);
  await getButton(page, t('cycle:title')).first().click();
  await capture('cycle-life-stage');
});
