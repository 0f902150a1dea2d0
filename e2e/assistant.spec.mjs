import { readFile } from 'node:fs/promises';
import { sendChatMessage } from './support/assistant.mjs';
import { expect, getButton, openApp, test } from './support/fixtures.mjs';

const FREE_DAILY_MESSAGE_LIMIT = 10;

async function openChat(page, account) {
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Assistant' }).click();
}

test('an answer cites a result, and its card opens it', async ({
  page,
  account,
  t,
}) => {
  await account.addReport();
  await openChat(page, account);

  await sendChatMessage(page, t, 'whats my feritin');
  await expect(
    page.getByText('11 ng/mL, is below the lab’s range'),
  ).toBeVisible();
  await getButton(page, /^Ferritin, .*, Low$/)
    .last()
    .click();

  await expect(getButton(page, t('reminders:set'))).toBeVisible();
});

test('the 11th message opens the paywall and is answered after purchase', async ({
  page,
  account,
  t,
}) => {
  await openChat(page, account);
  for (let index = 0; index < FREE_DAILY_MESSAGE_LIMIT; index += 1) {
    await sendChatMessage(page, t, 'hello');
  }

  await sendChatMessage(page, t, 'what is TSH?');
  await getButton(page, /^Buy lifetime access/).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Try again').click();

  await expect(page.getByText(/to steer the thyroid/)).toBeVisible();
});

test('a visit’s questions are saved and its PDF is shared', async ({
  page,
  account,
}) => {
  await account.addReport();
  await openApp(page, account);
  await getButton(page, 'Prepare a visit').click();

  await getButton(page, 'Add a question').click();
  await page
    .getByRole('textbox', { name: 'Question' })
    .fill('May I donate blood?');
  await getButton(page, 'Save').click();
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Share PDF').click();
  const pdf = await readFile(await (await downloadPromise).path(), 'latin1');

  const [plan] = await account.listRecords('visitPlans');
  expect(plan.questions.at(-1)).toBe('May I donate blood?');
  expect(pdf).toMatch(/^%PDF-/);
});
