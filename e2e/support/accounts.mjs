import { createReportFile, getSignInCode } from './server.mjs';
import { chooseFiles, getButton, openAddReport, openApp } from './phone.mjs';

const FREE_LAB_DATES = ['2024-03-01', '2025-03-01', '2026-03-01'];

export async function openMore(page, account, t) {
  await openApp(page, account);
  await page.getByRole('tab', { name: t('tabs.more') }).click();
}

/** On the Welcome screen. */
export async function signInWithCode(page, email, t) {
  await page.getByLabel(t('auth:email.label')).fill(email);
  await getButton(page, t('auth:email.send')).click();
  await page.getByLabel(t('auth:code.label')).waitFor();
  await page.getByLabel(t('auth:code.label')).fill(await getSignInCode(email));
}

/** Gives the browser a built-in authenticator that approves every request. */
export async function addVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** Uses up the free reports, then adds one more in the app. */
export async function exceedFreeReports(page, account, t) {
  await Promise.all(
    FREE_LAB_DATES.map(labDate => account.addReport({ labDate })),
  );
  await openAddReport(page, account, t('addReport'));
  await chooseFiles(getButton(page, t('upload:sources.pdfs')), [
    await createReportFile(),
  ]);
}
