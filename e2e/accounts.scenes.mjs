import {
  addVirtualAuthenticator,
  exceedFreeReports,
  openMore,
  signInWithCode,
} from './support/accounts.mjs';
import {
  ANALYSIS_TIMEOUT_MS,
  getButton,
  setDeviceSetting,
  test,
} from './support/fixtures.mjs';

const PRICE = '$19.99';

test('paywall', async ({ page, account, t, capture }) => {
  const buyButton = getButton(page, t('billing:buyFor', { price: PRICE }));
  await exceedFreeReports(page, account, t);
  await buyButton.waitFor({ timeout: ANALYSIS_TIMEOUT_MS });
  await capture('paywall');

  await setDeviceSetting(page, 'purchase', 'pending');
  await buyButton.click();
  await capture('paywall-pending');

  await setDeviceSetting(page, 'purchase', 'purchased');
  await page.route('**/entitlement/verify', route => route.abort(), {
    times: 1,
  });
  await buyButton.click();
  await page.getByText(t('billing:unverified.title')).waitFor();
  await capture('paywall-unverified');

  await getButton(page, t('retry')).click();
  await page.getByText(t('billing:unlocked.title')).waitFor();
  await capture('paywall-unlocked');
});

test('more', async ({ page, account, t, capture }) => {
  const goBack = () => getButton(page, t('back')).click();
  await account.createProfile({
    label: 'Ivan',
    sex: 'male',
    birthDate: '1955-09-30',
    language: 'uk',
  });
  await openMore(page, account, t);
  await capture('more-full', { height: 1600 });

  await getButton(page, t('privacy:subtitle')).click();
  await capture('privacy');
  await goBack();

  await getButton(page, t('settings:disclaimer.subtitle')).click();
  await capture('disclaimer');
  await goBack();

  await getButton(page, t('profiles:add')).click();
  await capture('profile-add');
  await goBack();

  await getButton(page, t('settings:theme.title')).click();
  await capture('appearance');
  await page.keyboard.press('Escape');
  await getButton(page, t('language')).first().click();
  await capture('language');
  await page.keyboard.press('Escape');

  await getButton(page, t('privacy:export.title')).click();
  await capture('export');
  await page.route('**/api/me/export*', route =>
    route.fulfill({ status: 503 }),
  );
  await getButton(page, t('privacy:export.action')).click();
  await page.getByRole('alert').waitFor();
  await capture('export-failed');
  await goBack();

  await getButton(page, 'Ivan').click();
  await capture('profile-edit');
  await getButton(page, t('profiles:delete.label')).click();
  await capture('profile-delete');
  await getButton(page, t('cancel')).click();
  await goBack();

  await getButton(page, t('settings:signOutEverywhere.subtitle')).click();
  await capture('sign-out-everywhere');
  await getButton(page, t('cancel')).click();

  await getButton(page, t('settings:deleteData.label')).click();
  await capture('delete-all-data');
  await getButton(page, t('settings:deleteData.action')).click();

  await page.getByText(t('profiles:setup.title')).waitFor();
  await capture('profile-setup-after-deletion');
  await getButton(page, t('settings:deleteAccount.label')).click();
  await capture('delete-account');
});

test('passkeys', async ({ page, account, t, capture }) => {
  await addVirtualAuthenticator(page);
  await page.goto('/');
  await getButton(page, t('passkeys:signIn')).waitFor();

  await signInWithCode(page, account.email, t);
  await page.getByText(t('home:empty.title')).waitFor();
  await capture('passkey-offer');

  await page.getByRole('tab', { name: t('tabs.more') }).click();
  await getButton(page, t('passkeys:title')).click();
  await capture('passkeys-empty');

  await getButton(page, t('passkeys:create')).click();
  await page.getByText(t('passkeys:created')).waitFor();
  await capture('passkeys');
  await getButton(page, t('passkeys:remove.action')).click();
  await capture('passkey-remove');
});
