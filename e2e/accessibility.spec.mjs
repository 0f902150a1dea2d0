import { findScreenDefects } from './support/audit.mjs';
import { copyDemoHistory } from './support/demo.mjs';
import { expect, getButton, openApp, test } from './support/fixtures.mjs';
import { clickRow } from './support/lists.mjs';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Polls, because a screen's contrast is right only after it has faded in. */
const expectNoDefects = (page, screenName) =>
  expect.poll(() => findScreenDefects(page), screenName).toEqual([]);

test.use({ isLifetime: true });

const APPEARANCES = {
  'in the light theme': { colorScheme: 'light' },
  'in the dark theme': { colorScheme: 'dark' },
  'at 200% text size': { fontScale: 2 },
};

for (const [appearance, options] of Object.entries(APPEARANCES)) {
  test.describe(appearance, () => {
    test.use(options);

    test('the main screens have no access or layout defects', async ({
      page,
      account,
    }) => {
      await copyDemoHistory(account, 0);
      await account.request(
        'POST',
        `/dev/profiles/${account.profile.id}/demo-diary`,
      );
      await openApp(page, account);
      await page.getByText('Worth watching').waitFor();
      await expectNoDefects(page, 'Home');

      await getButton(page, /, 11 ng\/mL/).click();
      await expectNoDefects(page, 'Value detail');
      await clickRow(getButton(page, /^\d.*, 11 ng\/mL/));
      await expectNoDefects(page, 'Report detail');
      await getButton(page, /^Back$/).click();
      await getButton(page, /^Back$/).click();

      for (const tabName of ['Reports', 'Assistant', 'More', 'Diary']) {
        await openTab(page, tabName);
        await expectNoDefects(page, tabName);
      }
      await getButton(page, 'Cycle').first().click();
      await expectNoDefects(page, 'Cycle');
    });
  });
}

test('the audit reports each kind of defect', async ({ page }) => {
  await page.setContent(`
    <div role="button" style="width: 20px; height: 20px"></div>
    <div dir="auto" style="color: #ccc">Pale text</div>
    <div dir="auto" style="width: 600px">Wide text</div>
    <div dir="auto" style="width: 20px; overflow: hidden">Untruncated</div>
    <div dir="auto" style="width: 20px; overflow-wrap: anywhere">Unbroken</div>
    <div dir="auto">summary.watch</div>`);

  const defects = await findScreenDefects(page);

  expect(defects.map(defect => defect.split(':')[0])).toEqual(
    expect.arrayContaining([
      'aria-command-name',
      'color-contrast',
      'target-size',
      'off-screen',
      'clipped-text',
      'broken-word',
      'raw-text',
    ]),
  );
});
